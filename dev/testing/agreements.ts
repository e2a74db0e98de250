import type { Schemas } from "@/api/types";

/** A complete draft for Omar Siddiqui. */
export function buildAgreement(overrides: Partial<Schemas["Agreement"]> = {}): Schemas["Agreement"] {
  return {
    id: "agreement-1",
    clientId: "client-1",
    clientName: "Omar Siddiqui",
    quotationId: null,
    language: "en",
    title: "Wedding agreement",
    templateBody: "The fee is {{fee}}.",
    fieldValues: { fee: "Rs 5,000" },
    body: "The fee is Rs 5,000.",
    unfilledPlaceholders: [],
    status: "draft",
    linkUrl: null,
    history: [{ kind: "created", date: "2027-03-01", time: "11:00 PKT" }],
    signerName: null,
    signature: null,
    bodySha256: null,
    isImported: false,
    updatedAt: "2027-03-01T06:00:00Z",
    ...overrides,
  };
}
