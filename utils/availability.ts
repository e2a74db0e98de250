import {
  addDays,
  countDaysBetween,
  getMonthEnd,
  getMonthStart,
  getWeekdayIndex,
  type IsoDate,
} from "@/utils/dates";

/** The server refuses marks and Free Crew searches further ahead. */
const MAX_DAYS_AHEAD = 730;
const WEEKEND_INDEXES = [6, 0];

export interface Availability {
  availableDates: IsoDate[];
  busyDates: IsoDate[];
  bookedDates: IsoDate[];
}

export type DayState = "available" | "busy" | "unmarked" | "booked";

export interface DayMarks {
  dates: IsoDate[];
  state: Exclude<DayState, "booked">;
}

export function getDayState(availability: Availability, date: IsoDate): DayState {
  if (availability.bookedDates.includes(date)) return "booked";
  if (availability.availableDates.includes(date)) return "available";
  return availability.busyDates.includes(date) ? "busy" : "unmarked";
}

export function applyMarks(availability: Availability, { dates, state }: DayMarks): Availability {
  const updateDates = (stored: IsoDate[], listState: DayState): IsoDate[] => [
    ...stored.filter((date) => !dates.includes(date)),
    ...(state === listState ? dates : []),
  ];
  return {
    ...availability,
    availableDates: updateDates(availability.availableDates, "available"),
    busyDates: updateDates(availability.busyDates, "busy"),
  };
}

export function getLastMarkableDate(today: IsoDate): IsoDate {
  return addDays(today, MAX_DAYS_AHEAD);
}

/** Returns the days of `month` that are neither past nor too far ahead. */
export function listMarkableDates(month: IsoDate, today: IsoDate): IsoDate[] {
  const monthStart = getMonthStart(month);
  const dayCount = countDaysBetween(monthStart, getMonthEnd(month)) + 1;
  const lastDate = getLastMarkableDate(today);
  return Array.from({ length: dayCount }, (_, index) => addDays(monthStart, index)).filter(
    (date) => date >= today && date <= lastDate,
  );
}

export function isWeekend(date: IsoDate): boolean {
  return WEEKEND_INDEXES.includes(getWeekdayIndex(date));
}
