import { createAccount, type DemoKey, signInDemoAccount } from "@/e2e/support";
import { getFutureDate } from "@/e2e/support/bookings";
import { createSyncedDevice } from "@/e2e/support/khata";

import type { CaptureContext, ScreenshotDefinition } from "./runner/definitions";

const STUDIO: DemoKey = "lahore-studio";
const FREELANCER: DemoKey = "lahore-freelancer";
const CLASH_DATE = getFutureDate(8);

/** Returns a function that finds the demo account's booking with this title. */
function findBooking(account: DemoKey, title: string): () => Promise<{ bookingId: string }> {
  return async () => {
    const device = await createSyncedDevice(await signInDemoAccount(account));
    const booking = (await device.listRecords("booking")).find((record) => record.title === title);
    if (!booking) throw new Error(`The demo account ${account} has no booking titled ${title}`);
    return { bookingId: booking.id };
  };
}

function waitForBookings({ page }: CaptureContext): Promise<void> {
  return page.getByRole("button", { name: /Amna & Saad/ }).waitFor();
}

const findHiredBooking = findBooking(STUDIO, "Sadia & Haris");

export const screenshots: ScreenshotDefinition[] = [
  {
    name: "calendar",
    route: "Calendar",
    account: STUDIO,
    params: { date: CLASH_DATE },
    steps: waitForBookings,
  },
  {
    name: "calendar-agenda",
    route: "Calendar",
    account: STUDIO,
    steps: ({ page, t }) => page.getByRole("tab", { name: t("calendar.agenda") }).click(),
  },
  { name: "list", route: "Bookings", account: STUDIO, steps: waitForBookings },
  { name: "list-empty", route: "Bookings", account: () => createAccount({ role: "freelancer" }) },
  {
    name: "detail-crew",
    route: "Booking",
    account: FREELANCER,
    params: findBooking(FREELANCER, "Sadia & Haris"),
  },
  { name: "detail-studio", route: "Booking", account: STUDIO, params: findHiredBooking, height: 1000 },
  { name: "detail-clash", route: "Booking", account: STUDIO, params: findBooking(STUDIO, "Amna & Saad") },
  { name: "add", route: "BookingForm", account: STUDIO, height: 1000 },
  { name: "reschedule", route: "BookingForm", account: STUDIO, params: findHiredBooking },
  { name: "cancel", route: "CancelBooking", account: STUDIO, params: findHiredBooking },
  {
    name: "clash-warning",
    route: "BookingForm",
    account: STUDIO,
    params: { date: CLASH_DATE },
    steps: async ({ page, t }) => {
      await page.getByRole("textbox", { name: t("bookings.form.title") }).fill("Hira & Omar");
      await page.getByRole("textbox", { name: t("bookings.event.name"), exact: true }).fill("Mayun");
      await page.getByRole("button", { name: t("common.save") }).click();
      await page.getByRole("button", { name: t("bookings.clash.saveAnyway") }).waitFor();
    },
  },
];
