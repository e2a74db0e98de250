import type { Locator, Page } from "@playwright/test";

import { createAccount, expect, getSharedItems, openRoute, test } from "./support";
import { createClient, createSyncedDevice } from "./support/khata";

function findText(page: Page, text: string): Locator {
  return page.getByText(text).filter({ visible: true });
}

async function addEntry(
  page: Page,
  buttonName: "Add charge" | "Add received",
  amount: string,
): Promise<void> {
  await page.getByRole("button", { name: buttonName }).click();
  await page.getByRole("textbox", { name: /Omar/ }).fill(amount);
  await page.getByRole("button", { name: "Save" }).click();
}

test("acceptance check 6: a charge of 5000 and 2000 received leave 3000 pending", async ({ openPhone }) => {
  const { page } = await openPhone({ account: await createAccount({ role: "studio" }) });
  await openRoute(page, "Khata");
  await page.getByRole("button", { name: "Add client" }).first().click();
  await page.getByRole("textbox", { name: "Name" }).fill("Omar Siddiqui");
  await page.getByRole("button", { name: "Save" }).click();
  await addEntry(page, "Add charge", "5000");
  await addEntry(page, "Add received", "2000");
  await page.getByRole("button", { name: "Back" }).click();

  await page.getByRole("button", { name: /Omar Siddiqui/ }).click();

  await expect(page.getByRole("button", { name: "Add received" })).toBeVisible();
  await expect(findText(page, "Pending")).toBeVisible();
  await expect(findText(page, "Rs 3,000")).toBeVisible();
});

test("a Khata entry made offline appears on a second phone after reconnection", async ({ openPhone }) => {
  const account = await createAccount({ role: "studio" });
  const clientId = await createClient(account, "Omar Siddiqui");
  const [first, second] = [await openPhone({ account }), await openPhone({ account })];
  for (const { page } of [first, second]) {
    await openRoute(page, "KhataClient", { clientId });
    await expect(page.getByRole("button", { name: "Add received" })).toBeVisible();
  }
  await first.context.setOffline(true);
  await addEntry(first.page, "Add received", "40k");
  await expect(findText(first.page, "You’re offline. 1 change will sync later.")).toBeVisible();
  await expect(findText(first.page, "Waiting to sync")).toBeVisible();

  await first.context.setOffline(false);

  await expect(second.page.getByRole("button", { name: /Received.*40,000/ })).toBeVisible({
    timeout: 30_000,
  });
  await expect(findText(first.page, "Waiting to sync")).toBeHidden();
});

test("a cold start without the server shows the Khata and keeps the outbox", async ({ openPhone }) => {
  const account = await createAccount({ role: "studio" });
  const clientId = await createClient(account, "Omar Siddiqui");
  const { page, context } = await openPhone({ account });
  await openRoute(page, "KhataClient", { clientId });
  await expect(page.getByRole("button", { name: "Add charge" })).toBeVisible();
  await context.route(/\/(sync|me)$/, (route) => route.abort());
  await addEntry(page, "Add charge", "5000");
  await expect(findText(page, "Waiting to sync")).toBeVisible();

  await page.reload();
  await openRoute(page, "KhataClient", { clientId });

  await expect(page.getByRole("button", { name: /Waiting to sync.*5,000/ })).toBeVisible();
});

test("an entry dated 10 March in India shows 10 March on a phone in Toronto", async ({ openPhone }) => {
  const account = await createAccount({ role: "studio", cityId: "in-jaipur" });
  const device = await createSyncedDevice(account);
  const clientId = await device.saveClient("Riya Mathur");
  await device.saveEntry({ clientId, currency: "INR", date: "2020-03-10" });
  await device.sync();
  const { page } = await openPhone({ account, timezoneId: "America/Toronto" });

  await openRoute(page, "KhataClient", { clientId });

  await expect(page.getByRole("button", { name: /10 Mar/ })).toBeVisible();
});

test("shares a statement that needs no network to print", async ({ openPhone }) => {
  const { page } = await openPhone({ account: "lahore-studio" });
  await openRoute(page, "Khata");
  await page.getByRole("button", { name: /Zara Sheikh/ }).click();

  await page.getByRole("button", { name: "Share statement (PDF)" }).click();

  await expect.poll(() => getSharedItems(page)).toHaveLength(1);
  const [{ html }] = (await getSharedItems(page)).filter((item) => item.kind === "pdf");
  expect(html).toContain("Nikah and Walima coverage");
  expect(html).not.toMatch(/(https?|file|blob):/);
});
