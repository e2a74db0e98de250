import type { Schemas } from "@/api/types";
import type { IsoDate } from "@/utils/dates";

export type Quotation = Schemas["QuotationRecord"];
export type QuotationStatus = Schemas["QuotationStatus"];

export const QUOTATION_STATUSES = ["draft", "sent", "accepted", "declined", "expired"] as const;

/** Returns the status on `today`, so that a phone shows an expiry without waiting for the server. */
export function getQuotationStatus(
  { status, validUntil }: Pick<Quotation, "status" | "validUntil">,
  today: IsoDate,
): QuotationStatus {
  return status === "sent" && today > validUntil ? "expired" : status;
}

export function isQuotationEditable({ status, isImported }: Quotation): boolean {
  return status !== "accepted" && !isImported;
}

/** "Q-0042", or null before the first sync has assigned a number. */
export function formatQuotationNumber(number: number | null): string | null {
  return number === null ? null : `Q-${String(number).padStart(4, "0")}`;
}
