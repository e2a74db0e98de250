import type { WritableEntityDefinition } from "@/sync/types";
import { computeTotals } from "@/utils/quotations/totals";

/** What the server owns, as it stands before the first sync. */
export const UNSYNCED_STATE = {
  number: null,
  revision: 1,
  status: "draft",
  publicToken: null,
  sentAt: null,
  openedAt: null,
  changeRequestedAt: null,
  answeredAt: null,
  clientMessage: null,
  acceptedBy: null,
  chargedAt: null,
  copiedFromId: null,
  isImported: false,
} as const;

export const quotation: WritableEntityDefinition<"quotation"> = {
  migrations: [],
  buildRecords: ({ recordId, payload, updatedAt, current }) => {
    // The server turns an edit of an accepted quotation into a draft copy.
    if (current?.status === "accepted") return [current];
    const stored = current ?? { ...UNSYNCED_STATE, id: recordId, createdAt: updatedAt };
    return [{ ...stored, ...payload, total: computeTotals(payload)?.total ?? 0, updatedAt }];
  },
  listDependencies: (payload) => [payload.clientId],
  onRejection: "keep",
};
