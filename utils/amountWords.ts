import type { Language } from "@/constants/languages";
import { getTranslator } from "@/locales/i18n";
import { usesLakhGrouping } from "@/utils/money";

const LAKH_UNITS = [
  ["crore", 10_000_000],
  ["lakh", 100_000],
  ["thousand", 1_000],
] as const;

const MILLION_UNITS = [
  ["million", 1_000_000],
  ["thousand", 1_000],
] as const;

/** Reads an amount back as it is spoken, such as "1 lakh 30 thousand", so that a missing zero is noticed. */
export function formatAmountInWords(amount: number, currency: string, language?: Language): string {
  const t = getTranslator(language);
  const parts: string[] = [];
  let remainder = amount;
  for (const [unit, size] of usesLakhGrouping(currency) ? LAKH_UNITS : MILLION_UNITS) {
    if (remainder >= size) parts.push(`${Math.floor(remainder / size)} ${t(`common.units.${unit}`)}`);
    remainder %= size;
  }
  if (remainder > 0 || parts.length === 0) parts.push(String(remainder));
  return parts.join(" ");
}
