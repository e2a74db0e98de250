import type { Schemas } from "@/api/types";
import { listKindTotals, listMonthlyPayments, type MonthlyAmount } from "@/sync/khataQueries";
import type { Connection } from "@/sync/types";
import { getLocalDate, type IsoDate } from "@/utils/dates";

type Currency = Schemas["Currency"];

export interface CurrencyReport {
  currency: Currency;
  received: MonthlyAmount[];
  /** What clients owe today, whatever the period. */
  pending: number;
}

export interface Report {
  /** The account's currency first, then others with a payment or a pending amount. */
  currencies: CurrencyReport[];
  bookingCounts: MonthlyAmount[];
  acceptedQuotationCounts: MonthlyAmount[];
}

export async function readReport(
  connection: Connection,
  firstDate: IsoDate,
  account: { currency: Currency; timeZone: string },
): Promise<Report> {
  return {
    currencies: await listCurrencyReports(connection, firstDate, account.currency),
    bookingCounts: await countBookings(connection, firstDate),
    acceptedQuotationCounts: await countAcceptedQuotations(connection, account.timeZone),
  };
}

/** Sums the amounts of `months`, each given by its first day. */
export function sumMonths(amounts: MonthlyAmount[], months: IsoDate[]): number {
  return amounts
    .filter(({ month }) => months.includes(`${month}-01`))
    .reduce((sum, { amount }) => sum + amount, 0);
}

async function listCurrencyReports(
  connection: Connection,
  firstDate: IsoDate,
  accountCurrency: Currency,
): Promise<CurrencyReport[]> {
  const totals = await listKindTotals(connection);
  const others = await connection.getAllAsync<{ currency: Currency }>(
    "SELECT DISTINCT currency FROM client_totals WHERE currency <> ? ORDER BY currency",
    [accountCurrency],
  );
  const reports: CurrencyReport[] = [];
  for (const { currency } of [{ currency: accountCurrency }, ...others]) {
    const received = await listMonthlyPayments(connection, "client", currency, firstDate);
    const pending =
      totals.find((total) => total.kind === "client" && total.currency === currency)?.pending ?? 0;
    if (currency === accountCurrency || received.length > 0 || pending > 0)
      reports.push({ currency, received, pending });
  }
  return reports;
}

/** An event counts once, however many crew are booked for it. */
function countBookings(connection: Connection, firstDate: IsoDate): Promise<MonthlyAmount[]> {
  return connection.getAllAsync<MonthlyAmount>(
    `SELECT substr(data ->> '$.event.date', 1, 7) AS month, count(DISTINCT data ->> 'eventId') AS amount
     FROM booking WHERE data ->> '$.event.date' >= ? AND data ->> 'status' <> 'cancelled' GROUP BY month`,
    [firstDate],
  );
}

/** One item per quotation, because SQLite cannot convert to the account's time zone. */
async function countAcceptedQuotations(connection: Connection, timeZone: string): Promise<MonthlyAmount[]> {
  const rows = await connection.getAllAsync<{ answeredAt: string }>(
    `SELECT data ->> 'answeredAt' AS answeredAt FROM quotation
     WHERE data ->> 'status' = 'accepted' AND answeredAt IS NOT NULL`,
    [],
  );
  return rows.map(({ answeredAt }) => ({ month: getLocalDate(answeredAt, timeZone).slice(0, 7), amount: 1 }));
}
