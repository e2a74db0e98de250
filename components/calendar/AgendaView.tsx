import { type ReactElement, useMemo } from "react";

import { NoBookingsState } from "@/components/bookings/NoBookingsState";
import { CalendarEntryRow } from "@/components/calendar/CalendarEntryRow";
import { List } from "@/components/layout/List";
import { QueryView } from "@/components/states/QueryView";
import { ListSkeleton } from "@/components/states/Skeleton";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { useToday } from "@/hooks/useAccount";
import { useCalendarEntries } from "@/hooks/useBookings";
import { useDownloadProgress } from "@/sync/hooks";
import { syncNow } from "@/sync/session";
import { groupEntriesByDate } from "@/utils/calendar";
import { formatRelativeDate } from "@/utils/dateFormat";

/** Every entry from today on, by day. */
export function AgendaView({ onAdd }: { onAdd: () => void }): ReactElement {
  const today = useToday();
  const isDownloading = useDownloadProgress() !== null;
  const entries = useCalendarEntries(today);
  const rows = useMemo(
    () =>
      [...groupEntriesByDate(entries.data ?? [])]
        .filter(([date]) => date >= today)
        .flatMap(([date, dayEntries]) => dayEntries.map((entry) => ({ date, entry }))),
    [entries.data, today],
  );

  return (
    <QueryView query={entries} skeleton={<ListSkeleton layout="rows" />}>
      {() => (
        <List
          layout="rows"
          items={rows}
          getKey={({ date, entry }) => `${date} ${entry.booking.eventId}`}
          getSectionTitle={({ date }) => formatRelativeDate(date, today, "weekday")}
          renderItem={(row) => <CalendarEntryRow {...row} />}
          header={<SyncNotice />}
          empty={
            isDownloading ? (
              <ListSkeleton layout="rows" />
            ) : (
              <NoBookingsState filter="upcoming" onAdd={onAdd} />
            )
          }
          onRefresh={syncNow}
        />
      )}
    </QueryView>
  );
}
