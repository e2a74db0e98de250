import { randomUUID } from "node:crypto";

import type { Client, LedgerEntry } from "@/utils/ledger";

export const CLIENT_ID = "00000000-0000-4000-8000-00000000c001";

export function buildClient(overrides: Partial<Client> = {}): Client {
  return {
    id: CLIENT_ID,
    kind: "client",
    name: "Omar Siddiqui",
    phone: null,
    notes: "",
    language: null,
    linkedUserId: null,
    isArchived: false,
    updatedAt: "2020-03-01T06:00:00Z",
    ...overrides,
  };
}

/** Returns a charge of Rs 5,000 to the default client. */
export function buildLedgerEntry(overrides: Partial<LedgerEntry> = {}): LedgerEntry {
  return {
    id: randomUUID(),
    clientId: CLIENT_ID,
    type: "charge",
    amount: 5_000,
    currency: "PKR",
    date: "2020-03-01",
    note: "",
    method: null,
    dueDate: null,
    projectId: null,
    reversesId: null,
    createdAt: "2020-03-01T06:00:00Z",
    ...overrides,
  };
}
