import type { LocalChange, SyncRecord, WritableEntityDefinition } from "@/sync/types";

type LedgerEntry = SyncRecord<"ledgerEntry">;

/** SQL that adds the entry in the trigger row `row` to its client's totals, multiplied by `sign`. */
function buildTotalsUpdate(row: "NEW" | "OLD", sign: 1 | -1): string {
  const amount = `${sign} * iif(${row}.data ->> 'reversesId' IS NULL, 1, -1) * (${row}.data ->> 'amount')`;
  return `
    INSERT INTO client_totals (client_id, currency, charged, received, last_date)
    VALUES (
      ${row}.data ->> 'clientId',
      ${row}.data ->> 'currency',
      (${row}.data ->> 'type' = 'charge') * ${amount},
      (${row}.data ->> 'type' = 'received') * ${amount},
      ${row}.data ->> 'date'
    )
    ON CONFLICT (client_id, currency) DO UPDATE SET
      charged = charged + excluded.charged,
      received = received + excluded.received,
      last_date = max(last_date, excluded.last_date);`;
}

async function buildRecords(change: LocalChange<"ledgerEntry">): Promise<LedgerEntry[]> {
  const { recordId, payload, updatedAt: createdAt, readRecord } = change;
  const records: LedgerEntry[] = [];
  if (payload.reversal) {
    const { id, reversesId } = payload.reversal;
    const reversed = await readRecord(reversesId);
    if (reversed) records.push({ ...reversed, id, reversesId, dueDate: null, createdAt });
  }
  if (payload.entry) records.push({ ...payload.entry, id: recordId, reversesId: null, createdAt });
  return records;
}

export const ledgerEntry: WritableEntityDefinition<"ledgerEntry"> = {
  migrations: [
    // Triggers maintain client_totals, so the Khata list reads one row per client, not every entry.
    `CREATE INDEX ledgerEntry_client_idx ON ledgerEntry (data ->> 'clientId');
     CREATE INDEX ledgerEntry_date_idx ON ledgerEntry (data ->> 'type', data ->> 'date');
     CREATE INDEX ledgerEntry_project_idx ON ledgerEntry (data ->> 'projectId');
     CREATE TABLE client_totals (
       client_id TEXT NOT NULL,
       currency TEXT NOT NULL,
       charged INTEGER NOT NULL,
       received INTEGER NOT NULL,
       last_date TEXT NOT NULL,
       PRIMARY KEY (client_id, currency)
     ) WITHOUT ROWID;
     CREATE TRIGGER ledgerEntry_insert AFTER INSERT ON ledgerEntry
       BEGIN ${buildTotalsUpdate("NEW", 1)} END;
     CREATE TRIGGER ledgerEntry_update AFTER UPDATE ON ledgerEntry
       BEGIN ${buildTotalsUpdate("OLD", -1)} ${buildTotalsUpdate("NEW", 1)} END;
     CREATE TRIGGER ledgerEntry_delete AFTER DELETE ON ledgerEntry
       BEGIN ${buildTotalsUpdate("OLD", -1)} END`,
  ],
  buildRecords,
  listDependencies: ({ entry, reversal }) =>
    [entry?.clientId, reversal?.reversesId].filter((id) => id !== undefined),
  // A refused entry must not count towards a balance.
  onRejection: "rollBack",
};
