import type { Transaction } from "@/sync/cache";
import type { Connection, SyncResponse } from "@/sync/types";

export interface SyncState {
  epoch: string | null;
  cursor: number;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  /** Progress of the first download, from 0 to 1. */
  downloadProgress: number;
  downloadedCount: number;
}

export async function readSyncState(connection: Connection): Promise<SyncState> {
  const state = await connection.getFirstAsync<SyncState>(
    `SELECT epoch, cursor, clock_offset_ms AS clockOffsetMs, download_progress AS downloadProgress,
       downloaded_count AS downloadedCount
     FROM sync_state`,
    [],
  );
  if (!state) throw new Error("The sync_state table has no row");
  return state;
}

export async function readServerTime(connection: Connection, deviceTime: number): Promise<number> {
  return deviceTime + (await readSyncState(connection)).clockOffsetMs;
}

/** Stores the position after `response`, which arrived at `deviceTime`. */
export async function advanceSyncState(
  transaction: Transaction,
  response: SyncResponse,
  deviceTime: number,
): Promise<void> {
  await transaction.runAsync("UPDATE sync_state SET epoch = ?, cursor = ?, clock_offset_ms = ?", [
    response.epoch,
    response.cursor,
    Date.parse(response.serverTime) - deviceTime,
  ]);
  const { downloadProgress, downloadedCount } = await readSyncState(transaction);
  if (downloadProgress < 1) {
    const count = downloadedCount + Object.values(response.records).flat().length;
    await transaction.runAsync("UPDATE sync_state SET downloaded_count = ?, download_progress = ?", [
      count,
      response.remainingCount === 0 ? 1 : count / (count + response.remainingCount),
    ]);
  }
  transaction.changedTables.add("sync_state");
}

export async function restartDownload(transaction: Transaction): Promise<void> {
  await transaction.execAsync("UPDATE sync_state SET download_progress = 0, downloaded_count = 0");
}
