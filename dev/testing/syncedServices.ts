import { Cache } from "@/sync/cache";
import { ENTITY_NAMES } from "@/sync/entities";
import { storeResponse } from "@/sync/response";
import { getDatabaseName } from "@/sync/session";
import type { SyncRecords, SyncResponse } from "@/sync/types";
import { buildAccount } from "./accounts";
import type { TestApi } from "./testApi";
import { createTestServices, type TestServices } from "./testServices";

/** Returns a last page that holds `records`, for a `POST /sync` handler. */
export function buildSyncResponse(
  records: Partial<SyncRecords> = {},
  overrides: Partial<SyncResponse> = {},
): SyncResponse {
  const noRecords = Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, []]));
  return {
    epoch: "00000000-0000-4000-8000-00000000e001",
    results: [],
    records: { ...noRecords, ...records } as SyncRecords,
    tombstones: [],
    cursor: 1,
    remainingCount: 0,
    serverTime: new Date().toISOString(),
    ...overrides,
  };
}

/** Services of a phone that has downloaded `records`. Unless `api` handles `/sync`, changes stay queued. */
export async function createSyncedServices(
  records: Partial<SyncRecords>,
  api?: TestApi,
  userId: string = buildAccount().id,
): Promise<TestServices> {
  const services = createTestServices(api);
  const cache = new Cache(() => services.openDatabase(getDatabaseName(userId)));
  await cache.write((transaction) => storeResponse(transaction, [], buildSyncResponse(records), Date.now()));
  return services;
}
