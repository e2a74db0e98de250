import { randomUUID } from "node:crypto";

import { Cache } from "@/sync/cache";
import { SyncEngine, type SyncEngineOptions } from "@/sync/engine";
import { listOperations } from "@/sync/outbox";
import { listRecords } from "@/sync/records";
import type { EntityName, OutboxOp, SyncPayload, SyncRecord } from "@/sync/types";

import { createTestDatabase } from "./testDatabase";

type PostSync = SyncEngineOptions["postSync"];
type EntryInput = NonNullable<SyncPayload<"ledgerEntry">["entry"]>;

/** The app's real sync code on node:sqlite, without screens. It syncs only when told to. */
export class SimulatedDevice {
  engine: SyncEngine;
  clockSkewMs = 0;
  private readonly database = createTestDatabase();

  constructor(public postSync: PostSync) {
    this.engine = this.createEngine();
  }

  /** Keeps only what is in the database, as a restart of the app does. */
  restart(): void {
    this.engine.stop();
    this.engine = this.createEngine();
  }

  sync(): Promise<boolean> {
    return this.engine.sync();
  }

  listRecords<Entity extends EntityName>(entity: Entity): Promise<SyncRecord<Entity>[]> {
    return this.engine.cache.read((connection) => listRecords(connection, entity));
  }

  listOperations(): Promise<OutboxOp[]> {
    return this.engine.cache.read(listOperations);
  }

  async saveClient(name: string, recordId: string = randomUUID()): Promise<string> {
    const payload = {
      kind: "client",
      name,
      phone: null,
      notes: "",
      language: null,
      isArchived: false,
    } as const;
    await this.engine.queueChange({ entity: "client", recordId, op: "upsert", payload });
    return recordId;
  }

  /** Appends an entry, as the correction of `reversesId` if that is given. Resolves to its id. */
  async saveEntry(fields: Partial<EntryInput> & { clientId: string }, reversesId?: string): Promise<string> {
    const recordId = randomUUID();
    const defaults = {
      type: "charge",
      amount: 5_000,
      currency: "PKR",
      date: "2020-03-01",
      note: "",
    } as const;
    const entry = { ...defaults, method: null, dueDate: null, projectId: null, ...fields };
    const reversal = reversesId ? { id: randomUUID(), reversesId } : null;
    await this.engine.queueChange({
      entity: "ledgerEntry",
      recordId,
      op: "upsert",
      payload: { entry, reversal },
    });
    return recordId;
  }

  private createEngine(): SyncEngine {
    return new SyncEngine({
      cache: new Cache(async () => this.database),
      postSync: (request) => this.postSync(request),
      createId: randomUUID,
      getDeviceTime: () => Date.now() + this.clockSkewMs,
    });
  }
}

/** Sends to the real server at `apiUrl`. */
export function createHttpTransport(apiUrl: string, token: string): PostSync {
  return async (request) => {
    const response = await fetch(`${apiUrl}/sync`, {
      method: "POST",
      headers: { Authorization: `Bearer ${token}`, "Content-Type": "application/json" },
      body: JSON.stringify(request),
    });
    const text = await response.text();
    return { status: response.status, body: response.ok ? JSON.parse(text) : undefined };
  };
}
