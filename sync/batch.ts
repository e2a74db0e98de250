import type { OutboxOp } from "@/sync/types";

export const MAX_BATCH_SIZE = 200;
/** Leaves room, within the server's 1 MiB body limit, for the fields around each payload. */
export const MAX_BATCH_PAYLOAD_BYTES = 900 * 1024;

/**
 * Chooses the next operations to push, in outbox order. An operation waits while it depends on one
 * of `localOnlyIds` that no earlier operation of the batch creates.
 */
export function selectBatch(
  operations: OutboxOp[],
  localOnlyIds: ReadonlySet<string>,
  maxSize: number,
): OutboxOp[] {
  const batch: OutboxOp[] = [];
  const unsentIds = new Set(localOnlyIds);
  const waitingIds = new Set<string>();
  let byteCount = 0;

  for (const operation of operations) {
    if (operation.rejection) continue;
    if (waitingIds.has(operation.recordId) || operation.dependsOn.some((id) => unsentIds.has(id))) {
      waitingIds.add(operation.recordId);
      continue;
    }
    byteCount += operation.byteCount;
    if (batch.length === maxSize) break;
    if (batch.length > 0 && byteCount > MAX_BATCH_PAYLOAD_BYTES) break;
    batch.push(operation);
    unsentIds.delete(operation.recordId);
  }
  return batch;
}
