import type { Language } from "@/constants/languages";
import { getTranslator } from "@/locales/i18n";
import { formatDate, formatTimeRange } from "@/utils/dateFormat";
import type { IsoDate } from "@/utils/dates";
import { formatMoney, parseAmount } from "@/utils/money";
import { listInstalmentLines } from "@/utils/quotations/lines";
import type { Quotation } from "@/utils/quotations/quotation";
import { joinParts } from "@/utils/text";

export type FieldKind = "line" | "paragraph" | "amount" | "date";

/** The placeholders that have a translated label and their own kind of input. Any other is a line of text. */
const FIELD_KINDS = {
  date: "date",
  my_name: "line",
  their_name: "line",
  events: "paragraph",
  services: "paragraph",
  fee: "amount",
  payments: "paragraph",
  delivery: "paragraph",
  role: "line",
  overtime_rate: "amount",
  payment_date: "date",
  gear: "paragraph",
  start_date: "date",
  end_date: "date",
  deposit: "amount",
  late_fee: "amount",
} as const satisfies Record<string, FieldKind>;

export type KnownField = keyof typeof FIELD_KINDS;

export const KNOWN_FIELDS = Object.keys(FIELD_KINDS) as KnownField[];

export function findKnownField(name: string): KnownField | undefined {
  return KNOWN_FIELDS.find((field) => field === name);
}

export function getFieldKind(name: string): FieldKind {
  const field = findKnownField(name);
  return field ? FIELD_KINDS[field] : "line";
}

export function getFieldLabel(name: string, language?: Language): string {
  const field = findKnownField(name);
  return field ? getTranslator(language)(`agreements.fields.${field}`) : name.replaceAll("_", " ");
}

/** Writes an amount such as "1.5 lakh" in full. Other text stays as typed. */
export function formatFieldValue(name: string, text: string, currency: string): string {
  const amount = getFieldKind(name) === "amount" ? parseAmount(text) : null;
  return amount === null ? text : formatMoney(amount, currency);
}

interface SuggestionSources {
  language: Language;
  today: IsoDate;
  ownerName: string;
  clientName?: string;
  quotation?: Quotation | null;
}

/** The values that a new agreement starts with, written in its language. */
export function suggestFieldValues(sources: SuggestionSources): Partial<Record<KnownField, string>> {
  const { language, today, ownerName, clientName = "", quotation } = sources;
  return {
    date: formatDate(today, "long", language),
    my_name: ownerName,
    their_name: clientName,
    delivery: getTranslator(language)("agreements.usualDelivery"),
    ...(quotation && describeQuotation(quotation, language)),
  };
}

function describeQuotation(quotation: Quotation, language: Language): Partial<Record<KnownField, string>> {
  const events = quotation.events.map(({ name, date, startTime, endTime, venue }) =>
    joinParts(name, formatDate(date, "long", language), formatTimeRange(startTime, endTime, language), venue),
  );
  const services = quotation.items.map(({ description, qty }) =>
    qty > 1 ? `${description} × ${qty}` : description,
  );
  const payments = listInstalmentLines(quotation, language).map(
    ({ label, detail, amount }) => `${joinParts(label, detail)}: ${formatMoney(amount, quotation.currency)}`,
  );
  return {
    events: events.join("\n"),
    services: services.join("\n"),
    fee: formatMoney(quotation.total, quotation.currency),
    payments: payments.join("\n"),
  };
}
