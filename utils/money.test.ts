import { checkVectors } from "@/dev/testing/vectors";
import amountInputs from "@/test-vectors/amount-inputs.json";
import { formatMoney, parseAmount, regroupDigits } from "@/utils/money";

test("matches_amount_inputs_vectors", () => {
  checkVectors(amountInputs, ({ input }) => parseAmount(input));
});

test("parses a decimal lakh without floating-point error", () => {
  expect(parseAmount("1.1 lakh")).toBe(110_000);
});

test("rejects a comma that may be a decimal separator", () => {
  expect(parseAmount("12,50")).toBeNull();
});

test("parses its own output", () => {
  expect(parseAmount(formatMoney(12_345_678, "PKR"))).toBe(12_345_678);
});

test.each([
  [999, "INR", "₹999"],
  [150_000, "INR", "₹1,50,000"],
  [12_345_678, "PKR", "Rs\u00a01,23,45,678"],
  [1_234_567, "GBP", "£1,234,567"],
  [-2_000, "INR", "−₹2,000"],
])("formats %d %s as %s", (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test.each([
  ["130000", "1,30,000"],
  ["1,30,00", "13,000"],
  ["1.5 lakh", "1.5 lakh"],
])("regroups the typed amount %s as %s", (text, expected) => {
  expect(regroupDigits(text, "PKR")).toBe(expected);
});
