import type { Locator, Page } from "@playwright/test";

import { createAccount, expect, openRoute, readData, test } from "./support";
import { createSyncedDevice } from "./support/khata";
import { bookCrew, createWedding } from "./support/projects";

const SYNC_DEADLINE = { timeout: 30_000 };

function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

function findShot(page: Page, text: string): Locator {
  return page.getByRole("checkbox", { name: text });
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name }).click();
}

test("acceptance check 7: an offline Khata entry and tick reach a second device within 30 s", async ({
  openPhone,
}) => {
  const { studio: account, clientId, checklistId } = await createWedding();
  const [first, second] = [await openPhone({ account }), await openPhone({ account })];
  for (const { page } of [first, second]) {
    await openRoute(page, "KhataClient", { clientId });
    await expect(page.getByRole("button", { name: "Add received" })).toBeVisible();
  }
  await first.context.setOffline(true);
  await pressButton(first.page, "Add received");
  await first.page.getByRole("textbox", { name: /Omar/ }).fill("40000");
  await pressButton(first.page, "Save");
  await expect(findText(first.page, "Waiting to sync")).toBeVisible();
  await openRoute(first.page, "Checklist", { checklistId });
  await findShot(first.page, "Bride’s entrance").click();
  await expect(findText(first.page, "You’re offline. 2 changes will sync later.")).toBeVisible();

  await first.context.setOffline(false);

  await expect(second.page.getByRole("button", { name: /Received.*40,000/ })).toBeVisible(SYNC_DEADLINE);
  await openRoute(second.page, "Checklist", { checklistId });
  await expect(findShot(second.page, "Bride’s entrance")).toBeChecked();
});

test("a project goes from a template to its handover", async ({ openPhone }) => {
  const { page } = await openPhone({ account: await createAccount({ role: "studio" }) });
  await openRoute(page, "Projects");
  await pressButton(page, "New project");
  await page.getByRole("textbox", { name: "Couple or title" }).fill("Hira & Omar");
  await pressButton(page, /^Wedding day/);
  await pressButton(page, "Next month");
  await pressButton(page, /^15 /);
  for (const name of ["Edited photos", "Teaser", "Wedding film"])
    await page.getByRole("checkbox", { name }).click();
  await pressButton(page, "Create project");

  await page.getByRole("radio", { name: "Shots" }).click();
  await pressButton(page, /Baraat shots/);
  await findShot(page, "Rukhsati").click();
  await expect(findText(page, "1 of 13 done")).toBeVisible();
  await pressButton(page, "Back");
  await page.getByRole("radio", { name: "Deliverables" }).click();
  await pressButton(page, /Album/);
  await pressButton(page, "Handed over");

  await expect(findText(page, /^Delivered$/)).toBeVisible();
});

test("offline ticks of the owner and the crew merge on both phones", async ({ openPhone }) => {
  const wedding = await createWedding();
  const phones = [
    await openPhone({ account: wedding.studio }),
    await openPhone({ account: await bookCrew(wedding) }),
  ] as const;
  for (const { page, context } of phones) {
    await openRoute(page, "Checklist", { checklistId: wedding.checklistId });
    await expect(findShot(page, "Bride’s entrance")).toBeVisible();
    await context.setOffline(true);
  }
  await findShot(phones[0].page, "Bride’s entrance").click();
  await findShot(phones[1].page, "Henna close-up").click();

  for (const { context } of phones) await context.setOffline(false);

  for (const { page } of phones) await expect(findText(page, "2 of 13 done")).toBeVisible(SYNC_DEADLINE);
  await expect(findShot(phones[0].page, "Henna close-up")).toContainText("Ayesha Malik");
});

test("crew lose the cached call sheet when their booking is cancelled", async ({ openPhone }) => {
  const wedding = await createWedding();
  const crew = await bookCrew(wedding);
  const { page } = await openPhone({ account: crew });
  await openRoute(page, "CallSheet", { eventId: wedding.eventId });
  await expect(page.getByRole("button", { name: /Garden Hall/ })).toBeVisible();
  const [booking] = await (await createSyncedDevice(crew)).listRecords("booking");

  const params = { path: { id: booking?.id ?? "" } };
  await wedding.studio.api.POST("/bookings/{id}/cancel", { params, body: { reason: "Smaller event" } });

  await expect(findText(page, "No longer here")).toBeVisible(SYNC_DEADLINE);
});

test("an open role is filled through Free Crew", async ({ openPhone }) => {
  const { studio, projectId, eventDate } = await createWedding();
  const crew = await createAccount({ role: "freelancer", name: "Rida Noor", roles: ["photographer"] });
  await crew.api.PATCH("/me/availability", { body: { dates: [eventDate], state: "available" } });
  const { page } = await openPhone({ account: studio });
  await openRoute(page, "Project", { projectId });
  await pressButton(page, /Photographer.*Find/);
  await pressButton(page, "See who is free that day");
  await pressButton(page, /Rida Noor/);
  await pressButton(page, "Send hire request");
  await page.getByRole("textbox", { name: /Fee/ }).fill("15000");
  await pressButton(page, "Send request");
  await expect(findText(page, "Waiting for a reply")).toBeVisible();
  const requests = await readData(
    crew.api.GET("/hire-requests", { params: { query: { direction: "received" } } }),
  );

  const params = { path: { id: requests.items[0]?.id ?? "" } };
  await crew.api.POST("/hire-requests/{id}/accept", { params, body: { saveAnyway: false } });

  await openRoute(page, "Project", { projectId });
  await expect(page.getByRole("button", { name: /Mehndi.*1 of 1/ })).toBeVisible(SYNC_DEADLINE);
});

test("a name fills an open role at once", async ({ openPhone }) => {
  const { studio, projectId } = await createWedding();
  const { page } = await openPhone({ account: studio });
  await openRoute(page, "Project", { projectId });
  await pressButton(page, /Photographer.*Find/);
  await pressButton(page, "Add by name");
  await page.getByRole("textbox", { name: "Name" }).fill("Chacha Rafiq");

  await pressButton(page, "Save");

  await expect(page.getByRole("button", { name: /Mehndi.*1 of 1/ })).toBeVisible();
});

test("a shot is added and moved up", async ({ openPhone }) => {
  const { studio, checklistId } = await createWedding();
  const { page } = await openPhone({ account: studio });
  await openRoute(page, "Checklist", { checklistId });
  await pressButton(page, "Add shot");
  await page.getByRole("textbox", { name: "Shot or task" }).fill("Dhol players");
  await pressButton(page, "Save");
  await pressButton(page, "More options");
  await pressButton(page, "Edit and reorder");

  await pressButton(page, "Move up: Dhol players");

  await expect(async () => {
    const items = await (await createSyncedDevice(studio)).listRecords("checklistItem");
    expect(items.find((item) => item.text === "Dhol players")?.position).toBe(6);
  }).toPass();
});

test("a manual reminder is listed", async ({ openPhone }) => {
  const { page } = await openPhone({ account: await createAccount({ role: "freelancer" }) });
  await openRoute(page, "Reminders");
  await pressButton(page, "New reminder");
  await page.getByRole("textbox", { name: "Remind me to" }).fill("Return the lens");

  await pressButton(page, "Save");

  await expect(page.getByRole("button", { name: /Return the lens.*10 am/ })).toBeVisible();
});
