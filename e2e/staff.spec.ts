import { randomUUID } from "node:crypto";

import { createAccount, expect, openRoute, test } from "./support";

test("a user uploads an ID, staff approve it, and the badge appears", async ({ openPhone }) => {
  const name = `Asma ${randomUUID().slice(0, 8)}`;
  const { page } = await openPhone({ account: await createAccount({ role: "freelancer", name }) });
  await openRoute(page, "Verification");
  await page.getByRole("button", { name: "Verify my identity" }).click();
  await page.getByRole("button", { name: "Add photo" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from gallery" }).click();
  const upload = page.waitForResponse(
    (response) => response.url().endsWith("/media") && response.request().method() === "POST",
  );
  await (await fileChooser).setFiles("server/dev/pictures/document.jpg");
  await upload;
  await expect(page.getByRole("progressbar", { name: "Uploading" })).toBeHidden();
  await page.getByRole("button", { name: "Send for review" }).click();
  await expect(page.getByText("In review")).toBeVisible();

  const { page: staffPage } = await openPhone({ url: "/dev/staff-sign-in" });
  await staffPage.getByRole("link", { name }).click();
  await staffPage.getByRole("button", { name: "Approve" }).click();

  await expect(page.getByText("Verified", { exact: true })).toBeVisible();
  await openRoute(page, "MyProfile");
  await expect(page.getByRole("img", { name: "Identity verified" })).toBeVisible();
});

test("a ticket shows the reply from staff", async ({ openPhone }) => {
  const subject = `Question ${randomUUID().slice(0, 8)}`;
  const { page } = await openPhone({ account: await createAccount({ role: "studio" }) });
  await openRoute(page, "Help");
  await page.getByRole("button", { name: "Ask support" }).click();
  await page.getByRole("textbox", { name: "What is it about?" }).fill(subject);
  await page.getByRole("textbox", { name: "Your message" }).fill("Can I use two phones?");
  await page.getByRole("button", { name: "Send" }).click();
  await expect(page.getByText("Waiting", { exact: true })).toBeVisible();

  const { page: staffPage } = await openPhone({ url: "/dev/staff-sign-in?page=tickets" });
  await staffPage.getByRole("link", { name: subject }).click();
  await staffPage.getByRole("textbox", { name: "Reply" }).fill("Yes, sign in on both.");
  await staffPage.getByRole("button", { name: "Send reply" }).click();

  await expect(page.getByText("Yes, sign in on both.")).toBeVisible();
});

test("help answers open offline", async ({ openPhone }) => {
  const { page, context } = await openPhone({ account: await createAccount({ role: "studio" }) });
  await context.setOffline(true);

  await openRoute(page, "Help");
  await page.getByRole("button", { name: "Does money pass through Lamha?" }).click();

  await expect(page.getByText("You pay each other directly")).toBeVisible();
});
