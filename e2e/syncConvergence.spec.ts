// Runs the app's sync code as several devices against the real server, without a browser.
import fc from "fast-check";

import { createHttpTransport, SimulatedDevice } from "@/dev/testing/simulatedDevice";
import { listKindTotals } from "@/sync/khataQueries";
import { computeTotals, listEffectiveEntries } from "@/utils/ledger";

import { createAccount, expect, getApiUrl, test } from "./support";

const DEVICE_COUNT = 3;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const NETWORK_STATES = ["online", "offline", "losesResponses"] as const;

class NetworkedDevice extends SimulatedDevice {
  network: (typeof NETWORK_STATES)[number] = "online";

  constructor(token: string) {
    const postSync = createHttpTransport(getApiUrl(), token);
    super(async (request) => {
      if (this.network === "offline") throw new Error("The device is offline");
      const response = await postSync(request);
      if (this.network === "losesResponses") throw new Error("The response was lost");
      return response;
    });
  }
}

/** Returns devices of a new user that have all downloaded one client. */
async function createDevices(): Promise<{ devices: NetworkedDevice[]; clientId: string; token: string }> {
  const { token } = await createAccount({ role: "studio" });
  const devices = Array.from({ length: DEVICE_COUNT }, () => new NetworkedDevice(token));
  const clientId = await devices[0].saveClient("Omar");
  await syncAll(devices);
  return { devices, clientId, token };
}

/** The first round pushes every outbox, and the second pulls what later devices pushed. */
async function syncAll(devices: NetworkedDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) {
    device.network = "online";
    expect(await device.sync()).toBe(true);
  }
}

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.constantFrom(
    ...(["addClient", "renameClient", "addEntry", "addEntry", "correctEntry", "correctEntry"] as const),
    ...(["sync", "sync", "sync", "syncAllAtOnce", "changeNetwork", "restart", "skewClock"] as const),
  ),
  choice: fc.nat(999),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Resolves to the id of the entry that the step made, if any. */
async function runStep(
  devices: NetworkedDevice[],
  { deviceIndex, action, choice }: Step,
): Promise<string | undefined> {
  const device = devices[deviceIndex];
  const pick = <Item>(items: readonly Item[]): Item => items[choice % items.length];
  // Ids are random, so choices follow names and amounts, which the seed determines.
  const client = pick((await device.listRecords("client")).toSorted((a, b) => a.name.localeCompare(b.name)));
  const entry = pick(
    listEffectiveEntries(await device.listRecords("ledgerEntry")).toSorted((a, b) => a.amount - b.amount),
  );

  if (action === "addEntry") return device.saveEntry({ clientId: client.id, amount: choice + 1 });
  if (action === "correctEntry" && entry)
    return device.saveEntry({ clientId: entry.clientId, amount: choice + 1 }, entry.id);
  if (action === "addClient") await device.saveClient(`Client ${choice}`);
  if (action === "renameClient") await device.saveClient(`Renamed ${choice}`, client.id);
  if (action === "sync") await device.sync();
  if (action === "syncAllAtOnce") await Promise.all(devices.map((each) => each.sync()));
  if (action === "changeNetwork") device.network = pick(NETWORK_STATES);
  if (action === "restart") device.restart();
  if (action === "skewClock") device.clockSkewMs = pick([-YEAR_MS, -60_000, 0, 60_000, YEAR_MS]);
  return undefined;
}

async function checkConvergence(steps: Step[]): Promise<void> {
  const { devices, token } = await createDevices();
  const madeIds: string[] = [];
  let appendCount = 0;
  for (const step of steps) {
    const entryId = await runStep(devices, step);
    if (entryId) madeIds.push(entryId);
    if (step.action === "addEntry") appendCount++;
  }
  await syncAll(devices);

  const newDevice = new NetworkedDevice(token);
  await newDevice.sync();
  const entries = await newDevice.listRecords("ledgerEntry");
  const [{ balance }] = computeTotals(entries, "PKR");
  for (const device of devices) {
    expect(await device.listRecords("client")).toEqual(await newDevice.listRecords("client"));
    expect(await device.listRecords("ledgerEntry")).toEqual(entries);
    expect((await device.engine.cache.read(listKindTotals))[0]?.pending ?? 0).toBe(balance);
  }

  // Every entry is on the server once, or else waits for attention as the loser of two corrections.
  const leftOperations = (await Promise.all(devices.map((device) => device.listOperations()))).flat();
  const storedIds = entries.filter((entry) => entry.reversesId === null).map((entry) => entry.id);
  expect(leftOperations.filter((operation) => !operation.rejection)).toEqual([]);
  expect([...storedIds, ...leftOperations.map((operation) => operation.recordId)].toSorted()).toEqual(
    madeIds.toSorted(),
  );
  expect(listEffectiveEntries(entries)).toHaveLength(appendCount);
}

test("three devices converge through offline periods, lost responses, restarts and skewed clocks", async () => {
  test.slow();
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 80, size: "max" });
  await fc.assert(fc.asyncProperty(stepsArbitrary, checkConvergence), { seed: 20270310, numRuns: 20 });
});

test("an entry whose response was lost exists once after the retry", async () => {
  const { devices, clientId } = await createDevices();
  devices[0].network = "losesResponses";
  await devices[0].saveEntry({ clientId });
  await devices[0].sync();

  await syncAll(devices);

  expect(await devices[1].listRecords("ledgerEntry")).toHaveLength(1);
});

test("two devices correcting one entry offline leave one effective entry", async () => {
  const { devices, clientId } = await createDevices();
  const entryId = await devices[0].saveEntry({ clientId });
  await syncAll(devices);
  await devices[0].saveEntry({ clientId, amount: 6_000 }, entryId);
  await devices[1].saveEntry({ clientId, amount: 7_000 }, entryId);

  await syncAll(devices);

  for (const device of devices) {
    expect(listEffectiveEntries(await device.listRecords("ledgerEntry"))).toMatchObject([{ amount: 6_000 }]);
  }
});

test("an edit from a clock a year ahead loses to a later edit", async () => {
  const { devices, clientId } = await createDevices();
  devices[0].clockSkewMs = YEAR_MS;
  await devices[0].saveClient("From A", clientId);
  await devices[0].sync();
  // B has not pulled A's edit. Its clock stands for the minute that passes.
  devices[1].clockSkewMs = 60_000;
  await devices[1].saveClient("From B", clientId);

  await syncAll(devices);

  expect(await devices[0].listRecords("client")).toMatchObject([{ name: "From B" }]);
});

test("a rejected client holds back only its own entries, until it is fixed", async () => {
  const { devices, clientId } = await createDevices();
  const [device, otherDevice] = devices;
  const rejectedId = await device.saveClient("");
  await device.saveEntry({ clientId: rejectedId, amount: 1_000 });
  await device.saveEntry({ clientId, amount: 2_000 });
  await syncAll(devices);
  expect(await otherDevice.listRecords("ledgerEntry")).toMatchObject([{ amount: 2_000 }]);

  await device.saveClient("Zara", rejectedId);
  await syncAll(devices);

  expect(await otherDevice.listRecords("ledgerEntry")).toHaveLength(2);
  expect(await device.listOperations()).toEqual([]);
});
