import fs from "node:fs";

import { createAccount, expect, getApiUrl, openRoute, signInDemoAccount, test } from "./support";
import { chooseBackupFile, confirmRestore } from "./support/backups";
import { createClient } from "./support/khata";

test("backs up, refuses a truncated copy, restores and undoes", async ({ openPhone }) => {
  const account = await createAccount({ role: "studio" });
  await createClient(account, "Omar Siddiqui");
  const { page, t } = await openPhone({ account });
  const laterClient = page.getByText("Zara Sheikh").filter({ visible: true });
  await openRoute(page, "Backup");
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Create a backup" }).click();
  const backup = fs.readFileSync(await (await download).path());
  await createClient(account, "Zara Sheikh");

  await chooseBackupFile(page, t, backup.subarray(0, backup.length / 2));
  await expect(page.getByText("This file is incomplete or damaged.")).toBeVisible();

  await chooseBackupFile(page, t, backup);
  await expect(page.getByText("1 to remove")).toBeVisible();
  await confirmRestore(page, t);
  await openRoute(page, "Khata");
  await expect(page.getByText("Omar Siddiqui").filter({ visible: true })).toBeVisible();
  await expect(laterClient).toBeHidden();

  await openRoute(page, "Backup");
  await page.getByRole("button", { name: "Undo the last restore" }).click();
  await confirmRestore(page, t);
  await openRoute(page, "Khata");
  await expect(laterClient).toBeVisible();
});

test("a demo studio's backup passes validation in its own account and in a new one", async ({ request }) => {
  const studio = await signInDemoAccount("lahore-studio");
  const backup = await request.get(`${getApiUrl()}/backup`, {
    headers: { authorization: `Bearer ${studio.token}` },
  });

  for (const { token } of [studio, await createAccount({ role: "studio" })]) {
    const preview = await request.post(`${getApiUrl()}/restore-files`, {
      headers: { authorization: `Bearer ${token}` },
      data: await backup.body(),
    });
    expect(await preview.json()).toHaveProperty("changes");
  }
});
