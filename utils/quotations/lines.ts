// The wording of a quotation's sums and payments, which its screen and its PDF share.
import type { Language } from "@/constants/languages";
import { getTranslator } from "@/locales/i18n";
import { formatDate } from "@/utils/dateFormat";
import { findDueDate } from "@/utils/quotations/instalments";
import type { Quotation } from "@/utils/quotations/quotation";
import { computeSubtotal, formatTaxRate } from "@/utils/quotations/totals";
import { isolateLeftToRight } from "@/utils/text";

export interface AmountLine {
  label: string;
  detail?: string;
  amount: number;
}

/** The subtotal, the discount as a negative amount, and the tax. Empty without a discount or tax. */
export function listAdjustmentLines(quotation: Quotation, language: Language): AmountLine[] {
  const t = getTranslator(language);
  const { items, discount, taxLabel, taxBasisPoints, total } = quotation;
  const subtotal = computeSubtotal(items);
  const lines: AmountLine[] = [];
  if (discount > 0) lines.push({ label: t("quotations.discount"), amount: -discount });
  if (taxBasisPoints > 0) {
    const rate = isolateLeftToRight(`${formatTaxRate(taxBasisPoints)}%`);
    lines.push({
      label: `${taxLabel || t("quotations.tax")} ${rate}`,
      amount: total - (subtotal - discount),
    });
  }
  return lines.length > 0 ? [{ label: t("quotations.subtotal"), amount: subtotal }, ...lines] : [];
}

export function listInstalmentLines({ instalments, events }: Quotation, language: Language): AmountLine[] {
  const t = getTranslator(language);
  return instalments.map((instalment) => {
    const { milestone, amount } = instalment;
    const dueDate = findDueDate(instalment, events);
    const date = dueDate ? formatDate(dueDate, "long", language) : undefined;
    return milestone === "date"
      ? { label: t("quotations.dueBy", { date }), amount }
      : { label: t(`quotations.milestones.${milestone}`), detail: date, amount };
  });
}
