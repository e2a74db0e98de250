import { checkVectors } from "@/dev/testing/vectors";
import vectors from "@/test-vectors/quotation-totals.json";
import { computeTotals, parseTaxRate } from "@/utils/quotations/totals";

test("matches_quotation_totals_vectors", () => {
  checkVectors(vectors, (pricing) => computeTotals(pricing)?.total ?? null);
});

test.each([
  ["", 0],
  ["18", 1800],
  ["17.99", 1799],
  ["12.5 %", 1250],
  ["۱۶", 1600],
  ["100", 10_000],
])("reads the tax rate %j as %d basis points", (input, expected) => {
  expect(parseTaxRate(input)).toBe(expected);
});

test.each(["100.01", "-5", "12.345", "GST"])("refuses the tax rate %j", (input) => {
  expect(parseTaxRate(input)).toBeNull();
});
