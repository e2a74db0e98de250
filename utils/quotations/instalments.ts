import type { Schemas } from "@/api/types";
import type { IsoDate } from "@/utils/dates";
import { parseAmount } from "@/utils/money";

export type Milestone = Schemas["InstalmentMilestone"];

export const MILESTONES = ["booking", "first_event", "last_event", "delivery", "date"] as const;
export const MAX_INSTALMENT_COUNT = 12;

/** The usual percentages at booking, at the first event and on delivery. */
export const INSTALMENT_PRESETS = [
  [50, 30, 20],
  [30, 50, 20],
  [10, 80, 10],
] as const;

/** An instalment's size in the form: a `percent` that follows the total, until the user types an `amount`. */
export interface InstalmentShare {
  percent: number | null;
  amount: string;
}

/** The last instalment is whatever the others leave of `total`. An unreadable amount counts as 0. */
export function computeInstalmentAmounts(shares: readonly InstalmentShare[], total: number): number[] {
  if (shares.length === 0) return [];
  const amounts = shares
    .slice(0, -1)
    .map(({ percent, amount }) =>
      percent === null ? (parseAmount(amount) ?? 0) : Math.round((total * percent) / 100),
    );
  return [...amounts, amounts.reduce((balance, amount) => balance - amount, total)];
}

/** Returns the preset that splits `total` into exactly `amounts`. */
export function findPreset(amounts: readonly number[], total: number): readonly number[] | undefined {
  return INSTALMENT_PRESETS.find((percentages) => {
    const shares = percentages.map((percent) => ({ percent, amount: "" }));
    return computeInstalmentAmounts(shares, total).join() === amounts.join();
  });
}

/** Returns the explicit due date, or else the date of the event that the milestone names. */
export function findDueDate(
  { milestone, dueDate }: Schemas["Instalment"],
  events: readonly { date: IsoDate }[],
): IsoDate | null {
  const eventDates = events.map((event) => event.date).sort();
  if (milestone === "first_event") return dueDate ?? eventDates[0] ?? null;
  if (milestone === "last_event") return dueDate ?? eventDates.at(-1) ?? null;
  return dueDate;
}
