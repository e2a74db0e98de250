import type { Page } from "@playwright/test";

import { createAccount, expect, getSharedItems, openRoute, readData, readSentCode, test } from "./support";

const PICTURE_PATH = "server/dev/pictures/wedding-01.jpg";

async function pickPhoto(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Add photo", exact: true }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from gallery" }).click();
  await (await fileChooser).setFiles(PICTURE_PATH);
}

test("acceptance check 1: a new freelancer reaches an empty job feed for their city", async ({
  openPhone,
}) => {
  const { page } = await openPhone({});
  const email = `${crypto.randomUUID()}@example.com`;

  await page.getByRole("button", { name: "Use e-mail instead" }).click();
  await page.getByLabel("E-mail address").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByLabel("6-digit code")).toBeVisible();
  await page.getByLabel("6-digit code").fill(await readSentCode(email));
  await page.getByRole("button", { name: /Freelancer/ }).click();
  await page.getByLabel("Search cities").fill("Gilgit");
  await page.getByText("Gilgit", { exact: true }).click();
  await page.getByLabel("Your name").fill("Zoya Karim");
  await page.getByRole("checkbox", { name: "Photographer" }).click();
  await page.getByRole("button", { name: "Save profile" }).click();

  await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();
  await expect(page.getByText("No jobs in Gilgit yet")).toBeVisible();
});

test("a failed upload keeps the draft and can be retried", async ({ openPhone }) => {
  const { page, api } = await openPhone({ account: await createAccount({ role: "freelancer" }) });
  await openRoute(page, "AddPortfolioPhotos");
  await page.getByLabel("Caption").fill("Walima stage");
  await page.route("**/media", (route) => route.abort(), { times: 1 });

  await pickPhoto(page);
  const upload = page.waitForResponse("**/media");
  await page.getByRole("button", { name: "Retry upload" }).click();
  await upload;
  await expect(page.getByRole("progressbar", { name: "Uploading" })).toBeHidden();
  await page.getByRole("button", { name: "Save" }).click();

  await expect.poll(() => readData(api.GET("/me/portfolio"))).toMatchObject([{ caption: "Walima stage" }]);
});

test("the device's position becomes the rounded base location", async ({ openPhone }) => {
  const account = await createAccount({ role: "freelancer" });
  const { page, api } = await openPhone({
    account,
    geolocation: { latitude: 31.47123, longitude: 74.40987 },
  });
  await openRoute(page, "EditProfile");

  await page.getByRole("radio", { name: "My location" }).click();
  await expect(page.getByText(/km from the centre of Lahore/)).toBeVisible();
  await page.getByRole("button", { name: "Save" }).click();

  await expect
    .poll(async () => (await readData(api.GET("/me"))).location)
    .toEqual({ lat: 31.47, lng: 74.41 });
});

test("a saved package appears in the list", async ({ openPhone }) => {
  const { page } = await openPhone({ account: await createAccount({ role: "studio" }) });
  await openRoute(page, "Packages");

  await page.getByRole("button", { name: "Add a package" }).click();
  await page.getByLabel("Package name").fill("Three events");
  await page.getByLabel("Package price").fill("1.5 lakh");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("button", { name: /Three events.*1,50,000/ })).toBeVisible();
});

test("shares the address of the public page", async ({ openPhone }) => {
  const account = await createAccount({ role: "studio" });
  const { page } = await openPhone({ account });
  await openRoute(page, "MyProfile");

  await page.getByRole("button", { name: /Share my page/ }).click();

  await expect
    .poll(async () => JSON.stringify(await getSharedItems(page)))
    .toContain(`/p/${account.user.id}`);
});
