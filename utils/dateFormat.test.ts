import { activateLanguage } from "@/locales/i18n";
import { formatDate, formatRelativeDate, formatTime, formatTimeAgo } from "@/utils/dateFormat";
import { addDays } from "@/utils/dates";

afterEach(() => activateLanguage("en"));

test.each([
  ["en", "Wednesday, 10 March"],
  ["ur", "بدھ، 10 مارچ"],
  ["hi", "बुधवार, 10 मार्च"],
] as const)("writes a date in %s with ASCII digits", async (language, expected) => {
  await activateLanguage(language);
  expect(formatDate("2027-03-10", "weekday")).toBe(expected);
});

test("keeps API dates in ASCII digits when the interface is in Hindi", async () => {
  await activateLanguage("hi");
  expect(addDays("2027-03-09", 1)).toBe("2027-03-10");
});

test.each([
  ["00:00", "12 am"],
  ["12:00", "12 pm"],
  ["20:30:00", "8:30 pm"],
])("writes %s as %s", (time, expected) => {
  expect(formatTime(time)).toBe(expected);
});

test("adds the year to a date outside the current year", () => {
  expect(formatRelativeDate("2028-01-05", "2027-03-10")).toBe("5 January 2028");
});

test("counts whole hours since an instant", () => {
  expect(formatTimeAgo("2027-03-10T06:00:00Z", "UTC", Date.parse("2027-03-10T08:59:00Z"))).toBe("2 h ago");
});
