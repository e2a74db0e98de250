// The signed-in user's engine, and the calls that features make on it outside React.
import { apiClient } from "@/api/client";
import { ApiError } from "@/api/errors";
import { queryClient } from "@/api/queryClient";
import { i18n } from "@/locales/i18n";
import { getServices } from "@/services/registry";
import type { Services } from "@/services/types";
import { useAuth } from "@/stores/auth";
import { Cache } from "@/sync/cache";
import { deleteDraft, selectDraft, selectDrafts, upsertDraft } from "@/sync/drafts";
import { SyncEngine, type SyncEngineOptions } from "@/sync/engine";
import type { Change, Connection, SyncPayload, TableName, WritableEntityName } from "@/sync/types";

let active: { userId: string; services: Services; engine: SyncEngine } | null = null;

/** Returns the signed-in user's engine, whose database opens on first use. */
export function getSyncEngine(): SyncEngine {
  const userId = useAuth.getState().session?.user.id;
  if (!userId) throw new Error("getSyncEngine was called without a session");
  const services = getServices();
  if (active?.userId !== userId || active.services !== services) {
    void closeActiveEngine();
    active = { userId, services, engine: createEngine(userId, services) };
  }
  return active.engine;
}

/** Deletes the cache, outbox, drafts and alerts of `userId` from the device. Call after `endSession`. */
export async function eraseLocalData(userId: string): Promise<void> {
  await closeActiveEngine();
  await getServices().deleteDatabase(getDatabaseName(userId));
  await getServices().notifications.replaceScheduled([], i18n.t("common.appName"));
}

export function readCache<Result>(read: (connection: Connection) => Promise<Result>): Promise<Result> {
  return getSyncEngine().cache.read(read);
}

/** Saves a record on the device and queues it for the server. Works offline. */
export function queueUpsert<Entity extends WritableEntityName>(
  entity: Entity,
  recordId: string,
  payload: SyncPayload<Entity>,
): Promise<void> {
  return getSyncEngine().queueChange({ entity, recordId, op: "upsert", payload } as Change);
}

export function queueDelete(entity: WritableEntityName, recordId: string): Promise<void> {
  return getSyncEngine().queueChange({ entity, recordId, op: "delete", payload: null } as Change);
}

/**
 * Pushes the outbox and pulls. Await it after an online write to see the result in the cache, and
 * before one that names a record made offline. Resolves to false on failure, and never rejects.
 */
export function syncNow(): Promise<boolean> {
  return getSyncEngine().sync();
}

export function saveDraft(scope: string, id: string, value: unknown): Promise<void> {
  return getSyncEngine().cache.write((transaction) => upsertDraft(transaction, scope, id, value));
}

export function removeDraft(scope: string, id: string): Promise<void> {
  return getSyncEngine().cache.write((transaction) => deleteDraft(transaction, scope, id));
}

export function readDraft<Value>(scope: string, id: string): Promise<Value | null> {
  return readCache((connection) => selectDraft<Value>(connection, scope, id));
}

export function listDrafts<Value>(scope: string): Promise<Value[]> {
  return readCache((connection) => selectDrafts<Value>(connection, scope));
}

export function getDatabaseName(userId: string): string {
  return `lamha-${userId}.db`;
}

function createEngine(userId: string, services: Services): SyncEngine {
  const cache = new Cache(() => services.openDatabase(getDatabaseName(userId)));
  cache.subscribe(invalidateReaders);
  return new SyncEngine({
    cache,
    // A run that outlives its session must not push this outbox with the next user's token.
    postSync: async (request) =>
      useAuth.getState().session?.user.id === userId ? postSync(request) : { status: 401 },
    createId: () => services.createId(),
    getDeviceTime: () => Date.now(),
  });
}

async function closeActiveEngine(): Promise<void> {
  const engine = active?.engine;
  active = null;
  engine?.stop();
  await engine?.cache.close();
}

const postSync: SyncEngineOptions["postSync"] = async (request) => {
  try {
    const { data, response } = await apiClient.POST("/sync", { body: request });
    return { status: response.status, body: data };
  } catch (error) {
    if (error instanceof ApiError) return { status: error.status };
    throw error;
  }
};

function invalidateReaders(changedTables: ReadonlySet<TableName>): void {
  void queryClient.invalidateQueries({
    predicate: ({ meta }) =>
      Array.isArray(meta?.tables) && meta.tables.some((table) => changedTables.has(table)),
  });
}
