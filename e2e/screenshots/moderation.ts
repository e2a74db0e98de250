import { createAccount } from "../support";
import type { ScreenshotDefinition } from "./runner/definitions";

export const screenshots: ScreenshotDefinition[] = [
  { name: "blocked", route: "BlockedUsers", account: "lahore-studio" },
  { name: "blocked-empty", route: "BlockedUsers", account: "jaipur-studio" },
  {
    name: "report",
    route: "Report",
    account: "lahore-studio",
    params: async () => ({
      targetType: "profile",
      targetId: (await createAccount({ role: "studio" })).user.id,
    }),
  },
];
