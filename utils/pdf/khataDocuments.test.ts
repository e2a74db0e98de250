import { buildAccount } from "@/dev/testing/accounts";
import { buildClient, buildLedgerEntry } from "@/dev/testing/khata";
import { buildReceipt, buildStatement } from "@/utils/pdf/khataDocuments";

test("a statement keeps markup in a name or note as text", () => {
  const ledger = {
    client: buildClient({ name: "<script>" }),
    entries: [buildLedgerEntry({ note: "<img>" })],
    language: "en" as const,
  };

  expect(buildStatement(ledger, buildAccount(), "2027-03-10").body.markup).not.toMatch(/<script>|<img>/);
});

test("a statement is written in the given language", () => {
  const ledger = { client: buildClient(), entries: [buildLedgerEntry()], language: "ur" as const };

  expect(buildStatement(ledger, buildAccount(), "2027-03-10").references).toEqual(["10 مارچ 2027"]);
});

test("a receipt shows the balance just after its payment", () => {
  const payment = buildLedgerEntry({ type: "received", amount: 2_000, date: "2020-03-02" });
  const laterPayment = buildLedgerEntry({ type: "received", amount: 500, date: "2020-03-03" });
  const ledger = {
    client: buildClient(),
    entries: [buildLedgerEntry(), payment, laterPayment],
    language: "en" as const,
  };

  expect(buildReceipt(ledger, payment).body.markup).toMatch(/Pending[^]*Rs\s3,000/);
});
