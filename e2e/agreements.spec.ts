import { gzipSync } from "node:zlib";
import type { Page } from "@playwright/test";
import { createAccount, expect, getApiUrl, getSharedItems, openRoute, test } from "./support";
import { createAgreement, drawSignature, sendAgreement } from "./support/agreements";
import { createQuotation } from "./support/quotations";

const getButton = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

async function waitForSharedItem(page: Page) {
  await expect.poll(async () => (await getSharedItems(page)).length).toBe(1);
  return (await getSharedItems(page))[0];
}

test("the client signs by link and the owner's screen shows it", async ({ openPhone }) => {
  const account = await createAccount({ role: "studio" });
  const { page: owner } = await openPhone({ account });
  await openRoute(owner, "Agreement", { agreementId: await createAgreement(account.api) });
  await getButton(owner, "Share link").click();
  const { text } = await waitForSharedItem(owner);
  const { page: client } = await openPhone({ url: /\/a\/\w+/.exec(text)[0] });

  await drawSignature(client);
  await getButton(client, "Agree and sign").click();

  await expect(client.getByRole("status")).toContainText("This agreement is signed");
  await expect(getVisibleText(owner, "Signed by Omar Siddiqui")).toBeVisible();
});

test("refuses a cleared signature on the link page", async ({ openPhone }) => {
  const { api } = await createAccount({ role: "studio" });
  const { page } = await openPhone({ url: await sendAgreement(api, await createAgreement(api)) });
  await drawSignature(page);

  await getButton(page, "Clear").click();
  await getButton(page, "Agree and sign").click();

  await expect(page.getByRole("alert")).toHaveText("Draw your signature in the box.");
  await expect(page.getByRole("alert")).toBeInViewport();
});

test("signs on the owner's phone and shares a self-contained signed copy", async ({ openPhone }) => {
  const account = await createAccount({ role: "studio" });
  const { page } = await openPhone({ account });
  await openRoute(page, "Agreement", { agreementId: await createAgreement(account.api) });
  await getButton(page, "Sign in person").click();

  await drawSignature(page);
  await getButton(page, "Agree and sign").click();
  await expect(getVisibleText(page, "Signed by Omar Siddiqui")).toBeVisible();
  await getButton(page, "Share PDF").click();

  const { html } = await waitForSharedItem(page);
  expect(html).toMatch(/class="signature" src="data:image\/png/);
  expect(html).not.toMatch(/(file|https?):\/\//);
});

test("fills a new agreement from its quotation", async ({ openPhone }) => {
  const account = await createAccount({ role: "studio" });
  const quotationId = await createQuotation(account.api);
  const { page } = await openPhone({ account });

  await openRoute(page, "AgreementForm", { quotationId });

  await expect(page.getByLabel("Fee", { exact: true })).toHaveValue("Rs\u00a080,000");
});

test("makes an agreement from an own template", async ({ openPhone }) => {
  const { page } = await openPhone({ account: await createAccount({ role: "studio" }) });
  await openRoute(page, "AgreementTemplates");
  await page.getByRole("button", { name: "New template" }).click();
  await page.getByLabel("Title").fill("Pre-wedding");
  await page.getByLabel("Wording").fill("A shoot at {{venue}} for {{fee}}.");
  await getButton(page, "Save").click();
  await expect(page.getByRole("button", { name: /Pre-wedding/ })).toBeVisible();

  await openRoute(page, "AgreementForm");
  await page.getByRole("button", { name: /^Template:/ }).click();
  await page.getByRole("radio", { name: "Pre-wedding" }).click();
  await getButton(page, "Client: Choose").click();
  await page.getByLabel("Search, or type a new name").fill("Zara");
  await page.getByRole("button", { name: "Add “Zara”" }).click();
  await page.getByLabel("venue").fill("Shalimar Bagh");
  await page.getByLabel("Fee", { exact: true }).fill("1.5 lakh");
  await getButton(page, "Save and preview").click();

  await expect(getVisibleText(page, "A shoot at Shalimar Bagh for Rs 1,50,000.")).toBeVisible();
});

test("keeps the link page within 30 kB compressed, from its own origin", async ({ browser }) => {
  const { api } = await createAccount({ role: "studio" });
  const path = await sendAgreement(api, await createAgreement(api));
  const page = await browser.newPage();
  const responses = [];
  page.on("response", (response) => responses.push(response));

  await page.goto(getApiUrl() + path);

  const code = responses.filter((response) =>
    ["document", "stylesheet", "script"].includes(response.request().resourceType()),
  );
  const sizes = await Promise.all(
    code.map(async (response) => gzipSync(await response.body(), { level: 1 }).length),
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(30_000);
  expect(responses.filter((response) => !response.url().startsWith(getApiUrl()))).toEqual([]);
  await page.close();
});

test("fits the link page into 320 pixels with long text", async ({ openPhone }) => {
  const { api } = await createAccount({ role: "studio", name: "W".repeat(120) });
  const id = await createAgreement(api, { title: "W".repeat(120), templateBody: "W".repeat(500) });

  const { page } = await openPhone({ url: await sendAgreement(api, id), width: 320 });

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});
