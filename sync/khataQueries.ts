import type { Schemas } from "@/api/types";
import { listRecords, readRecord } from "@/sync/records";
import type { Connection } from "@/sync/types";
import type { IsoDate } from "@/utils/dates";
import type { Client, ClientKind, LedgerEntry } from "@/utils/ledger";

type Currency = Schemas["Currency"];

export interface ClientSummary {
  id: string;
  name: string;
  phone: string | null;
  isArchived: boolean;
  /** The date of the latest entry, or null without entries. */
  lastDate: IsoDate | null;
  /** One for each currency that is not settled. */
  balances: { currency: Currency; amount: number }[];
}

export interface ClientLedger {
  client: Client;
  /** With reversals, in no particular order. */
  entries: LedgerEntry[];
}

export interface KindTotals {
  kind: ClientKind;
  currency: Currency;
  pending: number;
  advance: number;
}

export interface MonthlyAmount {
  /** `YYYY-MM`. */
  month: string;
  amount: number;
}

export async function listClientSummaries(
  connection: Connection,
  kind: ClientKind,
): Promise<ClientSummary[]> {
  // One JSON text crosses the native boundary faster than thousands of rows.
  const row = await connection.getFirstAsync<{ summaries: string }>(
    `SELECT json_group_array(json_object(
       'id', id, 'name', data -> 'name', 'phone', data -> 'phone', 'isArchived', data -> 'isArchived',
       'lastDate', (SELECT max(last_date) FROM client_totals WHERE client_id = client.id),
       'balances', json((
         SELECT json_group_array(json_object('currency', currency, 'amount', charged - received))
         FROM client_totals WHERE client_id = client.id AND charged <> received))
     )) AS summaries
     FROM client WHERE data ->> 'kind' = ?`,
    [kind],
  );
  return JSON.parse(row?.summaries ?? "[]");
}

export async function readClientLedger(
  connection: Connection,
  clientId: string,
): Promise<ClientLedger | null> {
  const client = await readRecord(connection, "client", clientId);
  return client && { client, entries: await listRecords(connection, "ledgerEntry", { where: { clientId } }) };
}

/** One client's advance never reduces what another owes. */
export function listKindTotals(connection: Connection): Promise<KindTotals[]> {
  return connection.getAllAsync<KindTotals>(
    `SELECT data ->> 'kind' AS kind, currency,
       sum(max(charged - received, 0)) AS pending, sum(max(received - charged, 0)) AS advance
     FROM client_totals JOIN client ON client.id = client_id
     WHERE charged <> received GROUP BY kind, currency`,
    [],
  );
}

/** Months without a payment are absent. A reversal has its entry's date, so the two cancel. */
export function listMonthlyPayments(
  connection: Connection,
  kind: ClientKind,
  currency: Currency,
  firstDate: IsoDate,
): Promise<MonthlyAmount[]> {
  return connection.getAllAsync<MonthlyAmount>(
    `SELECT substr(data ->> 'date', 1, 7) AS month,
       sum(iif(data ->> 'reversesId' IS NULL, 1, -1) * (data ->> 'amount')) AS amount
     FROM ledgerEntry
     WHERE data ->> 'type' = 'received' AND data ->> 'date' >= ? AND data ->> 'currency' = ?
       AND +(data ->> 'clientId') IN (SELECT id FROM client WHERE data ->> 'kind' = ?)
     GROUP BY month`,
    [firstDate, currency, kind],
  );
}
