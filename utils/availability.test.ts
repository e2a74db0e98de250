import { applyMarks, getDayState, isWeekend, listMarkableDates } from "@/utils/availability";

const availability = {
  availableDates: ["2027-04-05", "2027-04-06"],
  busyDates: [],
  bookedDates: ["2027-04-06"],
};

test("a booking overrides the day's mark", () => {
  expect(getDayState(availability, "2027-04-06")).toBe("booked");
});

test("a new mark replaces the previous one", () => {
  expect(applyMarks(availability, { dates: ["2027-04-05"], state: "busy" })).toMatchObject({
    availableDates: ["2027-04-06"],
    busyDates: ["2027-04-05"],
  });
});

test("the current month is markable from today to its end", () => {
  expect(listMarkableDates("2028-02-01", "2028-02-28")).toEqual(["2028-02-28", "2028-02-29"]);
});

test("no day is markable more than 730 days ahead", () => {
  expect(listMarkableDates("2029-03-01", "2027-03-02")).toEqual(["2029-03-01"]);
});

test("the weekend is Saturday and Sunday", () => {
  expect(["2027-04-02", "2027-04-03", "2027-04-04", "2027-04-05"].map(isWeekend)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});
