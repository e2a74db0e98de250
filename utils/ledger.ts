import type { Schemas } from "@/api/types";
import type { IsoDate } from "@/utils/dates";

export type Client = Schemas["ClientRecord"];
export type ClientKind = Schemas["ClientKind"];
export type LedgerEntry = Schemas["LedgerEntryRecord"];
type Currency = Schemas["Currency"];

export interface LedgerTotals {
  currency: Currency;
  charged: number;
  received: number;
  /** Positive is pending, and negative is an advance. */
  balance: number;
}

export interface DuePayment {
  entryId: string;
  dueDate: IsoDate;
  amount: number;
  currency: Currency;
}

export type BalanceStatus = "pending" | "advance" | "settled";

export function getBalanceStatus(balance: number): BalanceStatus {
  if (balance === 0) return "settled";
  return balance > 0 ? "pending" : "advance";
}

export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Oldest first. Entries of one day keep the order in which they were made. */
export function sortEntries(entries: readonly LedgerEntry[]): LedgerEntry[] {
  return [...entries].sort(
    (first, second) =>
      compareText(first.date, second.date) ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
      compareText(first.id, second.id),
  );
}

export function listReversedIds(entries: readonly LedgerEntry[]): Set<string> {
  return new Set(entries.flatMap((entry) => entry.reversesId ?? []));
}

/** Omits each reversal and the entry that it cancels. */
export function listEffectiveEntries(entries: readonly LedgerEntry[]): LedgerEntry[] {
  const reversedIds = listReversedIds(entries);
  return entries.filter((entry) => entry.reversesId === null && !reversedIds.has(entry.id));
}

/** One total per currency. Without entries, a zero total in `defaultCurrency`. */
export function computeTotals(entries: readonly LedgerEntry[], defaultCurrency: Currency): LedgerTotals[] {
  const effectiveEntries = listEffectiveEntries(entries);
  const currencies = new Set(effectiveEntries.map((entry) => entry.currency));
  return (currencies.size > 0 ? [...currencies] : [defaultCurrency]).map((currency) => {
    const charged = sumAmounts(effectiveEntries, "charge", currency);
    const received = sumAmounts(effectiveEntries, "received", currency);
    return { currency, charged, received, balance: charged - received };
  });
}

/**
 * The unpaid parts of one client's charges that have a due date, soonest first. Payments settle
 * charges in the order of their due date, or of their date if they have none.
 */
export function listDuePayments(entries: readonly LedgerEntry[]): DuePayment[] {
  const effectiveEntries = listEffectiveEntries(entries);
  const charges = effectiveEntries
    .filter((entry) => entry.type === "charge")
    .sort(
      (first, second) =>
        compareText(first.dueDate ?? first.date, second.dueDate ?? second.date) ||
        compareText(first.id, second.id),
    );

  const credits = new Map<Currency, number>();
  return charges.flatMap(({ id, dueDate, amount, currency }) => {
    const credit = credits.get(currency) ?? sumAmounts(effectiveEntries, "received", currency);
    credits.set(currency, Math.max(0, credit - amount));
    return dueDate && amount > credit ? [{ entryId: id, dueDate, amount: amount - credit, currency }] : [];
  });
}

function sumAmounts(entries: LedgerEntry[], type: LedgerEntry["type"], currency: Currency): number {
  return entries.reduce(
    (sum, entry) => (entry.type === type && entry.currency === currency ? sum + entry.amount : sum),
    0,
  );
}
