import { screen, userEvent } from "@testing-library/react-native";

import { buildBooking } from "@/dev/testing/bookings";
import { renderScreen } from "@/dev/testing/renderScreen";
import { createSyncedServices } from "@/dev/testing/syncedServices";
import type { TestServices } from "@/dev/testing/testServices";

async function renderClientBooking(date: string): Promise<TestServices> {
  const booking = buildBooking(
    { date, startTime: "18:00", endTime: "22:00" },
    { source: "client", contactName: "Omar Siddiqui", phone: "+923012345678" },
  );
  const services = await createSyncedServices({ booking: [booking] });
  await renderScreen("Booking", { bookingId: booking.id }, { services });
  return services;
}

test("calls the other side", async () => {
  const services = await renderClientBooking("2099-03-10");

  await userEvent.press(await screen.findByText("Call"));

  expect(services.system.openUrl).toHaveBeenCalledWith("tel:+923012345678");
});

test("offers completion instead of cancellation after the end", async () => {
  await renderClientBooking("2020-03-10");

  expect(await screen.findByRole("button", { name: "Mark as completed" })).toBeVisible();
  expect(screen.queryByRole("button", { name: "Cancel booking" })).toBeNull();
});
