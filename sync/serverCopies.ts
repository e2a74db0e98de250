// While a record has a local change, its entity's table holds the local version and `server_copies`
// holds the server's. Pulls update the copy, which replaces the local version once no operation
// refers to the record.
import type { Transaction } from "@/sync/cache";
import { ENTITY_NAMES } from "@/sync/entities";
import { deleteRecords, upsertRecords } from "@/sync/records";
import type { Connection, EntityName } from "@/sync/types";

interface ServerCopyRow {
  entity: EntityName;
  id: string;
  data: string | null;
}

/** Call before changing the records locally. A copy that exists already is kept. */
export async function createServerCopies(
  transaction: Transaction,
  entity: EntityName,
  ids: string[],
): Promise<void> {
  await transaction.runAsync(
    `INSERT OR IGNORE INTO server_copies (entity, id, data)
     SELECT ?, value, (SELECT data FROM ${entity} WHERE id = value) FROM json_each(?)`,
    [entity, JSON.stringify(ids)],
  );
}

/** Stores pulled records and tombstones without overwriting a local change. */
export async function storePulledRecords(
  transaction: Transaction,
  entity: EntityName,
  records: { id: string }[],
  deletedIds: string[],
): Promise<void> {
  if (records.length === 0 && deletedIds.length === 0) return;
  const rows = await transaction.getAllAsync<{ id: string }>(
    "SELECT id FROM server_copies WHERE entity = ?",
    [entity],
  );
  const changedIds = new Set(rows.map((row) => row.id));

  const copies = [
    ...records.map((record) => ({ id: record.id, data: record })),
    ...deletedIds.map((id) => ({ id, data: null })),
  ].filter((copy) => changedIds.has(copy.id));
  await transaction.runAsync(
    `REPLACE INTO server_copies (entity, id, data)
     SELECT ?, value ->> 'id', value ->> 'data' FROM json_each(?)`,
    [entity, JSON.stringify(copies)],
  );

  const unchangedRecords = records.filter((record) => !changedIds.has(record.id));
  const unchangedDeletedIds = deletedIds.filter((id) => !changedIds.has(id));
  await upsertRecords(transaction, entity, unchangedRecords);
  await deleteRecords(transaction, entity, unchangedDeletedIds);
}

/** Replaces local versions that no operation refers to. `onlyIds` restricts it to those records. */
export async function restoreServerCopies(transaction: Transaction, onlyIds?: string[]): Promise<void> {
  const rows = await transaction.getAllAsync<ServerCopyRow>(
    `DELETE FROM server_copies
     WHERE (entity, id) NOT IN (SELECT entity, value FROM outbox, json_each(changed_ids))
       AND (?1 IS NULL OR id IN (SELECT value FROM json_each(?1)))
     RETURNING entity, id, data`,
    [onlyIds ? JSON.stringify(onlyIds) : null],
  );
  for (const entity of ENTITY_NAMES) {
    const copies = rows.filter((row) => row.entity === entity);
    const records = copies.flatMap((copy) => (copy.data === null ? [] : [JSON.parse(copy.data)]));
    const absentIds = copies.filter((copy) => copy.data === null).map((copy) => copy.id);
    await upsertRecords(transaction, entity, records);
    await deleteRecords(transaction, entity, absentIds);
  }
}

/** The ids of the records that an operation in the outbox has yet to create on the server. */
export async function listLocalOnlyIds(connection: Connection): Promise<Set<string>> {
  const rows = await connection.getAllAsync<{ id: string }>(
    `SELECT id FROM server_copies
     WHERE data IS NULL AND id IN (SELECT record_id FROM outbox WHERE changed_ids <> '[]')`,
    [],
  );
  return new Set(rows.map((row) => row.id));
}

/** Forgets everything that was pulled, and keeps the local changes. */
export async function clearPulledRecords(transaction: Transaction): Promise<void> {
  await transaction.execAsync("UPDATE server_copies SET data = NULL");
  for (const entity of ENTITY_NAMES) {
    await transaction.runAsync(
      `DELETE FROM ${entity} WHERE id NOT IN (SELECT id FROM server_copies WHERE entity = ?)`,
      [entity],
    );
    transaction.changedTables.add(entity);
  }
}
