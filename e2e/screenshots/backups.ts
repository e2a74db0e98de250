import { createAccount, type TestAccount } from "../support";
import { chooseBackupFile, confirmRestore, readVersion1Backup } from "../support/backups";
import { createClient } from "../support/khata";
import type { ScreenshotDefinition } from "./runner/definitions";

async function createStudio(): Promise<TestAccount> {
  const account = await createAccount({ role: "studio" });
  await createClient(account, "Mariam Farooq");
  return account;
}

export const screenshots: ScreenshotDefinition[] = [
  { name: "start", route: "Backup", account: "lahore-studio" },
  {
    name: "refused",
    route: "Backup",
    account: createStudio,
    steps: async ({ page, t }) => {
      await chooseBackupFile(page, t, readVersion1Backup().subarray(0, 2_000));
      await page.getByText(t("backups.refused")).waitFor();
    },
  },
  {
    name: "preview",
    route: "Backup",
    account: createStudio,
    steps: async ({ page, t }) => {
      await chooseBackupFile(page, t, readVersion1Backup());
      await page.getByText(t("backups.preview.changes")).waitFor();
    },
  },
  {
    name: "restored",
    route: "Backup",
    account: createStudio,
    steps: async ({ page, t }) => {
      await chooseBackupFile(page, t, readVersion1Backup());
      await confirmRestore(page, t);
      await page.getByRole("button", { name: t("backups.undo.action") }).waitFor();
    },
  },
];
