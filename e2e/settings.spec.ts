import { createAccount, expect, openRoute, readData, readSentCode, test } from "./support";

test("acceptance check 11: switching to Urdu shows Urdu, right to left", async ({ openPhone }) => {
  const { page } = await openPhone({ account: await createAccount({ role: "studio" }) });
  await page.getByRole("button", { name: "My profile" }).click();
  await page.getByRole("button", { name: "Settings" }).click();

  await page.getByRole("button", { name: /Language/ }).click();
  await page.getByRole("radio", { name: "اردو" }).click();

  await expect(page.locator("html")).toHaveAttribute("dir", "rtl");
  await openRoute(page, "Settings");
  const title = await page.getByRole("heading", { name: "سیٹنگز" }).boundingBox();
  const backButton = await page.getByRole("button", { name: "واپس" }).boundingBox();
  expect(backButton?.x).toBeGreaterThan(title?.x ?? Infinity);
});

test("a language chosen offline reaches the server on reconnection", async ({ openPhone }) => {
  const { page, context, api } = await openPhone({ account: await createAccount({ role: "studio" }) });
  await openRoute(page, "Settings");
  await context.setOffline(true);
  await page.getByRole("button", { name: /Language/ }).click();
  await page.getByRole("radio", { name: "हिन्दी" }).click();
  await expect(page.getByRole("heading", { name: "सेटिंग्स" })).toBeVisible();

  await context.setOffline(false);

  await expect.poll(async () => (await readData(api.GET("/me"))).language).toBe("hi");
});

test("changes the e-mail address with a code", async ({ openPhone }) => {
  const { page } = await openPhone({ account: await createAccount({ role: "studio" }) });
  const email = `${crypto.randomUUID()}@example.com`;
  await openRoute(page, "Settings");

  await page.getByRole("button", { name: /E-mail address/ }).click();
  await page.getByLabel("New e-mail address").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByLabel("6-digit code")).toBeVisible();
  await page.getByLabel("6-digit code").fill(await readSentCode(email));

  await expect(page.getByRole("button", { name: email })).toBeVisible();
});

test("signing out revokes the token", async ({ openPhone }) => {
  const { page, api } = await openPhone({ account: await createAccount({ role: "studio" }) });
  await openRoute(page, "Settings");

  await page.getByRole("button", { name: "Sign out", exact: true }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out", exact: true }).click();

  await expect(page.getByRole("button", { name: "Send code" })).toBeVisible();
  await expect(api.GET("/me")).rejects.toThrow("401");
});
