import { randomUUID } from "node:crypto";
import path from "node:path";

import type { Page } from "@playwright/test";

import {
  createAccount,
  expect,
  getSharedItems,
  openRoute,
  readData,
  test,
  type TestAccount,
} from "./support";
import { createListing } from "./support/market";

const PICTURE_PATH = path.join(__dirname, "../server/dev/pictures/gear-lens.jpg");

// Tests share a database, so each that browses has a city to itself.
function createSeller(cityId = "pk-lahore"): Promise<TestAccount> {
  return createAccount({ role: "studio", name: "Roshan Films", cityId });
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}

async function addPhoto(page: Page): Promise<void> {
  await pressButton(page, "Add photo");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose from gallery");
  await (await fileChooser).setFiles(PICTURE_PATH);
}

async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await pressButton(page, "Send");
}

test("acceptance check 9: a sold listing leaves the Market and shows Sold in the seller's list", async ({
  openPhone,
}) => {
  const account = await createSeller("pk-sialkot");
  await createListing(account.api, { title: "Spare flash", cityId: "pk-sialkot" });
  const { page } = await openPhone({ account });
  await openRoute(page, "Market");
  await pressButton(page, /Spare flash/);

  await pressButton(page, "Mark as sold");
  await expect(page.getByRole("button", { name: "Mark as active" })).toBeVisible();
  await pressButton(page, "Back");

  await expect(page.getByRole("heading", { name: "Nothing here yet" })).toBeVisible();
  await pressButton(page, "My listings");
  await expect(page.getByRole("button", { name: /^Spare flash.*Sold/ })).toBeVisible();
});

test("a seller lists and sells a lens, and the buyer who chatted reviews it", async ({ openPhone }) => {
  const { page: seller } = await openPhone({ account: await createSeller("pk-sargodha") });
  const { page: buyer } = await openPhone({
    account: await createAccount({ role: "freelancer", name: "Sana Malik", cityId: "pk-sargodha" }),
  });

  await test.step("list", async () => {
    await openRoute(seller, "ListingForm");
    await addPhoto(seller);
    await seller.getByRole("textbox", { name: "Title" }).fill("Portrait prime");
    await seller.getByRole("radio", { name: "Lens" }).click();
    await seller.getByRole("radio", { name: "Like new" }).click();
    await seller.getByRole("textbox", { name: "Price" }).fill("48k");
    await expect(seller.getByRole("button", { name: "Photo 1 of 1" })).toBeVisible();
    await expect(seller.getByLabel("Uploading")).toBeHidden();
    await pressButton(seller, "Publish");
    await expect(seller.getByRole("button", { name: "Mark as sold" })).toBeVisible();
  });

  await test.step("chat", async () => {
    await openRoute(buyer, "Market");
    await pressButton(buyer, /Rs 48,000.*Portrait prime/);
    await pressButton(buyer, "Chat seller");
    await sendMessage(buyer, "Is it available?");
    await openRoute(seller, "Chat");
    await pressButton(seller, /Sana Malik/);
    await sendMessage(seller, "Yes, come and try it.");
    await expect(buyer.getByText("Yes, come and try it.")).toBeVisible();
  });

  await test.step("sell", async () => {
    await pressButton(seller, /Portrait prime/);
    await pressButton(seller, "Mark as sold");
    await expect(seller.getByRole("button", { name: "Mark as active" })).toBeVisible();
  });

  await test.step("review", async () => {
    await pressButton(buyer, /Portrait prime/);
    await pressButton(buyer, /Rate the seller/);
    await buyer.getByRole("radio", { name: "4 stars" }).click();
    await pressButton(buyer, "Post review");
  });

  await expect(seller.getByRole("button", { name: /Seller reviews.*4\.0/ })).toBeVisible();
});

test("a draft and its photo survive a failed upload and a restart", async ({ openPhone }) => {
  const { page } = await openPhone({ account: await createSeller() });
  await openRoute(page, "ListingForm");
  await page.getByRole("textbox", { name: "Title" }).fill("Portrait prime");
  await page.route("**/media", (route) => route.abort());
  await addPhoto(page);
  await expect(page.getByRole("button", { name: "Retry upload" })).toBeVisible();

  await page.reload();
  await openRoute(page, "ListingForm");

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Portrait prime");
  await expect(page.getByRole("button", { name: "Photo 1 of 1" })).toBeVisible();
});

test("a shared link opens the listing without signing in", async ({ openPhone }) => {
  const account = await createSeller("pk-quetta");
  const listingId = await createListing(account.api, { title: "Spare flash", cityId: "pk-quetta" });
  const { page } = await openPhone({ account });
  await openRoute(page, "Listing", { listingId });
  await pressButton(page, "Share");
  const [url] = /http[^"]+/.exec(JSON.stringify(await getSharedItems(page))) ?? [];

  const visitor = await openPhone({ url });

  await expect(visitor.page.getByRole("heading", { name: "Spare flash" })).toBeVisible();
});

test("Rent out prefills a listing without the gear's serial or value", async ({ openPhone }) => {
  const account = await createSeller();
  const gearId = randomUUID();
  const body = { category: "lens", name: "85 mm", serial: "SN7741", value: 95_000 } as const;
  await readData(account.api.PUT("/me/gear/{id}", { params: { path: { id: gearId } }, body }));
  const { page } = await openPhone({ account });
  await openRoute(page, "GearItem", { gearId });

  await pressButton(page, "Rent out");

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("85 mm");
  await expect(page.getByRole("radio", { name: "per day" })).toBeChecked();
  await expect(page.getByRole("textbox", { name: "Price" })).toHaveValue("");
  await expect(page.getByRole("textbox", { name: /Description/ })).toHaveValue("");
});
