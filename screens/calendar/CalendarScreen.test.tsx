import { screen, userEvent } from "@testing-library/react-native";

import { buildBooking } from "@/dev/testing/bookings";
import { renderScreen } from "@/dev/testing/renderScreen";
import { createSyncedServices } from "@/dev/testing/syncedServices";

test("shows a booking from the month's last night on the next month's first day", async () => {
  const booking = buildBooking({ date: "2027-02-28", startTime: "20:00", endTime: "03:00" });
  const services = await createSyncedServices({ booking: [booking] });

  await renderScreen("Calendar", { date: "2027-03-01" }, { services });

  expect(await screen.findByText("Hira & Omar: Mehndi")).toBeVisible();
});

test("an empty day opens the booking form with that date", async () => {
  await renderScreen("Calendar", { date: "2027-03-10" }, { services: await createSyncedServices({}) });

  await userEvent.press(await screen.findByText("Nothing booked"));

  expect(await screen.findByRole("button", { name: "Date: 10 March 2027" })).toBeVisible();
});
