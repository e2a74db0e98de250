import type { Transaction } from "@/sync/cache";
import { ENTITY_NAMES } from "@/sync/entities";
import { deleteOperations, listOperations, rejectOperation } from "@/sync/outbox";
import { clearPulledRecords, restoreServerCopies, storePulledRecords } from "@/sync/serverCopies";
import { advanceSyncState, readSyncState, restartDownload } from "@/sync/syncState";
import type { OutboxOp, Rejection, SyncResponse } from "@/sync/types";

export const EPOCH_CHANGED: Rejection = { code: "sync_epoch_changed", fields: [] };

/** Stores the outcomes of `batch` and one page of pulled changes. */
export async function storeResponse(
  transaction: Transaction,
  batch: OutboxOp[],
  response: SyncResponse,
  deviceTime: number,
): Promise<void> {
  const { epoch } = await readSyncState(transaction);
  if (epoch !== null && epoch !== response.epoch) await startNewEpoch(transaction);

  for (const entity of ENTITY_NAMES) {
    const tombstones = response.tombstones.filter((tombstone) => tombstone.entity === entity);
    const deletedIds = tombstones.map((tombstone) => tombstone.id);
    await storePulledRecords(transaction, entity, response.records[entity], deletedIds);
  }
  await storeOutcomes(transaction, batch, response);
  // Before the last page, the server's version of an applied change may not have arrived.
  if (response.remainingCount === 0) await restoreServerCopies(transaction);
  await advanceSyncState(transaction, response, deviceTime);
}

async function storeOutcomes(
  transaction: Transaction,
  batch: OutboxOp[],
  response: SyncResponse,
): Promise<void> {
  const outcomes = new Map(response.results.map((result) => [result.id, result.outcome]));
  const finishedIds: string[] = [];
  for (const operation of batch) {
    const outcome = outcomes.get(operation.id);
    if (outcome?.status === "rejected") {
      await rejectOperation(transaction, operation, outcome.rejection);
    } else if (outcome) {
      finishedIds.push(operation.id);
    }
  }
  await deleteOperations(transaction, finishedIds);
}

/** After a restore, the device downloads again and its unsent operations wait for review. */
async function startNewEpoch(transaction: Transaction): Promise<void> {
  await clearPulledRecords(transaction);
  for (const operation of await listOperations(transaction)) {
    await rejectOperation(transaction, operation, operation.rejection ?? EPOCH_CHANGED);
  }
  await restartDownload(transaction);
}
