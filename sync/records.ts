import type { SqlValue } from "@/services/types";
import type { Transaction } from "@/sync/cache";
import type { Connection, EntityName, SyncRecord } from "@/sync/types";

type FieldName<Entity extends EntityName> = keyof SyncRecord<Entity> & string;

export interface RecordFilter<Entity extends EntityName> {
  /** Fields that must equal the given values. An undefined value matches every record. */
  where?: { [Field in FieldName<Entity>]?: SyncRecord<Entity>[Field] & (SqlValue | boolean) };
  orderBy?: FieldName<Entity>;
  isDescending?: boolean;
}

/** Runs `sql`, which selects the `data` column of an entity's table, and parses each row. */
export async function selectRecords<Entity extends EntityName>(
  connection: Connection,
  sql: string,
  params: SqlValue[],
): Promise<SyncRecord<Entity>[]> {
  const rows = await connection.getAllAsync<{ data: string }>(sql, params);
  return rows.map((row) => JSON.parse(row.data));
}

export async function readRecord<Entity extends EntityName>(
  connection: Connection,
  entity: Entity,
  id: string,
): Promise<SyncRecord<Entity> | null> {
  const sql = `SELECT data FROM ${entity} WHERE id = ?`;
  const [record] = await selectRecords<Entity>(connection, sql, [id]);
  return record ?? null;
}

export function listRecords<Entity extends EntityName>(
  connection: Connection,
  entity: Entity,
  { where = {}, orderBy, isDescending = false }: RecordFilter<Entity> = {},
): Promise<SyncRecord<Entity>[]> {
  const conditions = Object.entries(where).filter(([, value]) => value !== undefined);
  const predicate = conditions.map(([field]) => `data ->> '${field}' IS ?`).join(" AND ") || "true";
  const order = orderBy ? `data ->> '${orderBy}' ${isDescending ? "DESC" : "ASC"}, id` : "id";
  const params = conditions.map(([, value]) =>
    typeof value === "boolean" ? Number(value) : (value as SqlValue),
  );
  const sql = `SELECT data FROM ${entity} WHERE ${predicate} ORDER BY ${order}`;
  return selectRecords<Entity>(connection, sql, params);
}

export async function upsertRecords(
  transaction: Transaction,
  entity: EntityName,
  records: { id: string }[],
): Promise<void> {
  if (records.length === 0) return;
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join condition.
  await transaction.runAsync(
    `INSERT INTO ${entity} (id, data) SELECT value ->> 'id', value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
    [JSON.stringify(records)],
  );
  transaction.changedTables.add(entity);
}

export async function deleteRecords(
  transaction: Transaction,
  entity: EntityName,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await transaction.runAsync(`DELETE FROM ${entity} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);
  transaction.changedTables.add(entity);
}
