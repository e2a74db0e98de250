import type { ScreenshotDefinition } from "./runner/definitions";

const DESKTOP_VIEWPORT = { width: 1100, height: 720 };

function definePage(name: string, page: string, shouldOpenFirstRow = false): ScreenshotDefinition {
  return {
    name,
    account: null,
    url: `/dev/staff-sign-in?page=${encodeURIComponent(page)}`,
    steps: async ({ page: browserPage, language }) => {
      // The console has one language, so the Urdu variant shows its narrow layout instead.
      if (language !== "ur") await browserPage.setViewportSize(DESKTOP_VIEWPORT);
      if (shouldOpenFirstRow) await browserPage.getByRole("listitem").first().click();
    },
  };
}

export const screenshots: ScreenshotDefinition[] = [
  { name: "sign-in", account: null, url: "/staff/sign-in" },
  definePage("verifications", "verifications"),
  definePage("verification", "verifications", true),
  definePage("reports", "reports"),
  definePage("report", "reports", true),
  definePage("ticket", "tickets?status=answered", true),
  definePage("user", "users?text=Noor", true),
  definePage("audit", "audit"),
];
