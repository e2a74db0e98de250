import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useNow } from "@/hooks/useNow";
import { type BookingFilter, listBookings, listCalendarEntries } from "@/sync/bookingQueries";
import { useCacheQuery, useRecord } from "@/sync/hooks";
import { syncNow } from "@/sync/session";
import type { Booking, CalendarEntry } from "@/utils/calendar";
import type { IsoDate } from "@/utils/dates";

/** Without `lastDate`, every later entry is included. */
export function useCalendarEntries(firstDate: IsoDate, lastDate?: IsoDate): UseQueryResult<CalendarEntry[]> {
  return useCacheQuery({
    key: ["calendarEntries", firstDate, lastDate],
    tables: ["booking"],
    read: (connection) => listCalendarEntries(connection, firstDate, lastDate),
    keepsPreviousResult: true,
  });
}

export function useBookings(filter: BookingFilter): UseQueryResult<Booking[]> {
  const now = useNow();
  return useCacheQuery({
    key: ["bookings", filter, now],
    tables: ["booking"],
    read: (connection) => listBookings(connection, filter, new Date(now)),
    keepsPreviousResult: true,
  });
}

interface BookingQuery extends Pick<UseQueryResult<Booking | null>, "error" | "refetch"> {
  data: Booking | null | undefined;
}

/** A notification can open a booking before it is pulled, so a missing one waits for one sync. */
export function useBooking(id: string): BookingQuery {
  const { data, error, refetch } = useRecord("booking", id);
  const sync = useQuery({
    queryKey: ["bookingSync", id],
    queryFn: syncNow,
    enabled: data === null,
    gcTime: 0,
  });
  return { data: data === null && sync.isPending ? undefined : data, error, refetch };
}
