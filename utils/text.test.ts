import { detectDirection, detectScript, getInitials, joinParts, splitScriptRuns } from "@/utils/text";

test("gives mixed text the script with the tallest line", () => {
  expect(detectScript("Sony کیمرا")).toBe("arabic");
});

test.each([
  ["2 دن", "rtl"],
  ["Sony کیمرا", "ltr"],
  ["+923012345678", "ltr"],
])("takes the direction of %s from its first letter", (text, expected) => {
  expect(detectDirection(text)).toBe(expected);
});

test("keeps an amount inside Urdu text in one Latin run", () => {
  expect(splitScriptRuns("باقی Rs 1,50,000 ہے").map((run) => run.text)).toEqual([
    "باقی ",
    "Rs 1,50,000",
    " ہے",
  ]);
});

test.each([
  ["Hira & Omar", "HO"],
  ["عائشہ خان", "ع"],
  ["📷", ""],
])("abbreviates %s as %s", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test("isolates joined parts of different directions", () => {
  expect(joinParts("Omar", "11 جنوری")).toBe("\u2068Omar\u2069 · \u206811 جنوری\u2069");
});
