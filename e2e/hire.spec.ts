import { formatDate } from "@/utils/dateFormat";
import { addDays, addMonths, getMonthStart, getToday } from "@/utils/dates";

import { createAccount, expect, openRoute, readData, test, type TestAccount } from "./support";

// No demo user lives here, and each test searches for its own names.
const CITY_ID = "pk-multan";
const today = getToday("Asia/Karachi");
const nextMonthDate = addDays(addMonths(getMonthStart(today), 1), 4);

function buildEvent(date: string): {
  name: string;
  date: string;
  startTime: null;
  endTime: null;
  venue: string;
} {
  return { name: "Baraat", date, startTime: null, endTime: null, venue: "" };
}

async function createParties(): Promise<{ studio: TestAccount; crew: TestAccount }> {
  const name = `Sana ${crypto.randomUUID().slice(0, 8)}`;
  const crew = await createAccount({ role: "freelancer", name, cityId: CITY_ID });
  await crew.api.PUT("/me/profile", {
    body: { role: "freelancer", name, cityId: CITY_ID, roles: ["photographer"], dayRate: 18_000 },
  });
  return { studio: await createAccount({ role: "studio", cityId: CITY_ID }), crew };
}

async function sendRequest(studio: TestAccount, crew: TestAccount): Promise<string> {
  const id = crypto.randomUUID();
  await studio.api.POST("/hire-requests", {
    body: {
      id,
      recipientId: crew.user.id,
      role: "photographer",
      fee: 18_000,
      event: buildEvent(nextMonthDate),
    },
  });
  return id;
}

test("acceptance check 3: Free Crew lists an available freelancer until they are booked", async ({
  openPhone,
}) => {
  const { studio, crew } = await createParties();
  const dayName = new RegExp(`^${formatDate(nextMonthDate, "long", "en")}`);
  const { page: crewPage } = await openPhone({ account: crew });
  await openRoute(crewPage, "Availability");
  await crewPage.getByRole("button", { name: "Next month" }).click();
  await crewPage.getByRole("button", { name: dayName }).click();
  await expect
    .poll(async () => (await readData(crew.api.GET("/me/availability"))).availableDates)
    .toEqual([nextMonthDate]);

  const { page } = await openPhone({ account: studio });
  await openRoute(page, "Hire");
  await page.getByRole("switch", { name: /Free Crew/ }).click();
  await page.getByRole("button", { name: /Change date/ }).click();
  await page.getByRole("button", { name: "Next month" }).click();
  await page.getByRole("button", { name: dayName }).click();
  const card = page.getByRole("button", { name: crew.user.name });
  await expect(card).toBeVisible();

  await openRoute(crewPage, "HireRequest", { hireRequestId: await sendRequest(studio, crew) });
  await crewPage.getByRole("button", { name: "Accept" }).click();

  await expect(card).toBeHidden();
});

test("a studio sends a request in five taps from the Hire tab", async ({ openPhone }) => {
  const { studio, crew } = await createParties();
  // The second day keeps the freelancer listed if the test runs across midnight.
  const dates = [getToday("Asia/Karachi"), addDays(today, 1)];
  await crew.api.PATCH("/me/availability", { body: { dates, state: "available" } });
  const { page } = await openPhone({ account: studio });
  await openRoute(page, "Hire");

  await page.getByRole("radio", { name: "Photographer" }).click();
  await page.getByRole("switch", { name: /Free Crew/ }).click();
  await page.getByRole("button", { name: crew.user.name }).click();
  await page.getByRole("button", { name: "Send hire request" }).click();
  await page.getByRole("button", { name: "Send request" }).click();

  await expect(page.getByText("Waiting for a reply")).toBeVisible();
});

test("a request is accepted, completed and reviewed between two phones", async ({ openPhone }) => {
  const { studio, crew } = await createParties();
  const { page: studioPage } = await openPhone({ account: studio });
  const { page: crewPage } = await openPhone({ account: crew });
  await openRoute(studioPage, "HireRequestForm", { userId: crew.user.id, event: { date: nextMonthDate } });
  await studioPage.getByRole("button", { name: "Send request" }).click();

  await openRoute(crewPage, "Notifications");
  await crewPage.getByRole("button", { name: /Hire request from/ }).click();
  await crewPage.getByRole("button", { name: "Accept" }).click();
  await studioPage.getByRole("button", { name: "View booking" }).click();

  // Only an event that has ended can be completed.
  const requests = await readData(
    studio.api.GET("/hire-requests", { params: { query: { direction: "sent" } } }),
  );
  await studio.api.PUT("/bookings/{id}/event", {
    params: { path: { id: requests.items[0].bookingId } },
    body: { event: buildEvent(addDays(today, -1)), saveAnyway: true },
  });
  await studioPage.getByRole("button", { name: "Mark as completed" }).click();
  await studioPage.getByRole("radio", { name: "5 stars" }).click();
  await studioPage.getByRole("textbox", { name: /Your review/ }).fill("Calm, quick and on time.");
  await studioPage.getByRole("button", { name: "Post review" }).click();

  await openRoute(crewPage, "Notifications");
  await crewPage.getByRole("button", { name: /You have a new review/ }).click();
  await expect(crewPage.getByText("Calm, quick and on time.")).toBeVisible();
  await expect(crewPage.getByText("5.0", { exact: true })).toBeVisible();
});

test("a saved freelancer is listed under the Saved filter", async ({ openPhone }) => {
  const { studio, crew } = await createParties();
  const { page } = await openPhone({ account: studio });
  await openRoute(page, "Hire");
  await page.getByRole("checkbox", { name: "Saved" }).click();
  await expect(page.getByText("No saved crew here")).toBeVisible();

  await openRoute(page, "PublicProfile", { userId: crew.user.id });
  await page.getByRole("button", { name: "Save to my crew" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Hire" }).click();
  await page.getByRole("checkbox", { name: "Saved" }).check();

  await expect(page.getByRole("button", { name: crew.user.name })).toBeVisible();
});
