import { i18n } from "@/locales/i18n";
import { readRecord } from "@/sync/records";
import type { Connection, OutboxOp, SyncPayload } from "@/sync/types";
import { formatDate } from "@/utils/dateFormat";
import { formatMoney } from "@/utils/money";
import { joinParts } from "@/utils/text";

interface IssueSubject {
  action?: "deletion" | "correction";
  title?: string;
  detail?: string;
}

/** Describes the record that `operation` changes, as far as the cache still knows it. */
export async function readIssueSubject(connection: Connection, operation: OutboxOp): Promise<IssueSubject> {
  if (operation.op === "delete") return { action: "deletion" };
  switch (operation.entity) {
    case "client":
      return { title: operation.payload.name };
    case "ledgerEntry":
      return readEntrySubject(connection, operation.payload);
    case "quotation":
      return { title: (await readRecord(connection, "client", operation.payload.clientId))?.name };
    case "checklistItem":
      return { title: (await readRecord(connection, "checklistItem", operation.recordId))?.text };
  }
}

async function readEntrySubject(
  connection: Connection,
  { entry, reversal }: SyncPayload<"ledgerEntry">,
): Promise<IssueSubject> {
  const action = reversal ? (entry ? "correction" : "deletion") : undefined;
  const subject = entry ?? (reversal && (await readRecord(connection, "ledgerEntry", reversal.reversesId)));
  if (!subject) return { action };

  const client = await readRecord(connection, "client", subject.clientId);
  const typeLabel = i18n.t(`khata.${client?.kind ?? "client"}.${subject.type}`);
  return {
    action,
    title: `${typeLabel} ${formatMoney(subject.amount, subject.currency)}`,
    detail: joinParts(client?.name, formatDate(subject.date, "long"), subject.note),
  };
}
