import { createAccountWithoutProfile } from "../support";
import type { ScreenshotDefinition } from "./runner/definitions";

export const screenshots: ScreenshotDefinition[] = [
  { name: "sign-in", route: "SignIn", account: null },
  {
    name: "sign-in-invalid-number",
    route: "SignIn",
    account: null,
    steps: async ({ page, t }) => {
      await page.getByRole("textbox", { name: t("auth.phone") }).fill("301 23");
      await page.getByRole("button", { name: t("auth.sendCode") }).click();
      await page.getByText(t("common.errors.invalid")).waitFor();
    },
  },
  {
    name: "verify-code",
    route: "VerifyCode",
    account: null,
    params: { identifier: "+923012345678", country: "PK", resendAfterSeconds: 30 },
  },
  { name: "choose-role", route: "ChooseRole", account: createAccountWithoutProfile },
  {
    name: "choose-city",
    route: "ChooseCity",
    account: createAccountWithoutProfile,
    params: { role: "studio" },
  },
];
