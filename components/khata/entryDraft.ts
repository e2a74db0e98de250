import type { Schemas } from "@/api/types";
import { getServices } from "@/services/registry";
import { readClientLedger } from "@/sync/khataQueries";
import { listOperations } from "@/sync/outbox";
import { readRecord } from "@/sync/records";
import { readServerTime } from "@/sync/syncState";
import type { Connection, SyncPayload } from "@/sync/types";
import { getLocalDate, type IsoDate } from "@/utils/dates";
import { type Client, computeTotals, type LedgerEntry } from "@/utils/ledger";

type EntryInput = Schemas["LedgerEntryInput"];

export interface EntryDraftRequest {
  clientId: string;
  type: LedgerEntry["type"];
  entryId?: string;
  operationId?: string;
  projectId?: string;
}

/** What the entry form starts from: a new entry, a correction, or a rejected operation. */
export interface EntryDraft {
  recordId: string;
  entry: EntryInput;
  reversal: SyncPayload<"ledgerEntry">["reversal"];
  /** Null when the client of a rejected entry no longer exists. */
  client: Client | null;
  /** The client's balance in the entry's currency. */
  balance: number;
  /** By the server's clock, so that a wrong date on the phone does not get the entry refused. */
  today: IsoDate;
}

export async function readEntryDraft(
  connection: Connection,
  request: EntryDraftRequest,
  account: { timeZone: string; currency: EntryInput["currency"] },
): Promise<EntryDraft | null> {
  const { clientId, type, entryId, operationId, projectId = null } = request;
  const today = getLocalDate(await readServerTime(connection, Date.now()), account.timeZone);
  const ledger = await readClientLedger(connection, clientId);
  const context = { client: ledger?.client ?? null, today, balance: 0 };
  const recordId = getServices().createId();

  if (operationId) {
    const rejected = await readRejectedEntry(connection, operationId);
    return rejected && { ...context, ...rejected };
  }
  if (!ledger) return null;
  if (entryId) {
    const entry = await readRecord(connection, "ledgerEntry", entryId);
    return (
      entry && {
        ...context,
        recordId,
        entry,
        reversal: { id: getServices().createId(), reversesId: entryId },
      }
    );
  }

  // A payment belongs in the currency in which something is owed, even after a move abroad.
  const totals = computeTotals(ledger.entries, account.currency);
  const pending = type === "received" ? totals.find((total) => total.balance > 0) : undefined;
  const currency = pending?.currency ?? account.currency;
  const method = type === "received" ? "cash" : null;
  const entry = {
    clientId,
    type,
    amount: 0,
    currency,
    date: today,
    note: "",
    method,
    dueDate: null,
    projectId,
  } as const;
  return { ...context, recordId, entry, reversal: null, balance: pending?.balance ?? 0 };
}

async function readRejectedEntry(
  connection: Connection,
  operationId: string,
): Promise<Pick<EntryDraft, "recordId" | "entry" | "reversal"> | null> {
  const operation = (await listOperations(connection)).find(({ id }) => id === operationId);
  if (operation?.entity !== "ledgerEntry" || !operation.payload?.entry) return null;
  const { entry, reversal } = operation.payload;
  // A correction of an entry that never reached the server becomes a plain entry.
  const hasOriginal = reversal && (await readRecord(connection, "ledgerEntry", reversal.reversesId));
  return { recordId: operation.recordId, entry, reversal: hasOriginal ? reversal : null };
}
