import type { components } from "@/api/schema";
import { addDays, type ClockTime, type IsoDate } from "@/utils/dates";
import { endsOnNextDay } from "@/utils/events";

export type Booking = components["schemas"]["BookingRecord"];

const MIDNIGHT = "00:00";

/** The bookings of one event, as one line of a calendar. */
export interface CalendarEntry {
  /** Stands for the entry: the owner's own booking, if the event has one. */
  booking: Booking;
  /** The bookings of the crew whom the user hired for the event. */
  crewBookings: Booking[];
  /** One booking of each other entry that overlaps this one. */
  clashes: Booking[];
}

export function hasEnded(booking: Booking, now: number): boolean {
  return Date.parse(booking.endsAt) <= now;
}

function compareByStart(first: Booking, second: Booking): number {
  return Date.parse(first.startsAt) - Date.parse(second.startsAt) || first.id.localeCompare(second.id);
}

/** `entries` is ordered by start, so an entry overlaps exactly the following ones that start before its end. */
function markClashes(entries: CalendarEntry[]): void {
  entries.forEach((entry, index) => {
    for (let laterIndex = index + 1; laterIndex < entries.length; laterIndex++) {
      const later = entries[laterIndex];
      if (!later || hasEnded(entry.booking, Date.parse(later.booking.startsAt))) break;
      entry.clashes.push(later.booking);
      later.clashes.push(entry.booking);
    }
  });
}

/** Groups the bookings that are not cancelled by event, earliest first. */
export function buildCalendarEntries(bookings: Booking[]): CalendarEntry[] {
  const entriesByEventId = new Map<string, CalendarEntry>();
  for (const booking of bookings.filter(({ status }) => status !== "cancelled").sort(compareByStart)) {
    const entry = entriesByEventId.get(booking.eventId) ?? { booking, crewBookings: [], clashes: [] };
    if (booking.source === "manual") entry.booking = booking;
    if (booking.isOwner && booking.counterpart) entry.crewBookings.push(booking);
    entriesByEventId.set(booking.eventId, entry);
  }
  const entries = [...entriesByEventId.values()].sort((first, second) =>
    compareByStart(first.booking, second.booking),
  );
  markClashes(entries);
  return entries;
}

/** An event that runs past midnight is on both of its days. The map's keys are in date order. */
export function groupEntriesByDate(entries: CalendarEntry[]): Map<IsoDate, CalendarEntry[]> {
  const entriesByDate = new Map<IsoDate, CalendarEntry[]>();
  for (const entry of entries) {
    const { event } = entry.booking;
    const isOvernight = endsOnNextDay(event) && event.endTime !== MIDNIGHT;
    for (const date of isOvernight ? [event.date, addDays(event.date, 1)] : [event.date]) {
      entriesByDate.set(date, [...(entriesByDate.get(date) ?? []), entry]);
    }
  }
  return new Map([...entriesByDate].sort(([first], [second]) => first.localeCompare(second)));
}

/** Returns the times that two clashing bookings share. Both are null when they share a whole day. */
export function getOverlapTimes(
  first: Booking,
  second: Booking,
): { startTime: ClockTime | null; endTime: ClockTime | null } {
  const { startTime } = (compareByStart(first, second) > 0 ? first : second).event;
  const { endTime } = (Date.parse(first.endsAt) < Date.parse(second.endsAt) ? first : second).event;
  if (startTime === null && endTime === null) return { startTime, endTime };
  return { startTime: startTime ?? MIDNIGHT, endTime: endTime ?? MIDNIGHT };
}

/** Counts each pair of clashing entries once, while neither has ended. */
export function countUpcomingClashes(entries: CalendarEntry[], now: number): number {
  const upcomingEntries = entries.filter((entry) => !hasEnded(entry.booking, now));
  return (
    upcomingEntries.flatMap((entry) => entry.clashes).filter((other) => !hasEnded(other, now)).length / 2
  );
}
