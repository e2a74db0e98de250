import type { Schemas } from "@/api/types";
import { UNSYNCED_STATE } from "@/sync/entities/quotation";

export const QUOTATION_CLIENT: Schemas["ClientRecord"] = {
  id: "00000000-0000-4000-8000-00000000c001",
  kind: "client",
  name: "Omar Siddiqui",
  phone: null,
  notes: "",
  language: null,
  linkedUserId: null,
  isArchived: false,
  updatedAt: "2027-03-01T06:00:00Z",
};

export function buildQuotationItem(
  description: string,
  qty: number,
  unitPrice: number,
): Schemas["QuotationItem"] {
  return { description, details: "", qty, unitPrice };
}

/** An offer of 80,000 that does not expire during any test. */
export function buildQuotationPayload(
  overrides: Partial<Schemas["QuotationPayload"]> = {},
): Schemas["QuotationPayload"] {
  return {
    clientId: QUOTATION_CLIENT.id,
    projectId: null,
    bookingId: null,
    language: "en",
    title: "",
    events: [],
    items: [buildQuotationItem("Photography", 1, 80_000)],
    currency: "PKR",
    discount: 0,
    taxLabel: "",
    taxBasisPoints: 0,
    validUntil: "2099-03-10",
    instalments: [],
    terms: "",
    ...overrides,
  };
}

/** A synced draft of `buildQuotationPayload`. */
export function buildQuotation(
  overrides: Partial<Schemas["QuotationRecord"]> = {},
): Schemas["QuotationRecord"] {
  return {
    ...buildQuotationPayload(),
    ...UNSYNCED_STATE,
    id: "00000000-0000-4000-8000-00000000a001",
    number: 42,
    total: 80_000,
    createdAt: "2027-03-01T06:00:00Z",
    updatedAt: "2027-03-01T06:00:00Z",
    ...overrides,
  };
}
