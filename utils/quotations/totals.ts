import { limits } from "@/constants/limits";
import { toAsciiDigits } from "@/utils/digits";

export interface Pricing {
  items: readonly { qty: number; unitPrice: number }[];
  discount: number;
  taxBasisPoints: number;
}

export interface Totals {
  subtotal: number;
  tax: number;
  total: number;
}

const BASIS_POINTS_PER_WHOLE = 10_000;
const TAX_RATE_PATTERN = /^(\d{1,3})(?:[.٫](\d{0,2}))?\s*[%٪]?$/;

function isIntegerInRange(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

export function computeSubtotal(items: Pricing["items"]): number {
  return items.reduce((sum, item) => sum + item.qty * item.unitPrice, 0);
}

/** Taxes the discounted subtotal and rounds half up, once. Returns null if a value is out of range. */
export function computeTotals({ items, discount, taxBasisPoints }: Pricing): Totals | null {
  const subtotal = computeSubtotal(items);
  const isValid =
    items.every(
      ({ qty, unitPrice }) =>
        isIntegerInRange(qty, 1, limits.quantity) && isIntegerInRange(unitPrice, 0, limits.amount),
    ) &&
    subtotal <= limits.amount &&
    isIntegerInRange(discount, 0, subtotal) &&
    isIntegerInRange(taxBasisPoints, 0, BASIS_POINTS_PER_WHOLE);
  if (!isValid) return null;

  // The product can exceed Number.MAX_SAFE_INTEGER.
  const scaledTax = BigInt(subtotal - discount) * BigInt(taxBasisPoints) + BigInt(BASIS_POINTS_PER_WHOLE / 2);
  const tax = Number(scaledTax / BigInt(BASIS_POINTS_PER_WHOLE));
  const total = subtotal - discount + tax;
  return total <= limits.amount ? { subtotal, tax, total } : null;
}

/** Reads a percentage from 0 to 100 with up to two decimals as basis points. Empty text is 0. */
export function parseTaxRate(input: string): number | null {
  const [, whole, fraction = ""] = TAX_RATE_PATTERN.exec(toAsciiDigits(input.trim() || "0")) ?? [];
  if (whole === undefined) return null;
  const basisPoints = Number(whole + fraction.padEnd(2, "0"));
  return basisPoints <= BASIS_POINTS_PER_WHOLE ? basisPoints : null;
}

/** Writes 1250 as "12.5". */
export function formatTaxRate(taxBasisPoints: number): string {
  return String(taxBasisPoints / 100);
}
