import { createAccount, expect, openRoute, readData, readSentCode, test } from "./support";

test("deleting the account with a code signs the user out", async ({ openPhone }) => {
  const { page, api } = await openPhone({ account: await createAccount({ role: "studio" }) });
  const { email } = await readData(api.GET("/me"));
  await openRoute(page, "Settings");
  await page.getByRole("button", { name: "Delete account" }).click();

  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByLabel("6-digit code")).toBeVisible();
  await page.getByLabel("6-digit code").fill(await readSentCode(email ?? ""));
  await page.getByRole("button", { name: "Delete my account forever" }).click();

  await expect(page.getByText("Your account is deleted")).toBeVisible();
  await expect(readData(api.GET("/me"))).rejects.toThrow();
});
