import { createAccount } from "../support";
import type { ScreenshotDefinition } from "./runner/definitions";

export const screenshots: ScreenshotDefinition[] = [
  { name: "settings", route: "Settings", account: "lahore-studio", height: 1250 },
  {
    name: "sign-out",
    route: "Settings",
    account: "lahore-studio",
    steps: ({ page, t }) =>
      page.getByRole("button", { name: t("settings.signOut.title"), exact: true }).click(),
  },
  { name: "notifications", route: "NotificationSettings", account: "lahore-studio" },
  {
    name: "phone",
    route: "ChangeContact",
    account: "lahore-studio",
    params: async () => ({ kind: "phone" }),
  },
  {
    name: "email-code",
    route: "ChangeContact",
    account: () => createAccount({ role: "studio" }),
    params: async () => ({ kind: "email" }),
    steps: async ({ page, t }) => {
      await page
        .getByLabel(t("settings.contact.email"))
        .fill(`${crypto.randomUUID().slice(0, 8)}@example.com`);
      await page.getByRole("button", { name: t("auth.sendCode") }).click();
      await page.getByLabel(t("auth.code")).waitFor();
    },
  },
  { name: "credits", route: "Credits", account: "lahore-studio" },
  { name: "privacy-page", account: null, url: async ({ language }) => `/legal/privacy?lang=${language}` },
];
