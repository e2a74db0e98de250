import type { Transaction } from "@/sync/cache";
import { WRITABLE_ENTITIES } from "@/sync/entities";
import { deleteRecords, readRecord, upsertRecords } from "@/sync/records";
import { createServerCopies, restoreServerCopies } from "@/sync/serverCopies";
import { readServerTime } from "@/sync/syncState";
import type { Change, Connection, OutboxOp, Rejection, SyncPayload, WritableEntityName } from "@/sync/types";

export interface OutboxCounts {
  pendingCount: number;
  rejectedCount: number;
}

export async function listOperations(connection: Connection): Promise<OutboxOp[]> {
  const rows = await connection.getAllAsync<{ operation: string }>(
    `SELECT json_object(
       'id', id, 'entity', entity, 'recordId', record_id, 'op', op, 'payload', json(payload),
       'updatedAt', updated_at, 'dependsOn', json(depends_on), 'rejection', json(rejection),
       'byteCount', length(CAST(payload AS BLOB))
     ) AS operation
     FROM outbox ORDER BY sequence`,
    [],
  );
  return rows.map((row) => JSON.parse(row.operation));
}

export async function countOperations(connection: Connection): Promise<OutboxCounts> {
  const counts = await connection.getFirstAsync<OutboxCounts>(
    "SELECT count(*) - count(rejection) AS pendingCount, count(rejection) AS rejectedCount FROM outbox",
    [],
  );
  return counts ?? { pendingCount: 0, rejectedCount: 0 };
}

/** Changes the cached records and appends the operation. It replaces a rejected one on that record. */
export async function appendOperation(
  transaction: Transaction,
  operationId: string,
  change: Change,
  deviceTime: number,
): Promise<void> {
  const { entity, recordId } = change;
  const updatedAt = await chooseUpdatedAt(transaction, change, deviceTime);
  const { records, dependsOn } =
    change.op === "upsert"
      ? await evaluateUpsert(transaction, change.entity, recordId, change.payload, updatedAt)
      : { records: [], dependsOn: [] };
  const deletedIds = change.op === "delete" ? [recordId] : [];
  const changedIds = [...records.map((record) => record.id), ...deletedIds];

  await createServerCopies(transaction, entity, changedIds);
  await upsertRecords(transaction, entity, records);
  await deleteRecords(transaction, entity, deletedIds);
  await transaction.runAsync(
    "DELETE FROM outbox WHERE entity = ? AND record_id = ? AND rejection IS NOT NULL",
    [entity, recordId],
  );
  await transaction.runAsync(
    `INSERT INTO outbox (id, entity, record_id, op, payload, updated_at, depends_on, changed_ids)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      operationId,
      entity,
      recordId,
      change.op,
      JSON.stringify(change.payload),
      updatedAt,
      JSON.stringify(dependsOn),
      JSON.stringify(changedIds),
    ],
  );
  transaction.changedTables.add("outbox");
}

export async function deleteOperations(transaction: Transaction, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await transaction.runAsync("DELETE FROM outbox WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(ids),
  ]);
  transaction.changedTables.add("outbox");
}

/** Moves `operation` to the "needs attention" list, unless a later one replaces its record anyway. */
export async function rejectOperation(
  transaction: Transaction,
  operation: OutboxOp,
  rejection: Rejection,
): Promise<void> {
  await transaction.runAsync(
    `DELETE FROM outbox WHERE id = ? AND EXISTS (
       SELECT 1 FROM outbox later
       WHERE later.record_id = outbox.record_id AND later.entity = outbox.entity
         AND later.sequence > outbox.sequence)`,
    [operation.id],
  );
  await transaction.runAsync("UPDATE outbox SET rejection = ? WHERE id = ?", [
    JSON.stringify(rejection),
    operation.id,
  ]);
  if (WRITABLE_ENTITIES[operation.entity].onRejection === "rollBack") {
    await rollBackOperation(transaction, operation.id);
  }
  transaction.changedTables.add("outbox");
}

export async function discardOperation(transaction: Transaction, id: string): Promise<void> {
  await rollBackOperation(transaction, id);
  await deleteOperations(transaction, [id]);
}

async function rollBackOperation(transaction: Transaction, id: string): Promise<void> {
  const row = await transaction.getFirstAsync<{ changedIds: string }>(
    "SELECT changed_ids AS changedIds FROM outbox WHERE id = ?",
    [id],
  );
  if (!row) return;
  await transaction.runAsync("UPDATE outbox SET changed_ids = '[]' WHERE id = ?", [id]);
  await restoreServerCopies(transaction, JSON.parse(row.changedIds));
}

/** An edit is always later than the version that it replaces, whatever the clocks say. */
async function chooseUpdatedAt(
  connection: Connection,
  { entity, recordId }: Change,
  deviceTime: number,
): Promise<string> {
  const serverTime = await readServerTime(connection, deviceTime);
  const row = await connection.getFirstAsync<{ updatedAt: string | null }>(
    `SELECT data ->> 'updatedAt' AS updatedAt FROM ${entity} WHERE id = ?`,
    [recordId],
  );
  const earliestTime = row?.updatedAt ? Date.parse(row.updatedAt) + 1 : 0;
  return new Date(Math.max(serverTime, earliestTime)).toISOString();
}

async function evaluateUpsert<Entity extends WritableEntityName>(
  connection: Connection,
  entity: Entity,
  recordId: string,
  payload: SyncPayload<Entity>,
  updatedAt: string,
): Promise<{ records: { id: string }[]; dependsOn: string[] }> {
  const definition = WRITABLE_ENTITIES[entity];
  const records = await definition.buildRecords({
    recordId,
    payload,
    updatedAt,
    current: await readRecord(connection, entity, recordId),
    readRecord: (id) => readRecord(connection, entity, id),
  });
  return { records, dependsOn: definition.listDependencies(payload) };
}
