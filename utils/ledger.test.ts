import { buildLedgerEntry } from "@/dev/testing/khata";
import { checkVectors } from "@/dev/testing/vectors";
import vectors from "@/test-vectors/due-payments.json";
import { computeTotals, type LedgerEntry, listDuePayments } from "@/utils/ledger";

test("matches_due_payments_vectors", () => {
  checkVectors(vectors, ({ entries }) =>
    listDuePayments(
      entries.map((entry) => buildLedgerEntry({ date: "2027-03-01", ...entry } as LedgerEntry)),
    ).map(({ dueDate, amount }) => ({ dueDate, amount })),
  );
});

test("totals omit a reversed pair", () => {
  const mistake = buildLedgerEntry({ amount: 50_000 });
  const entries = [mistake, buildLedgerEntry({ amount: 50_000, reversesId: mistake.id }), buildLedgerEntry()];

  expect(computeTotals(entries, "PKR")).toEqual([
    { currency: "PKR", charged: 5_000, received: 0, balance: 5_000 },
  ]);
});

test("currencies are never summed together", () => {
  const entries = [buildLedgerEntry(), buildLedgerEntry({ type: "received", amount: 300, currency: "AED" })];

  expect(computeTotals(entries, "PKR").map(({ balance }) => balance)).toEqual([5_000, -300]);
});
