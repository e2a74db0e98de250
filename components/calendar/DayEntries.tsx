import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { CalendarEntryRow } from "@/components/calendar/CalendarEntryRow";
import { Inline } from "@/components/layout/Stack";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { useToday } from "@/hooks/useAccount";
import { buildEventPrefill } from "@/utils/bookings";
import { type CalendarEntry, getOverlapTimes } from "@/utils/calendar";
import { formatDate, formatTime } from "@/utils/dateFormat";
import type { IsoDate } from "@/utils/dates";

export function DayEntries({ date, entries }: { date: IsoDate; entries: CalendarEntry[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPast = date < useToday();
  const clashingEntry = entries.findLast((entry) => entry.clashes.length > 0);

  function describeOverlap({ booking, clashes: [other = booking] }: CalendarEntry): string {
    const { startTime, endTime } = getOverlapTimes(booking, other);
    if (!startTime || !endTime) return t("calendar.overlapAllDay");
    return t("calendar.overlap", { start: formatTime(startTime), end: formatTime(endTime) });
  }

  return (
    <Section title={formatDate(date, "weekday")}>
      <RowGroup>
        {entries.map((entry) => (
          <CalendarEntryRow key={entry.booking.eventId} entry={entry} date={date} />
        ))}
        {entries.length === 0 && (
          <Row
            icon="add"
            title={t("calendar.emptyDay")}
            subtitle={t("calendar.addOnThisDay")}
            onPress={() => navigation.navigate("BookingForm", { date })}
          />
        )}
      </RowGroup>
      <Inline isWrapping gap="none">
        {clashingEntry && (
          <AppText variant="secondary" color="secondary">
            {describeOverlap(clashingEntry)}
          </AppText>
        )}
        {!isPast && entries.length > 0 && (
          <Button
            variant="link"
            label={t("calendar.findFreeCrew")}
            onPress={() =>
              navigation.navigate("FreeCrew", {
                event: clashingEntry ? buildEventPrefill(clashingEntry.booking) : { date },
              })
            }
          />
        )}
      </Inline>
    </Section>
  );
}
