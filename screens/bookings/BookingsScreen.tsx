import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { EventRow } from "@/components/bookings/EventRow";
import { NoBookingsState } from "@/components/bookings/NoBookingsState";
import { ClashPill } from "@/components/calendar/ClashPill";
import { List } from "@/components/layout/List";
import { Screen } from "@/components/layout/Screen";
import { Toolbar } from "@/components/layout/Toolbar";
import { Segments } from "@/components/Segments";
import { QueryView } from "@/components/states/QueryView";
import { ListSkeleton } from "@/components/states/Skeleton";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { useBookings } from "@/hooks/useBookings";
import type { ScreenProps } from "@/navigation/types";
import type { BookingFilter } from "@/sync/bookingQueries";
import { useDownloadProgress } from "@/sync/hooks";
import { syncNow } from "@/sync/session";
import { getCounterpartName } from "@/utils/bookings";
import { type Booking, buildCalendarEntries, type CalendarEntry } from "@/utils/calendar";
import { formatDate, formatTimeRange } from "@/utils/dateFormat";
import { formatEventTitle } from "@/utils/events";
import { joinParts } from "@/utils/text";

const FILTERS: BookingFilter[] = ["upcoming", "past", "cancelled"];

/** Upcoming bookings take one row per event. The others keep their own rows, for their reviews and reasons. */
function buildRows(bookings: Booking[], filter: BookingFilter): CalendarEntry[] {
  if (filter === "upcoming") return buildCalendarEntries(bookings);
  return bookings.map((booking) => ({ booking, crewBookings: [], clashes: [] }));
}

export default function BookingsScreen({ navigation }: ScreenProps<"Bookings">): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<BookingFilter>("upcoming");
  const isDownloading = useDownloadProgress() !== null;
  const bookings = useBookings(filter);
  const addBooking = (): void => navigation.navigate("BookingForm");

  const renderRow = ({ booking, crewBookings, clashes }: CalendarEntry): ReactElement => (
    <EventRow
      event={booking.event}
      title={formatEventTitle(booking.title, booking.event.name)}
      subtitle={joinParts(
        formatTimeRange(booking.event.startTime, booking.event.endTime),
        crewBookings.length > 1
          ? t("calendar.crewCount", { number: crewBookings.length })
          : getCounterpartName(booking) || booking.event.venue,
      )}
      trailing={clashes.length > 0 && <ClashPill />}
      hasChevron={clashes.length === 0}
      onPress={() => navigation.navigate("Booking", { bookingId: booking.id })}
    />
  );
  return (
    <Screen
      title={t("bookings.title")}
      action={{ icon: "add", label: t("bookings.add"), onPress: addBooking }}
    >
      <Toolbar>
        <Segments
          options={FILTERS.map((value) => ({ value, label: t(`bookings.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </Toolbar>
      <QueryView query={bookings} skeleton={<ListSkeleton layout="rows" />}>
        {(items) => (
          <List
            key={filter}
            layout="rows"
            items={buildRows(items, filter)}
            getKey={({ booking }) => booking.id}
            getSectionTitle={({ booking }) => formatDate(booking.event.date, "month")}
            renderItem={renderRow}
            header={<SyncNotice />}
            empty={
              isDownloading ? (
                <ListSkeleton layout="rows" />
              ) : (
                <NoBookingsState filter={filter} onAdd={addBooking} />
              )
            }
            onRefresh={syncNow}
          />
        )}
      </QueryView>
    </Screen>
  );
}
