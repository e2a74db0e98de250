import type { Schemas } from "@/api/types";
import type { Language } from "@/constants/languages";
import { getTranslator } from "@/locales/i18n";
import { formatDate } from "@/utils/dateFormat";
import { type Client, computeTotals, type LedgerEntry, listDuePayments } from "@/utils/ledger";
import { formatMoney } from "@/utils/money";

type Owner = Pick<Schemas["Account"], "name" | "paymentDetails"> & { currency: Schemas["Currency"] };

const PAYMENT_FIELDS = ["accountTitle", "upiId", "iban", "walletNumber"] as const;

/** The ways to pay the user that are set, labelled in `language`. */
export function listPaymentDetails(
  details: Owner["paymentDetails"],
  language: Language,
): { label: string; value: string }[] {
  const t = getTranslator(language);
  return PAYMENT_FIELDS.flatMap((field) => {
    const value = details[field];
    return value ? [{ label: t(`khata.paymentDetails.${field}`), value }] : [];
  });
}

/** The message that asks `client` for the pending balance. */
export function buildPaymentReminder(
  owner: Owner,
  client: Client,
  entries: readonly LedgerEntry[],
  language: Language,
): string {
  const t = getTranslator(language);
  const pendingAmounts = computeTotals(entries, owner.currency)
    .filter(({ balance }) => balance > 0)
    .map(({ balance, currency }) => formatMoney(balance, currency));
  const [due] = listDuePayments(entries);
  const paymentLines = listPaymentDetails(owner.paymentDetails, language).map(
    ({ label, value }) => `${label}: ${value}`,
  );

  const paragraphs = [
    [t("khata.reminder.greeting", { name: client.name })],
    [
      t("khata.reminder.pending", { amount: pendingAmounts.join(" + ") }),
      due &&
        t("khata.reminder.due", {
          amount: formatMoney(due.amount, due.currency),
          date: formatDate(due.dueDate, "long", language),
        }),
    ],
    paymentLines.length > 0 ? [`${t("khata.paymentDetails.title")}:`, ...paymentLines] : [],
    [t("khata.reminder.thanks"), owner.name],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join("\n"))
    .filter(Boolean)
    .join("\n\n");
}
