/** Sums the values by currency, in the order in which the currencies first appear. */
export function sumGearValues(
  items: readonly { value: number; currency: string }[],
): [currency: string, total: number][] {
  const totals = new Map<string, number>();
  for (const { value, currency } of items) totals.set(currency, (totals.get(currency) ?? 0) + value);
  return [...totals];
}
