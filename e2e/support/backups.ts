import fs from "node:fs";
import path from "node:path";

import type { Page } from "@playwright/test";

import type { Phone } from "./phone";

export function readVersion1Backup(): Buffer {
  return fs.readFileSync(path.join(__dirname, "../../server/tests/api/backups/version-1.jsonl"));
}

export async function chooseBackupFile(page: Page, t: Phone["t"], buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: t("backups.chooseFile") }).click();
  await (await fileChooser).setFiles({ name: "lamha-backup.jsonl.gz", mimeType: "application/gzip", buffer });
}

export async function confirmRestore(page: Page, t: Phone["t"]): Promise<void> {
  await page.getByRole("heading", { name: t("backups.preview.title") }).waitFor();
  await page.getByRole("button", { name: t("backups.restore"), exact: true }).click();
  await page.getByRole("button", { name: t("backups.confirm.action"), exact: true }).click();
  await page.getByText(t("backups.otherPhones")).waitFor();
}
