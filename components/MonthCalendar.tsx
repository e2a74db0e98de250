import { createContext, type ReactElement, useContext } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Inline } from "@/components/layout/Stack";
import { Touchable } from "@/components/Touchable";
import { type ColorName, getTint, radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { formatDate, getShortWeekdayName } from "@/utils/dateFormat";
import { addMonths, getMonthStart, type IsoDate } from "@/utils/dates";
import { joinParts } from "@/utils/text";

export interface DayAppearance {
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Fills the day with this colour's tint. */
  tint?: ColorName;
  isStruckThrough?: boolean;
  hasDot?: boolean;
  hasAlert?: boolean;
  /** Says the marks in words for screen readers. */
  description?: string;
}

interface MonthCalendarProps {
  /** Any date in the month that is shown. */
  month: IsoDate;
  onMonthChange: (monthStart: IsoDate) => void;
  today: IsoDate;
  getDayAppearance: (date: IsoDate) => DayAppearance;
  onDayPress: (date: IsoDate) => void;
  /** Adds buttons that move a year, for dates long past. */
  hasYearButtons?: boolean;
}

const WEEKDAY_INDEXES = [1, 2, 3, 4, 5, 6, 0];
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 1 };

// The library memoises its days, so they read their appearance from a context instead of from props.
const CalendarContext = createContext<MonthCalendarProps | null>(null);

function Day({ date }: { date?: DateData }): ReactElement | null {
  const { colors } = useTheme();
  const calendar = useContext(CalendarContext);
  if (!calendar || !date) return null;
  const day = calendar.getDayAppearance(date.dateString);
  const isToday = date.dateString === calendar.today;
  return (
    <Touchable
      aria-label={joinParts(formatDate(date.dateString, "long"), day.description)}
      disabled={day.isDisabled}
      onPress={() => calendar.onDayPress(date.dateString)}
      style={[
        styles.day,
        isToday && { borderColor: colors.controlBorder, borderWidth: sizes.border },
        day.tint && { backgroundColor: getTint(colors[day.tint]) },
        day.isSelected && { backgroundColor: colors.text },
      ]}
    >
      <AppText
        variant={day.isSelected || day.tint || isToday ? "label" : "body"}
        color={day.isSelected ? "screen" : day.tint}
        maxFontSizeMultiplier={1.4}
        style={day.isStruckThrough && styles.struckThrough}
      >
        {date.day}
      </AppText>
      {day.hasDot && (
        <View style={[styles.dot, { backgroundColor: day.isSelected ? colors.screen : colors.rowIcon }]} />
      )}
      {day.hasAlert && (
        <View style={[styles.alert, { backgroundColor: colors.card }]}>
          <Icon name="alert-circle" color="error" size={spacing.lg} />
        </View>
      )}
    </Touchable>
  );
}

function WeekdayHeader(): ReactElement {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_INDEXES.map((index) => (
        <View key={index} style={styles.weekday}>
          <AppText
            variant="secondary"
            color="secondary"
            maxFontSizeMultiplier={1.2}
            style={styles.weekdayName}
          >
            {getShortWeekdayName(index)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const monthStart = getMonthStart(props.month);
  const moveMonths = (monthCount: number): void => props.onMonthChange(addMonths(monthStart, monthCount));
  return (
    <Card style={styles.card}>
      <Inline gap="none" style={styles.header}>
        <AppText role="heading" aria-live="polite" variant="heading" style={styles.title}>
          {formatDate(monthStart, "month")}
        </AppText>
        {props.hasYearButtons && (
          <IconButton
            icon="play-back-outline"
            label={t("common.dates.previousYear")}
            onPress={() => moveMonths(-12)}
          />
        )}
        <IconButton
          icon="chevron-back"
          label={t("common.dates.previousMonth")}
          onPress={() => moveMonths(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t("common.dates.nextMonth")}
          onPress={() => moveMonths(1)}
        />
        {props.hasYearButtons && (
          <IconButton
            icon="play-forward-outline"
            label={t("common.dates.nextYear")}
            onPress={() => moveMonths(12)}
          />
        )}
      </Inline>
      <CalendarContext value={props}>
        <Calendar
          key={monthStart}
          initialDate={monthStart}
          firstDay={1}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={Day}
          theme={CALENDAR_THEME}
        />
      </CalendarContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, paddingBottom: spacing.md, gap: 0 },
  header: { paddingStart: spacing.md, paddingVertical: spacing.xs },
  title: { flex: 1 },
  weekdays: { flexDirection: "row", paddingBottom: spacing.sm },
  weekday: { flex: 1, alignItems: "center" },
  // Urdu has no short weekday names, and its longest is wider than a day on a narrow phone.
  weekdayName: { marginHorizontal: -spacing.sm },
  day: {
    width: "94%",
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.input,
  },
  struckThrough: { textDecorationLine: "line-through" },
  dot: {
    position: "absolute",
    bottom: spacing.xs,
    width: spacing.xs + 1,
    height: spacing.xs + 1,
    borderRadius: radii.full,
  },
  alert: { position: "absolute", top: -spacing.xs, end: -spacing.xs, borderRadius: radii.full },
});
