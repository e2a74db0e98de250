import type { Language } from "@/constants/languages";
import { getTranslator, i18n } from "@/locales/i18n";
import {
  type ClockTime,
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  getWeekdayIndex,
  type Instant,
  type IsoDate,
} from "@/utils/dates";

// Names come from the app's locales: moment's Hindi and Urdu locales change digits and the global locale.
function getName(
  list: "months" | "shortMonths" | "weekdays" | "shortWeekdays",
  index: number,
  language?: Language,
): string {
  return getTranslator(language)(`common.dates.${list}`).split(",")[index] ?? "";
}

/** `index` 0 is Sunday. */
export function getShortWeekdayName(index: number): string {
  return getName("shortWeekdays", index);
}

/**
 * | style | example |
 * |---|---|
 * | short | 10 Mar |
 * | medium | 10 March |
 * | long | 10 March 2027 |
 * | weekday | Wednesday, 10 March |
 * | month | March 2027 |
 * | shortMonth | Mar |
 */
export type DateStyle = "short" | "medium" | "long" | "weekday" | "month" | "shortMonth";

export function formatDate(date: IsoDate, style: DateStyle = "medium", language?: Language): string {
  const [year = 0, month = 1, day = 1] = date.split("-").map(Number);
  return getTranslator(language)(`common.dates.formats.${style}`, {
    year,
    day,
    month: getName("months", month - 1, language),
    shortMonth: getName("shortMonths", month - 1, language),
    weekday: getName("weekdays", getWeekdayIndex(date), language),
  });
}

/** "Today", "Tomorrow" or "Yesterday", or else the date, with its year when that differs from today's. */
export function formatRelativeDate(date: IsoDate, today: IsoDate, style: DateStyle = "medium"): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return i18n.t("common.dates.today");
  if (dayOffset === 1) return i18n.t("common.dates.tomorrow");
  if (dayOffset === -1) return i18n.t("common.dates.yesterday");
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : "long");
}

function getDayPeriod(hour: number): "earlyNight" | "morning" | "afternoon" | "evening" | "night" {
  if (hour < 4) return "earlyNight";
  if (hour < 12) return "morning";
  if (hour < 16) return "afternoon";
  return hour < 20 ? "evening" : "night";
}

/** "8 pm" or "8:30 pm". Urdu and Hindi name the part of the day instead. */
export function formatTime(time: ClockTime, language?: Language): string {
  const hour = Number(time.slice(0, 2));
  const minutes = time.slice(3, 5);
  const clock = `${hour % 12 || 12}${minutes === "00" ? "" : `:${minutes}`}`;
  return getTranslator(language)(`common.dates.times.${getDayPeriod(hour)}`, { clock });
}

/** "8 pm – 2 am", or "All day" without a start. */
export function formatTimeRange(
  start?: ClockTime | null,
  end?: ClockTime | null,
  language?: Language,
): string {
  if (!start) return getTranslator(language)("common.dates.allDay");
  return end ? `${formatTime(start, language)} – ${formatTime(end, language)}` : formatTime(start, language);
}

/** "10 March 2027, 8 pm" in `timeZone`. */
export function formatDateTime(
  instant: Instant,
  timeZone: string,
  style: DateStyle = "long",
  language?: Language,
): string {
  return getTranslator(language)("common.dates.formats.dateTime", {
    date: formatDate(getLocalDate(instant, timeZone), style, language),
    time: formatTime(getLocalTime(instant, timeZone), language),
  });
}

/** "2 h ago", or the date in `timeZone` after a week. */
export function formatTimeAgo(instant: Instant, timeZone: string, now: number = Date.now()): string {
  const minuteCount = Math.floor((now - new Date(instant).getTime()) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return i18n.t("common.dates.justNow");
  if (hourCount < 1) return i18n.t("common.dates.minutesAgo", { count: minuteCount });
  if (hourCount < 24) return i18n.t("common.dates.hoursAgo", { count: hourCount });
  if (hourCount < 24 * 7) return i18n.t("common.dates.daysAgo", { count: Math.floor(hourCount / 24) });
  return formatRelativeDate(getLocalDate(instant, timeZone), getLocalDate(now, timeZone), "short");
}
