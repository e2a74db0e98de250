import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAvailability, useMarkDays } from "@/api/availability";
import { AppText } from "@/components/AppText";
import { Body } from "@/components/layout/Body";
import { Screen } from "@/components/layout/Screen";
import { Inline } from "@/components/layout/Stack";
import { type DayAppearance, MonthCalendar } from "@/components/MonthCalendar";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { QueryView } from "@/components/states/QueryView";
import { StatusPill } from "@/components/StatusPill";
import { useToday } from "@/hooks/useAccount";
import { getServices } from "@/services/registry";
import { showToast } from "@/stores/toast";
import {
  type Availability,
  type DayMarks,
  type DayState,
  getDayState,
  isWeekend,
  listMarkableDates,
} from "@/utils/availability";
import { formatDate } from "@/utils/dateFormat";
import type { IsoDate } from "@/utils/dates";

const DAY_APPEARANCES: Record<DayState, DayAppearance> = {
  available: { tint: "success" },
  busy: { tint: "error", isStruckThrough: true },
  booked: { tint: "info", hasDot: true },
  unmarked: {},
};

const LEGEND = [
  { state: "available", tone: "success", icon: "checkmark" },
  { state: "busy", tone: "error", icon: "remove" },
  { state: "booked", tone: "info", icon: "ellipse" },
] as const;

const BULK_ACTIONS = [
  { name: "allAvailable", icon: "checkmark-done", state: "available", isWeekendOnly: false },
  { name: "weekendsAvailable", icon: "sunny", state: "available", isWeekendOnly: true },
  { name: "allBusy", icon: "remove-circle", state: "busy", isWeekendOnly: false },
  { name: "clear", icon: "refresh", state: "unmarked", isWeekendOnly: false },
] as const;

function AvailabilityEditor({ availability }: { availability: Availability }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [month, setMonth] = useState(today);
  const markDays = useMarkDays();
  const markableDates = listMarkableDates(month, today);
  const getState = (date: IsoDate): DayState => getDayState(availability, date);
  const filterByState = (dates: IsoDate[], state: DayState): IsoDate[] =>
    dates.filter((date) => getState(date) === state);

  function saveMarks(marks: DayMarks): void {
    if (marks.dates.length > 0) markDays.mutate(marks);
  }

  function toggleDay(date: IsoDate): void {
    if (getState(date) === "booked") return navigation.navigate("Calendar", { date });
    getServices().system.playHaptic("tick");
    saveMarks({ dates: [date], state: getState(date) === "available" ? "busy" : "available" });
  }

  function markMonth({ state, isWeekendOnly }: (typeof BULK_ACTIONS)[number]): void {
    const dates = markableDates.filter(
      (date) => getState(date) !== "booked" && (!isWeekendOnly || isWeekend(date)),
    );
    if (dates.length === 0) return showToast(t("hire.availability.noDaysLeft"));
    const undoMarks = (): void =>
      (["available", "busy", "unmarked"] as const).forEach((previousState) =>
        saveMarks({ dates: filterByState(dates, previousState), state: previousState }),
      );
    const onSuccess = (): void =>
      showToast(t("hire.availability.changedDays", { count: dates.length }), {
        action: { label: t("common.undo"), onPress: undoMarks },
      });
    markDays.mutate({ dates, state }, { onSuccess });
  }

  return (
    <Body>
      <AppText color="secondary">{t("hire.availability.help")}</AppText>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        today={today}
        onDayPress={toggleDay}
        getDayAppearance={(date) =>
          markableDates.includes(date)
            ? {
                ...DAY_APPEARANCES[getState(date)],
                description: t(`hire.availability.states.${getState(date)}`),
              }
            : { isDisabled: true }
        }
      />
      <Inline isWrapping>
        {LEGEND.map(({ state, tone, icon }) => (
          <StatusPill
            key={state}
            tone={tone}
            icon={icon}
            label={`${t(`hire.availability.states.${state}`)} ${filterByState(markableDates, state).length}`}
          />
        ))}
      </Inline>
      {markableDates.length > 0 && (
        <Section title={formatDate(month, "month")}>
          <RowGroup>
            {BULK_ACTIONS.map((action) => (
              <Row
                key={action.name}
                icon={action.icon}
                title={t(`hire.availability.bulk.${action.name}`)}
                hasChevron={false}
                onPress={() => markMonth(action)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Body>
  );
}

export default function AvailabilityScreen(): ReactElement {
  const { t } = useTranslation();
  const availability = useAvailability();
  return (
    <Screen title={t("hire.availability.title")}>
      <QueryView query={availability}>{(data) => <AvailabilityEditor availability={data} />}</QueryView>
    </Screen>
  );
}
