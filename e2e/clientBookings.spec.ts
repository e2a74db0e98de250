import { createAccount, expect, getApiUrl, openRoute, test } from "./support";
import { confirmCode, submitBookingForm } from "./support/agreements";

test("a request sent without JavaScript reaches the inbox, and its acceptance reaches the client", async ({
  browser,
  openPhone,
}) => {
  const account = await createAccount({ role: "studio" });
  const { page: owner } = await openPhone({ account });
  await openRoute(owner, "BookingRequests");
  const client = await browser.newPage({ javaScriptEnabled: false });
  await client.goto(`${getApiUrl()}/p/${account.user.id}`);

  await client.getByRole("link", { name: "Request a booking" }).click();
  await confirmCode(client, await submitBookingForm(client));
  await owner.getByRole("button", { name: /Hira Anwar.*Mehndi/ }).click();
  await owner.getByRole("button", { name: "Accept", exact: true }).click();
  await owner.getByRole("button", { name: "Make a quotation" }).click();

  await expect(owner.getByRole("button", { name: "Client: Hira Anwar" })).toBeVisible();
  await client.reload();
  await expect(client.getByText("Confirmed", { exact: true })).toBeVisible();
  await client.close();
});

test("the client reads the note of a declined request", async ({ openPhone }) => {
  const account = await createAccount({ role: "freelancer" });
  const { page: client } = await openPhone({ url: `/p/${account.user.id}/book` });
  await confirmCode(client, await submitBookingForm(client));
  const { page: owner } = await openPhone({ account });
  await openRoute(owner, "BookingRequests");

  await owner.getByRole("button", { name: /Hira Anwar.*Mehndi/ }).click();
  await owner.getByRole("button", { name: "Decline", exact: true }).click();
  await owner.getByLabel("Your note").fill("I am away that week.");
  await owner.getByRole("button", { name: "Decline request" }).click();

  await expect(owner.getByRole("button", { name: "Accept", exact: true })).toBeHidden();
  await expect(async () => {
    await client.reload();
    await expect(client.getByText("I am away that week.")).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test("fits the profile page into 320 pixels with a long name", async ({ openPhone }) => {
  const { user } = await createAccount({ role: "studio", name: "W".repeat(120) });

  const { page } = await openPhone({ url: `/p/${user.id}`, width: 320 });

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});
