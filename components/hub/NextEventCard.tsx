import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Skeleton, SkeletonBlock } from "@/components/states/Skeleton";
import { SummaryCard } from "@/components/SummaryCard";
import { sizes } from "@/constants/theme";
import { useToday } from "@/hooks/useAccount";
import type { CalendarSummary } from "@/hooks/useCalendarSummary";
import { useNow } from "@/hooks/useNow";
import { useOpenCalendarEntry } from "@/hooks/useOpenCalendarEntry";
import { formatRelativeDate, formatTime } from "@/utils/dateFormat";
import { formatEventTitle } from "@/utils/events";
import { joinParts } from "@/utils/text";

export function NextEventCard({
  summary: { isLoading, nextEntry },
}: {
  summary: CalendarSummary;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openEntry = useOpenCalendarEntry();
  const today = useToday();
  const now = useNow();

  if (isLoading) {
    return (
      <Skeleton>
        <SkeletonBlock width="100%" height={sizes.row * 2} />
      </Skeleton>
    );
  }
  if (!nextEntry) {
    return (
      <SummaryCard
        status={t("hub.noEvent.status")}
        title={t("hub.noEvent.title")}
        detail={t("hub.noEvent.detail")}
        onPress={() => navigation.navigate("BookingForm")}
      />
    );
  }

  const { title, event, startsAt } = nextEntry.booking;
  const crewCount = nextEntry.crewBookings.length;
  const when = joinParts(
    formatRelativeDate(event.date, today),
    event.startTime && formatTime(event.startTime),
  );
  return (
    <SummaryCard
      status={Date.parse(startsAt) <= now ? t("hub.now") : t("hub.next", { when })}
      title={formatEventTitle(title, event.name)}
      detail={joinParts(event.venue, crewCount > 0 && t("hub.crewConfirmed", { count: crewCount }))}
      onPress={() => openEntry(nextEntry)}
    />
  );
}
