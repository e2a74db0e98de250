import { buildClient, buildLedgerEntry, CLIENT_ID } from "@/dev/testing/khata";
import { SimulatedDevice } from "@/dev/testing/simulatedDevice";
import { buildSyncResponse } from "@/dev/testing/syncedServices";
import { listKindTotals } from "@/sync/khataQueries";
import { readSyncState } from "@/sync/syncState";
import type { SyncRecords, SyncRequest, SyncResponse } from "@/sync/types";

type Outcome = SyncResponse["results"][number]["outcome"];
type Reply = { status: number; body?: SyncResponse };

const APPLIED: Outcome = { status: "applied" };
const REJECTED: Outcome = { status: "rejected", rejection: { code: "invalid_input", fields: [] } };
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

function buildReply(
  request: SyncRequest,
  outcome: Outcome,
  records?: Partial<SyncRecords>,
  overrides?: Partial<SyncResponse>,
): Reply {
  const results = request.operations.map(({ id }) => ({ id, outcome }));
  return { status: 200, body: buildSyncResponse(records, { results, ...overrides }) };
}

/** Returns a device that has downloaded the default client. */
async function createDevice(): Promise<SimulatedDevice> {
  const device = new SimulatedDevice(async (request) =>
    buildReply(request, APPLIED, { client: [buildClient()] }),
  );
  await device.sync();
  return device;
}

async function syncWith(
  device: SimulatedDevice,
  ...handlers: ((request: SyncRequest) => Reply | Promise<Reply>)[]
): Promise<void> {
  device.postSync = async (request) => handlers.shift()?.(request) ?? { status: 503 };
  await device.sync();
}

afterEach(() => jest.useRealTimers());

test("a pull does not overwrite a change made during the request", async () => {
  const device = await createDevice();

  await syncWith(device, async (request) => {
    await device.saveClient("Local", CLIENT_ID);
    return buildReply(request, APPLIED, { client: [buildClient({ name: "Remote" })] });
  });

  expect(await device.listRecords("client")).toMatchObject([{ name: "Local" }]);
});

test("a superseded change gives way to the server's version", async () => {
  const device = await createDevice();
  await device.saveClient("Local", CLIENT_ID);

  await syncWith(device, (request) => buildReply(request, { status: "superseded" }));

  expect(await device.listRecords("client")).toEqual([buildClient()]);
});

test("an applied entry stays visible until its page arrives", async () => {
  const device = await createDevice();
  await device.saveEntry({ clientId: CLIENT_ID });

  await syncWith(device, (request) => buildReply(request, APPLIED, {}, { remainingCount: 1 }));

  expect(await device.listRecords("ledgerEntry")).toHaveLength(1);
});

test("a tombstone removes its record", async () => {
  const device = await createDevice();

  await syncWith(device, (request) =>
    buildReply(request, APPLIED, {}, { tombstones: [{ entity: "client", id: CLIENT_ID }] }),
  );

  expect(await device.listRecords("client")).toEqual([]);
});

test("a rejected entry leaves the balance and stays in the outbox", async () => {
  const device = await createDevice();
  await device.saveEntry({ clientId: CLIENT_ID });

  await syncWith(device, (request) => buildReply(request, REJECTED));

  expect(await device.engine.cache.read(listKindTotals)).toEqual([]);
  expect(await device.listOperations()).toMatchObject([{ rejection: { code: "invalid_input" } }]);
});

test("discarding a rejected edit restores the server's version", async () => {
  const device = await createDevice();
  await device.saveClient("Local", CLIENT_ID);
  await syncWith(device, (request) => buildReply(request, REJECTED));

  await device.engine.discardOperation((await device.listOperations())[0].id);

  expect(await device.listRecords("client")).toEqual([buildClient()]);
});

test.each([413, 422])("a batch refused with %i is halved until one operation is rejected", async (status) => {
  const device = await createDevice();
  for (const name of ["A", "B", "Bad", "C"]) await device.saveClient(name);
  device.postSync = async (request) =>
    JSON.stringify(request).includes("Bad") ? { status } : buildReply(request, APPLIED);

  await device.sync();

  expect(await device.listOperations()).toMatchObject([{ payload: { name: "Bad" }, rejection: {} }]);
});

test.each([0, 408, 429, 503])("status %i is retried without limit", async (status) => {
  jest.useFakeTimers();
  const device = await createDevice();
  await device.saveClient("Zara");
  let failureCount = 0;
  device.postSync = async (request) => (failureCount++ < 50 ? { status } : buildReply(request, APPLIED));

  device.engine.start();
  await jest.runAllTimersAsync();

  expect(await device.listOperations()).toEqual([]);
});

test("a 401 pauses the outbox and keeps it", async () => {
  jest.useFakeTimers();
  const device = await createDevice();
  await device.saveClient("Zara");
  device.postSync = jest.fn(async () => ({ status: 401 }));

  device.engine.start();
  await jest.runAllTimersAsync();

  expect(device.postSync).toHaveBeenCalledTimes(1);
  expect(await device.listOperations()).toMatchObject([{ rejection: null }]);
});

test("a change is stamped with the server's time", async () => {
  jest.useFakeTimers({ now: Date.parse("2027-03-10T00:00:00Z") });
  const device = await createDevice();
  device.clockSkewMs = YEAR_MS;
  await device.sync();

  await device.saveClient("Zara");

  expect(await device.listOperations()).toMatchObject([{ updatedAt: "2027-03-10T00:00:00.000Z" }]);
});

test("a new epoch replaces the cache and holds unsent operations for review", async () => {
  const device = await createDevice();
  await device.saveEntry({ clientId: CLIENT_ID });
  const restoredClient = buildClient({ id: "restored" });

  await syncWith(device, () => ({
    status: 200,
    body: buildSyncResponse({ client: [restoredClient] }, { epoch: "next" }),
  }));

  expect(await device.listRecords("client")).toEqual([restoredClient]);
  expect(await device.listOperations()).toMatchObject([{ rejection: { code: "sync_epoch_changed" } }]);
});

test("an interrupted first download keeps its progress", async () => {
  const device = new SimulatedDevice(async () => ({ status: 503 }));
  await syncWith(device, (request) =>
    buildReply(request, APPLIED, { ledgerEntry: [buildLedgerEntry()] }, { cursor: 7, remainingCount: 3 }),
  );

  device.restart();

  expect(await device.engine.cache.read(readSyncState)).toMatchObject({ cursor: 7, downloadProgress: 0.25 });
});
