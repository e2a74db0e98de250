import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { DayEntries } from "@/components/calendar/DayEntries";
import { Body } from "@/components/layout/Body";
import { type DayAppearance, MonthCalendar } from "@/components/MonthCalendar";
import { QueryView } from "@/components/states/QueryView";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { useToday } from "@/hooks/useAccount";
import { useCalendarEntries } from "@/hooks/useBookings";
import { useDownloadProgress } from "@/sync/hooks";
import { syncNow } from "@/sync/session";
import { groupEntriesByDate } from "@/utils/calendar";
import { getMonthEnd, getMonthStart, type IsoDate } from "@/utils/dates";
import { joinParts } from "@/utils/text";

interface MonthViewProps {
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

export function MonthView({ selectedDate, onSelectDate }: MonthViewProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isDownloading = useDownloadProgress() !== null;
  const entries = useCalendarEntries(getMonthStart(selectedDate), getMonthEnd(selectedDate));
  const entriesByDate = useMemo(() => groupEntriesByDate(entries.data ?? []), [entries.data]);

  function getDayAppearance(date: IsoDate): DayAppearance {
    const dayEntries = entriesByDate.get(date) ?? [];
    const hasClash = dayEntries.some((entry) => entry.clashes.length > 0);
    return {
      isSelected: date === selectedDate,
      hasDot: dayEntries.length > 0,
      hasAlert: hasClash,
      description: joinParts(
        dayEntries.length > 0 && t("calendar.bookingCount", { count: dayEntries.length }),
        hasClash && t("bookings.clash.label"),
      ),
    };
  }

  return (
    <QueryView query={entries}>
      {() => (
        <Body onRefresh={syncNow}>
          <SyncNotice />
          <MonthCalendar
            month={selectedDate}
            today={today}
            onMonthChange={(monthStart) =>
              onSelectDate(monthStart === getMonthStart(today) ? today : monthStart)
            }
            getDayAppearance={getDayAppearance}
            onDayPress={onSelectDate}
          />
          {!isDownloading && (
            <DayEntries date={selectedDate} entries={entriesByDate.get(selectedDate) ?? []} />
          )}
        </Body>
      )}
    </QueryView>
  );
}
