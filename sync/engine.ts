import { computeBackoffMs } from "@/utils/backoff";
import { MAX_BATCH_SIZE, selectBatch } from "@/sync/batch";
import type { Cache } from "@/sync/cache";
import { appendOperation, discardOperation, listOperations, rejectOperation } from "@/sync/outbox";
import { storeResponse } from "@/sync/response";
import { listLocalOnlyIds } from "@/sync/serverCopies";
import { readSyncState } from "@/sync/syncState";
import type { Change, OutboxOp, SyncRequest, SyncResponse } from "@/sync/types";

/** The rejection code for each status with which the server refuses a whole batch. */
const REFUSED_BATCH_CODES: Partial<Record<number, string>> = {
  413: "payload_too_large",
  422: "invalid_input",
};

export interface SyncEngineOptions {
  cache: Cache;
  /** Sends `POST /sync`. Rejects on a network error; `body` is absent unless the status is 200. */
  postSync(request: SyncRequest): Promise<{ status: number; body?: SyncResponse }>;
  createId(): string;
  getDeviceTime(): number;
}

/** Pushes the outbox and pulls changes for one user, one request at a time. */
export class SyncEngine {
  readonly cache: Cache;
  private isStarted = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private currentRun: Promise<unknown> = Promise.resolve();
  private nextRun: Promise<boolean> | null = null;

  constructor(private readonly options: SyncEngineOptions) {
    this.cache = options.cache;
  }

  /** Until `stop`, syncs after each queued change and retries failures without limit. */
  start(): void {
    this.isStarted = true;
    void this.sync();
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.retryTimer);
  }

  /** Resolves once `change` is stored on the device, without waiting for the network. */
  async queueChange(change: Change): Promise<void> {
    const { createId, getDeviceTime } = this.options;
    await this.cache.write((transaction) =>
      appendOperation(transaction, createId(), change, getDeviceTime()),
    );
    if (this.isStarted) void this.sync();
  }

  async discardOperation(operationId: string): Promise<void> {
    await this.cache.write((transaction) => discardOperation(transaction, operationId));
    if (this.isStarted) void this.sync();
  }

  /**
   * Resolves to whether the device is up to date, after a run that starts no earlier than this
   * call. Calls made during a run share the next one. Never rejects.
   */
  sync(): Promise<boolean> {
    this.nextRun ??= this.currentRun.then(() => {
      this.nextRun = null;
      return this.runAndScheduleRetry();
    });
    this.currentRun = this.nextRun;
    return this.nextRun;
  }

  private async runAndScheduleRetry(): Promise<boolean> {
    clearTimeout(this.retryTimer);
    const isUpToDate = await this.exchangeUntilUpToDate().catch(() => false);
    if (isUpToDate) {
      this.failureCount = 0;
    } else if (this.isStarted) {
      this.retryTimer = setTimeout(() => void this.sync(), computeBackoffMs(this.failureCount++));
    }
    return isUpToDate;
  }

  private async exchangeUntilUpToDate(): Promise<boolean> {
    let maxBatchSize = MAX_BATCH_SIZE;
    let hasPulledAll = false;
    for (;;) {
      const { batch, request } = await this.prepareRequest(maxBatchSize);
      if (hasPulledAll && batch.length === 0) return true;

      const { status, body } = await this.options.postSync(request);
      const receivedAt = this.options.getDeviceTime();
      const refusalCode = REFUSED_BATCH_CODES[status];
      const [firstOperation] = batch;
      if (body) {
        await this.cache.write((transaction) => storeResponse(transaction, batch, body, receivedAt));
        hasPulledAll = body.remainingCount === 0;
      } else if (refusalCode && batch.length > 1) {
        maxBatchSize = Math.ceil(batch.length / 2);
      } else if (refusalCode && firstOperation) {
        const rejection = { code: refusalCode, fields: [] };
        await this.cache.write((transaction) => rejectOperation(transaction, firstOperation, rejection));
        maxBatchSize = MAX_BATCH_SIZE;
      } else {
        if (status === 401) this.stop();
        return false;
      }
    }
  }

  private prepareRequest(maxSize: number): Promise<{ batch: OutboxOp[]; request: SyncRequest }> {
    return this.cache.read(async (connection) => {
      const { epoch, cursor } = await readSyncState(connection);
      const localOnlyIds = await listLocalOnlyIds(connection);
      const batch = selectBatch(await listOperations(connection), localOnlyIds, maxSize);
      const operations = batch.map(({ byteCount, rejection, ...operation }) => operation);
      return { batch, request: { epoch, cursor, operations } };
    });
  }
}
