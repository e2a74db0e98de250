import { buildBooking } from "@/dev/testing/bookings";
import { checkVectors } from "@/dev/testing/vectors";
import clashCases from "@/test-vectors/booking-clashes.json";
import {
  buildCalendarEntries,
  countUpcomingClashes,
  getOverlapTimes,
  groupEntriesByDate,
} from "@/utils/calendar";

const AFTERNOON = { date: "2027-03-10", startTime: "14:00", endTime: "20:00" };
const EVENING = { date: "2027-03-10", startTime: "18:00", endTime: "22:00" };

function listDates(endTime: string): string[] {
  const booking = buildBooking({ date: "2027-03-10", startTime: "20:00", endTime });
  return [...groupEntriesByDate(buildCalendarEntries([booking])).keys()];
}

test("matches_booking_clashes_vectors", () => {
  checkVectors(clashCases, ({ first, second }) => {
    const entries = buildCalendarEntries([
      buildBooking(first, { id: "1" }),
      buildBooking(second, { id: "2" }),
    ]);
    return entries.every((entry) => entry.clashes.length === 1);
  });
});

test("the bookings of one event are one entry, which the owner's own booking stands for", () => {
  const crewBooking = buildBooking(EVENING, { id: "1", eventId: "mehndi", source: "hire" });
  const ownBooking = buildBooking(EVENING, { id: "2", eventId: "mehndi" });

  expect(buildCalendarEntries([crewBooking, ownBooking])).toMatchObject([
    { booking: ownBooking, clashes: [] },
  ]);
});

test("a cancelled booking has no entry", () => {
  expect(buildCalendarEntries([buildBooking(EVENING, { status: "cancelled" })])).toEqual([]);
});

test("a booking that runs past midnight is on both days", () => {
  expect(listDates("03:00")).toEqual(["2027-03-10", "2027-03-11"]);
});

test("a booking that ends at midnight is on one day", () => {
  expect(listDates("00:00")).toEqual(["2027-03-10"]);
});

test("the overlap runs from the later start to the earlier end", () => {
  const overlap = getOverlapTimes(buildBooking(AFTERNOON), buildBooking(EVENING));

  expect(overlap).toEqual({ startTime: "18:00", endTime: "20:00" });
});

test("a clash counts once, until one of its entries ends", () => {
  const entries = buildCalendarEntries([buildBooking(AFTERNOON), buildBooking(EVENING)]);

  expect(countUpcomingClashes(entries, Date.parse("2027-03-10T19:59+05:00"))).toBe(1);
  expect(countUpcomingClashes(entries, Date.parse("2027-03-10T20:00+05:00"))).toBe(0);
});
