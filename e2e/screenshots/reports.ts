import { createAccount } from "../support";
import type { ScreenshotDefinition } from "./runner/definitions";

export const screenshots: ScreenshotDefinition[] = [
  { name: "reports", route: "Reports", account: "lahore-studio", height: 1600 },
  { name: "delete-account", route: "DeleteAccount", account: "lahore-studio" },
  {
    name: "delete-account-code",
    route: "DeleteAccount",
    account: () => createAccount({ role: "studio" }),
    steps: async ({ page, t }) => {
      await page.getByRole("button", { name: t("auth.sendCode") }).click();
      await page.getByLabel(t("auth.code")).waitFor();
    },
  },
  {
    name: "delete-account-page",
    account: null,
    url: async ({ language }) => `/delete-account?lang=${language}`,
  },
];
