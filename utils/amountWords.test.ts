import { formatAmountInWords } from "@/utils/amountWords";

test.each([
  [130_000, "PKR", "1 lakh 30 thousand"],
  [20_000_500, "INR", "2 crore 500"],
  [1_300_000, "USD", "1 million 300 thousand"],
  [0, "INR", "0"],
])("reads %d %s as %s", (amount, currency, expected) => {
  expect(formatAmountInWords(amount, currency)).toBe(expected);
});
