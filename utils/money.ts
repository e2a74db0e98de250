import { toAsciiDigits } from "@/utils/digits";

const CURRENCY_PREFIXES: Record<string, string> = {
  INR: "₹",
  PKR: "Rs\u00a0",
  AED: "AED\u00a0",
  GBP: "£",
  USD: "$",
  CAD: "CA$",
};

/** Words that multiply an amount, by their power of ten. */
const UNIT_WORDS: [exponent: number, words: string[]][] = [
  [0, [""]],
  [3, ["k", "thousand", "hazar", "hazaar", "hajar", "ہزار", "हज़ार", "हजार"]],
  [5, ["l", "lakh", "lakhs", "lac", "lacs", "لاکھ", "लाख"]],
  [7, ["cr", "crore", "crores", "karor", "کروڑ", "करोड़", "करोड"]],
];

const CURRENCY_MARKS = /^(rs\.?|pkr|inr|aed|ca\$|[₹₨£$]|रु\.?)|(\/[-=]?|rs\.?|rupees?|روپے|रुपये|रुपए)$/g;
const SPACES_AND_DIRECTION_MARKS = /[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

// The last comma must be followed by three digits, so that "12,50" is not read as 1250.
const AMOUNT_PATTERN = /^(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d+))?(\D*)$/;

export function getCurrencyPrefix(currency: string): string {
  return CURRENCY_PREFIXES[currency] ?? `${currency}\u00a0`;
}

export function usesLakhGrouping(currency: string): boolean {
  return currency === "INR" || currency === "PKR";
}

/** Groups the digits of the absolute value. Intl is not used, because its grouping depends on the device. */
export function groupDigits(amount: number, currency: string): string {
  const boundaries = usesLakhGrouping(currency) ? /\B(?=(\d{2})*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
  return String(Math.abs(amount)).replace(boundaries, ",");
}

/** Groups plain digits again after each keystroke. Other text, such as "1.5 lakh", stays as typed. */
export function regroupDigits(text: string, currency: string): string {
  const digits = text.replace(/,/g, "");
  return /^[1-9]\d{0,14}$/.test(digits) ? groupDigits(Number(digits), currency) : text;
}

export function formatMoney(amount: number, currency: string): string {
  return `${amount < 0 ? "−" : ""}${getCurrencyPrefix(currency)}${groupDigits(amount, currency)}`;
}

/** Reads an amount as people type it. Returns null unless `input` is a whole, non-negative number of units. */
export function parseAmount(input: string): number | null {
  const text = toAsciiDigits(input.normalize("NFC"))
    .toLowerCase()
    .replace(SPACES_AND_DIRECTION_MARKS, "")
    .replace(CURRENCY_MARKS, "")
    .replace(/[،٬]/g, ",")
    .replace(/٫/g, ".");
  const [, whole, fraction = "", unitWord] = AMOUNT_PATTERN.exec(text) ?? [];
  const [exponent] =
    UNIT_WORDS.find(([, words]) => words.some((word) => word.normalize("NFC") === unitWord)) ?? [];
  if (whole === undefined || exponent === undefined) return null;

  // Moving the decimal point in the text avoids floating-point error: 1.1 * 100000 is not a whole number.
  const significantFraction = fraction.replace(/0+$/, "");
  if (significantFraction.length > exponent) return null;
  return Number(whole.replace(/,/g, "") + significantFraction.padEnd(exponent, "0"));
}
