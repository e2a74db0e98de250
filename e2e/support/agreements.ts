import type { Page } from "@playwright/test";
import type { Schemas } from "@/api/types";
import { getBuiltInTemplate } from "@/utils/agreements/templates";
import { listPlaceholders } from "@/utils/agreements/text";
import { type ApiClient, readData, readSentCode } from "./api";
import { createQuotation, findQuotation } from "./quotations";

/** Creates a complete draft of the English client template for Omar Siddiqui, and returns its id. */
export async function createAgreement(
  api: ApiClient,
  overrides: Partial<Schemas["AgreementInput"]> = {},
): Promise<string> {
  const quotationId = await createQuotation(api);
  const { clientId } = await findQuotation(api, ({ id }) => id === quotationId);
  const { language, title, body: templateBody } = getBuiltInTemplate("client", "en");
  const fieldValues = Object.fromEntries(
    listPlaceholders(templateBody).map((name) => [name, "As discussed"]),
  );
  const body = { clientId, language, title, templateBody, fieldValues, ...overrides };
  const id = crypto.randomUUID();
  await api.PUT("/agreements/{id}", { params: { path: { id } }, body });
  return id;
}

/** Returns the path of the agreement's link page. */
export async function sendAgreement(api: ApiClient, id: string): Promise<string> {
  const { linkUrl } = await readData(api.POST("/agreements/{id}/link", { params: { path: { id } } }));
  return new URL(linkUrl ?? "").pathname;
}

export async function drawSignature(page: Page): Promise<void> {
  const pad = page.locator("canvas");
  await pad.hover({ position: { x: 40, y: 110 } });
  await page.mouse.down();
  for (let step = 1; step <= 6; step += 1) {
    await pad.hover({ position: { x: 40 + step * 30, y: step % 2 === 0 ? 110 : 50 } });
  }
  await page.mouse.up();
}

/** Submits Hira's request for a mehndi from the open form, and returns her new e-mail address. */
export async function submitBookingForm(page: Page): Promise<string> {
  const identifier = `hira.${crypto.randomUUID().slice(0, 8)}@example.com`;
  const fields = { "event.name": "Mehndi", "event.date": "2099-03-10", name: "Hira Anwar", identifier };
  for (const [name, value] of Object.entries(fields)) await page.locator(`input[name="${name}"]`).fill(value);
  await page.locator("button[value=send]").click();
  await page.locator("#code").waitFor();
  return identifier;
}

export async function confirmCode(page: Page, identifier: string): Promise<void> {
  await page.locator("#code").fill(await readSentCode(identifier));
  await page.locator("button[value=confirm]").click();
  await page.waitForURL(/\/me\?/);
}
