import type { Schemas } from "@/api/types";
import type { Language } from "@/constants/languages";
import { addDays, type IsoDate } from "@/utils/dates";
import { createEventValues, type EventValues } from "@/utils/events";
import { parseAmount } from "@/utils/money";
import { findPreset, type InstalmentShare, type Milestone } from "@/utils/quotations/instalments";
import type { Quotation } from "@/utils/quotations/quotation";
import { formatTaxRate, parseTaxRate, type Pricing } from "@/utils/quotations/totals";

const DEFAULT_VALIDITY_DAYS = 14;

/** A row of the form. Its `key` stays the same when another row is removed. */
export type Keyed<Values> = Values & { key: number };

export interface ItemValues {
  description: string;
  details: string;
  qty: string;
  unitPrice: string;
}

export interface InstalmentValues extends InstalmentShare {
  milestone: Milestone;
  dueDate: IsoDate | null;
}

export interface QuotationValues {
  clientId: string | null;
  projectId: string | null;
  bookingId: string | null;
  language: Language;
  currency: Schemas["Currency"];
  title: string;
  events: Keyed<EventValues>[];
  items: Keyed<ItemValues>[];
  discount: string;
  taxLabel: string;
  /** The percentage as typed. It has the payload's name, so that the server's error finds its field. */
  taxBasisPoints: string;
  validUntil: IsoDate | null;
  instalments: Keyed<InstalmentValues>[];
  terms: string;
}

let lastRowKey = 0;

function addRowKey<Values>(values: Values): Keyed<Values> {
  return { ...values, key: ++lastRowKey };
}

export function createItemRow(item: Partial<Schemas["QuotationItem"]> = {}): Keyed<ItemValues> {
  const { description = "", details = "", qty = 1, unitPrice = "" } = item;
  return addRowKey({ description, details, qty: String(qty), unitPrice: String(unitPrice) });
}

export function createEventRow(known?: Partial<EventValues>): Keyed<EventValues> {
  return addRowKey(createEventValues(known));
}

export function createInstalmentRow(known: Partial<InstalmentValues>): Keyed<InstalmentValues> {
  return addRowKey({ milestone: "delivery", dueDate: null, percent: null, amount: "", ...known });
}

export function isItemBlank({ description, details, unitPrice }: ItemValues): boolean {
  return description === "" && details === "" && unitPrice === "";
}

/** A new quotation starts with the tax and terms of the `latest` one. */
export function createEmptyValues(
  { currency, language }: Pick<QuotationValues, "currency" | "language">,
  today: IsoDate,
  latest: Quotation | null,
): QuotationValues {
  return {
    clientId: null,
    projectId: null,
    bookingId: null,
    language,
    currency,
    title: "",
    events: [],
    items: [createItemRow()],
    discount: "",
    taxLabel: latest?.taxLabel ?? (currency === "INR" ? "GST" : ""),
    taxBasisPoints: latest?.taxBasisPoints ? formatTaxRate(latest.taxBasisPoints) : "",
    validUntil: addDays(today, DEFAULT_VALIDITY_DAYS),
    instalments: [],
    terms: latest?.terms ?? "",
  };
}

/** A validity date that has passed is renewed, and instalments in a preset's shares follow the total again. */
export function convertToValues(quotation: Quotation, today: IsoDate): QuotationValues {
  const { clientId, projectId, bookingId, title, discount, validUntil } = quotation;
  const preset = findPreset(
    quotation.instalments.map(({ amount }) => amount),
    quotation.total,
  );
  return {
    ...createEmptyValues(quotation, today, quotation),
    ...(validUntil >= today && { validUntil }),
    clientId,
    projectId,
    bookingId,
    title,
    events: quotation.events.map(createEventRow),
    items: quotation.items.map(createItemRow),
    discount: discount ? String(discount) : "",
    instalments: quotation.instalments.map((instalment, index) =>
      createInstalmentRow({
        ...instalment,
        amount: String(instalment.amount),
        percent: preset?.[index] ?? null,
      }),
    ),
  };
}

/** An empty or unreadable field counts as 0, so that the live total follows a half-filled form. */
export function readPricing({ items, discount, taxBasisPoints }: QuotationValues): Pricing {
  return {
    items: items.map((item) => ({ qty: 1, unitPrice: computeItemAmount(item) })),
    discount: parseAmount(discount) ?? 0,
    taxBasisPoints: parseTaxRate(taxBasisPoints) ?? 0,
  };
}

export function computeItemAmount({ qty, unitPrice }: Pick<ItemValues, "qty" | "unitPrice">): number {
  return (parseAmount(qty) ?? 0) * (parseAmount(unitPrice) ?? 0);
}
