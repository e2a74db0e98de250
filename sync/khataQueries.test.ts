import { buildClient, buildLedgerEntry } from "@/dev/testing/khata";
import { SimulatedDevice } from "@/dev/testing/simulatedDevice";
import { buildSyncResponse } from "@/dev/testing/syncedServices";
import type { Cache } from "@/sync/cache";
import { listKindTotals, listMonthlyPayments } from "@/sync/khataQueries";
import type { SyncRecords } from "@/sync/types";

async function createCache(records: Partial<SyncRecords>): Promise<Cache> {
  const device = new SimulatedDevice(async () => ({ status: 200, body: buildSyncResponse(records) }));
  // The second pull repeats every record, which must not count twice.
  await device.sync();
  await device.sync();
  return device.engine.cache;
}

test("one client's advance does not reduce what another owes", async () => {
  const cache = await createCache({
    client: [buildClient(), buildClient({ id: "other" })],
    ledgerEntry: [
      buildLedgerEntry(),
      buildLedgerEntry({ clientId: "other", type: "received", amount: 2_000 }),
    ],
  });

  expect(await cache.read(listKindTotals)).toEqual([
    { kind: "client", currency: "PKR", pending: 5_000, advance: 2_000 },
  ]);
});

test("monthly payments omit reversed entries and payments to crew", async () => {
  const mistake = buildLedgerEntry({ type: "received", amount: 9_000 });
  const cache = await createCache({
    client: [buildClient(), buildClient({ id: "crew", kind: "crew" })],
    ledgerEntry: [
      mistake,
      buildLedgerEntry({ type: "received", amount: 9_000, reversesId: mistake.id }),
      buildLedgerEntry({ type: "received", amount: 900 }),
      buildLedgerEntry({ type: "received", clientId: "crew" }),
    ],
  });

  const payments = await cache.read((connection) =>
    listMonthlyPayments(connection, "client", "PKR", "2020-01-01"),
  );

  expect(payments).toEqual([{ month: "2020-03", amount: 900 }]);
});
