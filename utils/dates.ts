import moment from "moment";

/** A calendar date, `YYYY-MM-DD`. */
export type IsoDate = string;
/** A time of day, `HH:mm`. Seconds, which the server may add, are ignored. */
export type ClockTime = string;
/** A point in time: an RFC 3339 string, a Date, or milliseconds since the epoch. */
export type Instant = string | Date | number;

const DATE_FORMAT = "YYYY-MM-DD";

// Constructing a formatter is slow on Hermes.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the wall clock of `timeZone` at `instant`, as a UTC moment with the same fields. */
function getWallClock(instant: Instant, timeZone: string): moment.Moment {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
  formattersByTimeZone.set(timeZone, formatter);
  return moment.utc(formatter.format(new Date(instant)), "MM/DD/YYYY HH:mm");
}

export function getLocalDate(instant: Instant, timeZone: string): IsoDate {
  return getWallClock(instant, timeZone).format(DATE_FORMAT);
}

export function getLocalTime(instant: Instant, timeZone: string): ClockTime {
  return getWallClock(instant, timeZone).format("HH:mm");
}

export function getToday(timeZone: string): IsoDate {
  return getLocalDate(Date.now(), timeZone);
}

/** Returns the instant at which the wall clock of `timeZone` shows `date` and `time`. */
export function toInstant(date: IsoDate, time: ClockTime, timeZone: string): Date {
  const wallClockMs = moment.utc(`${date}T${time.slice(0, 5)}`).valueOf();
  const correctEstimate = (estimateMs: number): number =>
    estimateMs + wallClockMs - getWallClock(estimateMs, timeZone).valueOf();
  // The second pass corrects an estimate on the other side of a daylight-saving change.
  return new Date(correctEstimate(correctEstimate(wallClockMs)));
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return moment.utc(date).add(dayCount, "days").format(DATE_FORMAT);
}

export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return moment.utc(date).add(monthCount, "months").format(DATE_FORMAT);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return moment.utc(to).diff(moment.utc(from), "days");
}

export function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEnd(date: IsoDate): IsoDate {
  return moment.utc(date).endOf("month").format(DATE_FORMAT);
}

/** 0 is Sunday. */
export function getWeekdayIndex(date: IsoDate): number {
  return moment.utc(date).day();
}
