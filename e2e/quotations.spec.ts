import type { Page } from "@playwright/test";
import { buildQuotationItem } from "@/dev/testing/quotations";
import { createAccount, expect, getSharedItems, openRoute, test } from "./support";
import { createQuotation, findQuotation, sendQuotation } from "./support/quotations";
import { getApiUrl } from "./support/urls";

const getButton = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

async function fillItem(page: Page, number: number, description: string, qty: string, unitPrice: string) {
  const item = page.getByRole("group", { name: `Item ${number}` });
  await item.getByLabel("Description").fill(description);
  await item.getByLabel("Quantity").fill(qty);
  await item.getByLabel("Unit price").fill(unitPrice);
}

async function addClient(page: Page, name: string) {
  await getButton(page, "Client: Choose").click();
  await page.getByLabel("Search, or type a new name").fill(name);
  await page.getByRole("button", { name: `Add “${name}”` }).click();
}

async function waitForSharedItem(page: Page) {
  await expect.poll(async () => (await getSharedItems(page)).length).toBe(1);
  return (await getSharedItems(page))[0];
}

test("acceptance check 4: 2×500 and 1×1000, less 200, plus 10% tax, totals 1980", async ({ openPhone }) => {
  const { page } = await openPhone({ account: await createAccount({ role: "studio" }) });
  await openRoute(page, "Quotations");
  await getButton(page, "New quotation").click();
  await addClient(page, "Omar Siddiqui");

  await fillItem(page, 1, "Prints", "2", "500");
  await page.getByRole("button", { name: "Add item" }).click();
  await fillItem(page, 2, "Frame", "1", "1000");
  await page.getByLabel("Discount").fill("200");
  await page.getByLabel("Tax %").fill("10");

  await expect(getVisibleText(page, "Rs 1,980")).toBeVisible();
  await getButton(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Quotation Q-0001" })).toBeVisible();
  await expect(getVisibleText(page, "Rs 1,980")).toBeVisible();
});

test("acceptance check 5: the client accepts by link and the owner's screen shows it", async ({
  openPhone,
}) => {
  const account = await createAccount({ role: "studio" });
  const quotationId = await createQuotation(account.api);
  const { page: owner } = await openPhone({ account });
  await openRoute(owner, "Quotation", { quotationId });
  await getButton(owner, "Share link").click();
  const { text } = await waitForSharedItem(owner);
  const { page: client } = await openPhone({ url: /\/q\/\w+/.exec(text)[0] });

  await getButton(client, "Accept quotation").click();

  await expect(client.getByRole("status")).toContainText("Quotation accepted");
  await expect(getVisibleText(owner, "Accepted by Omar Siddiqui")).toBeVisible();
});

test("asks for a change without JavaScript", async ({ browser }) => {
  const { api } = await createAccount({ role: "studio" });
  const path = await sendQuotation(api, await createQuotation(api));
  const page = await browser.newPage({ javaScriptEnabled: false });
  await page.goto(getApiUrl() + path);

  await page.getByRole("link", { name: "Ask for a change" }).click();
  await page.getByLabel("What would you like changed?").fill("Please add a drone");
  await getButton(page, "Send request").click();

  await expect(page.getByRole("status")).toContainText("Your request was sent");
  await page.close();
});

test("shows the new total to a client who accepts after the owner's edit", async ({ openPhone }) => {
  const account = await createAccount({ role: "studio" });
  const quotationId = await createQuotation(account.api);
  const { page: client } = await openPhone({ url: await sendQuotation(account.api, quotationId) });
  const { page: owner } = await openPhone({ account });
  await openRoute(owner, "Quotation", { quotationId });
  await getButton(owner, "Edit").click();
  await owner.getByLabel("Discount").fill("5000");
  await getButton(owner, "Save").click();
  await expect(getVisibleText(owner, "Revision 2")).toBeVisible();

  await getButton(client, "Accept quotation").click();

  await expect(client.getByRole("status")).toContainText("Rs 75,000");
});

test("numbers a quotation and client made offline on reconnection", async ({ openPhone }) => {
  const { page, context } = await openPhone({ account: await createAccount({ role: "studio" }) });
  await openRoute(page, "QuotationForm");
  await fillItem(page, 1, "Film", "1", "1.5 lakh");
  await context.setOffline(true);
  await addClient(page, "Zara Sheikh");
  await getButton(page, "Save").click();
  await expect(getVisibleText(page, "Draft · Waiting to sync")).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByRole("heading", { name: "Quotation Q-0001" })).toBeVisible();
});

test("sets up the project after an acceptance by phone", async ({ openPhone }) => {
  const account = await createAccount({ role: "studio" });
  const events = [{ name: "Walima", date: "2099-04-10", startTime: null, endTime: null, venue: "" }];
  const quotationId = await createQuotation(account.api, { events });
  await sendQuotation(account.api, quotationId);
  const { page } = await openPhone({ account });
  await openRoute(page, "Quotation", { quotationId });
  await page.getByRole("button", { name: "Record acceptance" }).click();
  await getButton(page, "Yes, accepted").click();

  await getButton(page, "Set up project").click();
  await getButton(page, "Set up").click();

  await expect(page.getByRole("heading", { name: "Project", exact: true })).toBeVisible();
  expect((await findQuotation(account.api, ({ id }) => id === quotationId)).chargedAt).not.toBeNull();
});

test("prints Urdu and Hindi items on one self-contained page, offline", async ({ openPhone }) => {
  const account = await createAccount({ role: "studio", cityId: "in-jaipur" });
  const items = [buildQuotationItem("ولیمہ 2 دن", 1, 100_000), buildQuotationItem("प्री-वेडिंग", 1, 50_000)];
  const quotationId = await createQuotation(account.api, { items, currency: "INR" });
  const { page, context } = await openPhone({ account });
  await openRoute(page, "Quotation", { quotationId });
  await getButton(page, "Share PDF").click();
  await getButton(page, "English").click();
  const { html } = await waitForSharedItem(page);

  await context.setOffline(true);
  const printPage = await context.newPage();
  await printPage.setContent(html);
  await printPage.evaluate(() => document.fonts.ready);
  const pdf = (await printPage.pdf({ preferCSSPageSize: true })).toString("latin1");

  expect(html).toContain("₹1,50,000");
  expect(html).not.toMatch(/(file|https?):\/\//);
  expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(1);
  const fontNames = [...pdf.matchAll(/\/BaseFont \/\w+\+([A-Za-z]+)/g)].map(([, name]) => name);
  expect(new Set(fontNames)).toEqual(new Set(["Inter", "NotoNastaliqUrdu", "NotoSansDevanagari"]));
});

test("fits the link page into 320 pixels with long text and a large total", async ({ openPhone }) => {
  const { api } = await createAccount({ role: "studio", name: "W".repeat(120) });
  const items = [buildQuotationItem("W".repeat(120), 100_000, 9_999_999)];
  const url = await sendQuotation(api, await createQuotation(api, { title: "W".repeat(120), items }));

  const { page } = await openPhone({ url, width: 320 });

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});
