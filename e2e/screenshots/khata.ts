import { createAccount, type DemoKey, signInDemoAccount } from "@/e2e/support";
import { createSyncedDevice } from "@/e2e/support/khata";

import type { CaptureContext, ScreenshotDefinition } from "./runner/definitions";

async function findClient(account: DemoKey, name: string): Promise<{ clientId: string }> {
  const device = await createSyncedDevice(await signInDemoAccount(account));
  const client = (await device.listRecords("client")).find((record) => record.name === name);
  if (!client) throw new Error(`The demo account ${account} has no client named ${name}`);
  return { clientId: client.id };
}

const findOmar = (): Promise<{ clientId: string }> => findClient("lahore-studio", "Omar Siddiqui");
const createStudio = (): ReturnType<typeof createAccount> => createAccount({ role: "studio" });

async function addClient({ page, t }: CaptureContext): Promise<void> {
  await page.getByRole("textbox", { name: t("khata.form.name") }).fill("Omar Siddiqui");
  await page.getByRole("button", { name: t("common.save") }).click();
  await page.getByRole("button", { name: t("khata.client.add.charge") }).waitFor();
}

async function addCharge({ page, t }: CaptureContext): Promise<void> {
  await page.getByRole("button", { name: t("khata.client.add.charge") }).click();
  await page.getByRole("textbox", { name: /Omar/ }).fill("1.3 lakh");
  await page.getByRole("button", { name: t("common.save") }).click();
}

/** Answers one request with a new epoch's first page, and fails the rest. */
async function startPartialDownload(page: CaptureContext["page"]): Promise<void> {
  const device = await createSyncedDevice(await signInDemoAccount("lahore-studio"));
  const { body } = await device.postSync({ cursor: 0, operations: [] });
  const remainingCount = Object.values(body?.records ?? {}).flat().length;
  await page.route("**/sync", (route) => route.abort());
  await page.route("**/sync", (route) => route.fulfill({ json: { ...body, remainingCount } }), { times: 1 });
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}

export const screenshots: ScreenshotDefinition[] = [
  { name: "clients", route: "Khata", account: "lahore-studio", height: 1100 },
  { name: "crew", route: "Khata", account: "lahore-studio", params: { kind: "crew" } },
  { name: "ledger", route: "KhataClient", account: "lahore-studio", params: findOmar, height: 1100 },
  { name: "client-form", route: "ClientForm", account: "lahore-studio", params: findOmar },
  {
    name: "add-charge",
    route: "LedgerEntryForm",
    account: "lahore-studio",
    params: async () => ({ ...(await findOmar()), type: "charge" }),
  },
  {
    name: "add-received",
    route: "LedgerEntryForm",
    account: "lahore-studio",
    params: async () => ({ ...(await findOmar()), type: "received" }),
    steps: ({ page }) => page.getByRole("textbox", { name: /Omar/ }).fill("130000"),
  },
  {
    name: "payment-reminder",
    route: "KhataClient",
    account: "lahore-studio",
    params: findOmar,
    steps: ({ page, t }) => page.getByRole("button", { name: t("khata.reminder.title") }).click(),
  },
  {
    name: "client-picker",
    route: "QuotationForm",
    account: "lahore-studio",
    steps: async ({ page, t }) => {
      await page.getByRole("button", { name: `${t("quotations.client")}: ${t("common.choose")}` }).click();
      await page.getByLabel(t("khata.picker.search")).fill("Mar");
    },
  },
  { name: "empty", route: "Khata", account: createStudio },
  { name: "ledger-empty", route: "ClientForm", account: createStudio, steps: addClient },
  {
    name: "ledger-unsynced",
    route: "ClientForm",
    account: createStudio,
    steps: async (phone) => {
      await addClient(phone);
      await phone.context.setOffline(true);
      await addCharge(phone);
      await phone.page.getByText(phone.t("sync.status.pending")).waitFor();
    },
  },
  {
    name: "first-download",
    route: "Khata",
    account: createStudio,
    steps: async ({ page, t }) => {
      await startPartialDownload(page);
      await page.getByText(t("sync.download.title")).filter({ visible: true }).waitFor();
    },
  },
  { name: "issues-empty", route: "SyncIssues", account: "lahore-studio" },
  {
    name: "issues",
    route: "ClientForm",
    account: createStudio,
    steps: async (phone) => {
      await addClient(phone);
      await phone.page.route("**/sync", (route) =>
        route.continue({
          postData: route
            .request()
            .postData()
            ?.replace(/"date":"\d{4}/, '"date":"2999'),
        }),
      );
      await addCharge(phone);
      await phone.page.getByRole("button", { name: phone.t("sync.issues.review") }).click();
      await phone.page.getByText(phone.t("khata.errors.entry_date_in_future")).waitFor();
    },
  },
];
