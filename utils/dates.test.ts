import { addMonths, getLocalDate, getLocalTime, toInstant } from "@/utils/dates";

test("takes the date from the given time zone, not from UTC", () => {
  expect(getLocalDate("2027-03-09T20:00:00Z", "Asia/Kolkata")).toBe("2027-03-10");
});

test("writes the hour after midnight as 00", () => {
  expect(getLocalTime("2027-03-10T19:00:00Z", "Asia/Kolkata")).toBe("00:30");
});

test("converts a wall clock time to its instant", () => {
  expect(toInstant("2027-03-10", "14:00", "Asia/Karachi").toISOString()).toBe("2027-03-10T09:00:00.000Z");
});

test("uses the new offset just after a daylight-saving change", () => {
  expect(toInstant("2027-03-14", "04:00", "America/Toronto").toISOString()).toBe("2027-03-14T08:00:00.000Z");
});

test("ends a shorter month on its last day", () => {
  expect(addMonths("2027-01-31", 1)).toBe("2027-02-28");
});
