import type { Schemas } from "@/api/types";
import { buildQuotationPayload } from "@/dev/testing/quotations";
import { type ApiClient, readData } from "./api";

type Quotation = Schemas["QuotationRecord"];

/** Pushes `operations` as a new device, and returns the quotations that it downloads. */
async function syncQuotations(
  api: ApiClient,
  operations: Schemas["SyncOperation"][] = [],
): Promise<Quotation[]> {
  const response = await readData(api.POST("/sync", { body: { epoch: null, cursor: 0, operations } }));
  return response.records.quotation;
}

export async function findQuotation(
  api: ApiClient,
  isMatch: (quotation: Quotation) => boolean,
): Promise<Quotation> {
  const quotation = (await syncQuotations(api)).find(isMatch);
  if (!quotation) throw new Error(`No quotation matches ${isMatch}`);
  return quotation;
}

/** Creates the client Omar Siddiqui and a draft for him, and returns the draft's id. */
export async function createQuotation(
  api: ApiClient,
  overrides: Partial<Schemas["QuotationPayload"]> = {},
): Promise<string> {
  const [clientId, quotationId] = [crypto.randomUUID(), crypto.randomUUID()];
  const client = { kind: "client", name: "Omar Siddiqui", notes: "", isArchived: false };
  const upserts = [
    { entity: "client", recordId: clientId, payload: client },
    {
      entity: "quotation",
      recordId: quotationId,
      payload: buildQuotationPayload({ clientId, ...overrides }),
    },
  ] as const;
  const updatedAt = new Date().toISOString();
  await syncQuotations(
    api,
    upserts.map((upsert) => ({ ...upsert, id: crypto.randomUUID(), op: "upsert", updatedAt })),
  );
  return quotationId;
}

/** Returns the path of the quotation's link page. */
export async function sendQuotation(api: ApiClient, id: string): Promise<string> {
  const { url } = await readData(api.POST("/quotations/{id}/link", { params: { path: { id } } }));
  return new URL(url).pathname;
}
