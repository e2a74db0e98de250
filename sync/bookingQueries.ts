import { selectRecords } from "@/sync/records";
import type { Connection } from "@/sync/types";
import { type Booking, buildCalendarEntries, type CalendarEntry } from "@/utils/calendar";
import { addDays, type IsoDate } from "@/utils/dates";

/** An event lasts at most a day, and time zones differ by less than another. */
const OVERLAP_MARGIN_DAYS = 2;
const LAST_SUPPORTED_DATE = "2100-12-31";

/** Returns the entries from `firstDate` to `lastDate`, and their neighbours that can overlap them. */
export async function listCalendarEntries(
  connection: Connection,
  firstDate: IsoDate,
  lastDate: IsoDate = LAST_SUPPORTED_DATE,
): Promise<CalendarEntry[]> {
  const bookings = await selectRecords<"booking">(
    connection,
    `SELECT data FROM booking WHERE data ->> '$.event.date' BETWEEN ? AND ?`,
    [addDays(firstDate, -OVERLAP_MARGIN_DAYS), addDays(lastDate, OVERLAP_MARGIN_DAYS)],
  );
  return buildCalendarEntries(bookings);
}

const CLAUSES_BY_FILTER = {
  upcoming: `data ->> 'status' <> 'cancelled' AND is_ended = 0 ORDER BY data ->> 'startsAt', id`,
  past: `data ->> 'status' <> 'cancelled' AND is_ended = 1 ORDER BY data ->> 'startsAt' DESC, id`,
  cancelled: `data ->> 'status' = 'cancelled' ORDER BY data ->> 'startsAt' DESC, id`,
};

export type BookingFilter = keyof typeof CLAUSES_BY_FILTER;

export function listBookings(connection: Connection, filter: BookingFilter, now: Date): Promise<Booking[]> {
  return selectRecords<"booking">(
    connection,
    `SELECT data FROM (SELECT *, unixepoch(data ->> 'endsAt') <= unixepoch(?) AS is_ended FROM booking)
     WHERE ${CLAUSES_BY_FILTER[filter]}`,
    [now.toISOString()],
  );
}
