import type { Locator, Page } from "@playwright/test";

import { createAccount, expect, openRoute, test } from "./support";
import { addBooking } from "./support/bookings";

const MARCH_10 = "2027-03-10";
const NIKAH = { name: "Nikah", date: MARCH_10, startTime: "14:00", endTime: "20:00", venue: "Model Town" };

function findButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name });
}

async function pickHour(page: Page, label: "Starts" | "Ends", hour: string): Promise<void> {
  await findButton(page, new RegExp(`^${label}`)).click();
  await page.getByRole("combobox", { name: "Hour" }).selectOption(hour);
  await findButton(page, "Done").click();
}

test("acceptance check 2: an overlapping booking warns, and both show the clash icon", async ({
  openPhone,
}) => {
  const account = await createAccount({ role: "studio" });
  await addBooking(account, "Zara & Ali", NIKAH);
  const { page } = await openPhone({ account });
  await openRoute(page, "Calendar", { date: MARCH_10 });

  await findButton(page, "Add booking").click();
  await page.getByRole("textbox", { name: "Couple or client" }).fill("Hira & Omar");
  await page.getByRole("radio", { name: "Mehndi" }).click();
  await pickHour(page, "Starts", "18");
  await pickHour(page, "Ends", "22");
  await findButton(page, "Save").click();

  await expect(
    page.getByText("You already have “Zara & Ali: Nikah” on 10 March (2 pm – 8 pm)."),
  ).toBeVisible();
  await findButton(page, "Save anyway").click();

  await expect(findButton(page, /2 pm.*Zara & Ali: Nikah.*Clash/)).toBeVisible();
  await expect(findButton(page, /6 pm.*Hira & Omar: Mehndi.*Clash/)).toBeVisible();
});

test("a booking from 20:00 to 03:00 is on both days, also offline", async ({ openPhone }) => {
  const account = await createAccount({ role: "studio" });
  await addBooking(account, "Zara & Ali", { ...NIKAH, startTime: "20:00", endTime: "03:00" });
  const { page, context } = await openPhone({ account, timezoneId: "America/Toronto" });
  await openRoute(page, "Calendar", { date: MARCH_10 });
  await expect(findButton(page, /8 pm.*Zara & Ali/)).toBeVisible();
  await context.setOffline(true);

  await findButton(page, /^11 March 2027/).click();

  await expect(findButton(page, /Until.*3 am.*Zara & Ali/)).toBeVisible();
});

test("in Urdu, next moves from March to April, and the tapped day is 5 April", async ({ openPhone }) => {
  const account = await createAccount({ role: "studio" });
  await addBooking(account, "Zara & Ali", { ...NIKAH, date: "2027-04-05" });
  const { page, t } = await openPhone({ account, language: "ur" });
  await openRoute(page, "Calendar", { date: MARCH_10 });

  await findButton(page, t("common.dates.nextMonth")).click();
  await findButton(page, /^5 اپریل 2027/).click();

  await expect(page.getByRole("heading", { name: "اپریل 2027" })).toBeVisible();
  await expect(findButton(page, /2.*Zara & Ali: Nikah/)).toBeVisible();
});
