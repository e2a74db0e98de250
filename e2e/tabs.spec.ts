import { createAccount, expect, openRoute, test } from "./support";

test("a stored session opens on the Home tab", async ({ openPhone }) => {
  const { page } = await openPhone({ account: await createAccount({ role: "freelancer" }) });

  await expect(page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
});

test("the tab bar marks the open tab", async ({ openPhone }) => {
  const { page } = await openPhone({ account: "jaipur-studio" });

  await openRoute(page, "Market");

  await expect(page.getByRole("tab", { name: "Market", selected: true })).toBeVisible();
});
