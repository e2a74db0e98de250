import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ClashPill } from "@/components/calendar/ClashPill";
import { Row } from "@/components/Row";
import { sizes, spacing } from "@/constants/theme";
import { useOpenCalendarEntry } from "@/hooks/useOpenCalendarEntry";
import type { CalendarEntry } from "@/utils/calendar";
import { formatTime } from "@/utils/dateFormat";
import type { IsoDate } from "@/utils/dates";
import { formatEventTitle } from "@/utils/events";
import { joinParts } from "@/utils/text";

interface CalendarEntryRowProps {
  entry: CalendarEntry;
  /** The day that the row is listed under: the event's date, or the morning after. */
  date: IsoDate;
}

export function CalendarEntryRow({ entry, date }: CalendarEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const openEntry = useOpenCalendarEntry();
  const { title, event, isOwner, counterpart } = entry.booking;
  const crewCount = entry.crewBookings.length;
  const startText = event.startTime ? formatTime(event.startTime) : t("common.dates.allDay");

  const times = (
    <View style={styles.times}>
      <AppText variant="label">{date === event.date ? startText : t("calendar.overnight")}</AppText>
      {event.endTime && (
        <AppText variant="secondary" color="secondary">
          {formatTime(event.endTime)}
        </AppText>
      )}
    </View>
  );
  return (
    <Row
      leading={times}
      title={formatEventTitle(title, event.name)}
      subtitle={joinParts(
        crewCount > 0 && t("calendar.crewCount", { number: crewCount }),
        event.venue,
        !isOwner && counterpart?.name,
      )}
      trailing={entry.clashes.length > 0 && <ClashPill />}
      hasChevron={entry.clashes.length === 0}
      onPress={() => openEntry(entry)}
    />
  );
}

const styles = StyleSheet.create({ times: { minWidth: sizes.row + spacing.xs, maxWidth: "30%" } });
