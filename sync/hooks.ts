// Reactive reads of SQLite. None touches the network, and a record that did not change keeps its
// identity between results, so memoised rows do not render again.
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { selectDraft, selectDrafts } from "@/sync/drafts";
import { countOperations, listOperations, type OutboxCounts } from "@/sync/outbox";
import { listRecords, readRecord, type RecordFilter } from "@/sync/records";
import { readCache } from "@/sync/session";
import { readSyncState } from "@/sync/syncState";
import type {
  Connection,
  EntityName,
  OutboxOp,
  SyncRecord,
  TableName,
  WritableEntityName,
} from "@/sync/types";

export type RecordSyncStatus = "pending" | "rejected";

interface CacheQueryOptions<Result, Selection> {
  /** A name, then every value that `read` depends on. */
  key: readonly unknown[];
  /** `read` runs again when one of these changes. */
  tables: TableName[];
  read(connection: Connection): Promise<Result>;
  /** Shows the previous result while a new `key` loads, as for a filter or a month. */
  keepsPreviousResult?: boolean;
  /** Narrows the result, so that the caller renders again only when this part changes. */
  select?: (result: Result) => Selection;
}

export function useCacheQuery<Result, Selection = Result>(
  options: CacheQueryOptions<Result, Selection>,
): UseQueryResult<Selection> {
  return useQuery({
    queryKey: ["cache", ...options.key],
    queryFn: () => readCache(options.read),
    select: options.select,
    meta: { tables: options.tables },
    placeholderData: options.keepsPreviousResult ? keepPreviousData : undefined,
    staleTime: Infinity,
    // A result that no screen shows is not kept, so a screen never opens with outdated records.
    gcTime: 0,
  });
}

/** The data is null when `id` is absent or the cache has no such record. */
export function useRecord<Entity extends EntityName>(
  entity: Entity,
  id: string | null | undefined,
): UseQueryResult<SyncRecord<Entity> | null> {
  return useCacheQuery({
    key: ["record", entity, id],
    tables: [entity],
    read: async (connection) => (id ? readRecord(connection, entity, id) : null),
  });
}

export function useRecords<Entity extends EntityName>(
  entity: Entity,
  filter?: RecordFilter<Entity>,
): UseQueryResult<SyncRecord<Entity>[]> {
  return useCacheQuery({
    key: ["records", entity, filter],
    tables: [entity],
    read: (connection) => listRecords(connection, entity, filter),
  });
}

/** Maps the id of each record with an unsynced change to its status. */
export function useSyncStatuses(entity: WritableEntityName): Partial<Record<string, RecordSyncStatus>> {
  const query = useCacheQuery({
    key: ["syncStatuses", entity],
    tables: ["outbox"],
    read: async (connection) => {
      const rows = await connection.getAllAsync<{ id: string; status: RecordSyncStatus }>(
        `SELECT record_id AS id, iif(rejection IS NULL, 'pending', 'rejected') AS status
         FROM outbox WHERE entity = ?`,
        [entity],
      );
      return Object.fromEntries(rows.map((row) => [row.id, row.status]));
    },
  });
  return query.data ?? {};
}

export function useOutboxCounts(): OutboxCounts {
  const query = useCacheQuery({ key: ["outboxCounts"], tables: ["outbox"], read: countOperations });
  return query.data ?? { pendingCount: 0, rejectedCount: 0 };
}

export function useRejectedOperations(): UseQueryResult<OutboxOp[]> {
  return useCacheQuery({
    key: ["rejectedOperations"],
    tables: ["outbox"],
    read: async (connection) => (await listOperations(connection)).filter((operation) => operation.rejection),
  });
}

/** From 0 to 1 while the first download is incomplete, and null after it. */
export function useDownloadProgress(): number | null {
  const { data: progress = 1 } = useCacheQuery({
    key: ["downloadProgress"],
    tables: ["sync_state"],
    read: async (connection) => (await readSyncState(connection)).downloadProgress,
  });
  return progress < 1 ? progress : null;
}

export function useDraft<Value>(scope: string, id: string): UseQueryResult<Value | null> {
  return useCacheQuery({
    key: ["draft", scope, id],
    tables: ["drafts"],
    read: (connection) => selectDraft<Value>(connection, scope, id),
  });
}

export function useDrafts<Value>(scope: string): UseQueryResult<Value[]> {
  return useCacheQuery({
    key: ["drafts", scope],
    tables: ["drafts"],
    read: (connection) => selectDrafts<Value>(connection, scope),
  });
}
