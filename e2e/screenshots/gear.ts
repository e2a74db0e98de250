import { createAccount, readData } from "../support";
import type { ScreenshotDefinition } from "./runner/definitions";

export const screenshots: ScreenshotDefinition[] = [
  { name: "list", route: "MyGear", account: "lahore-studio" },
  { name: "empty", route: "MyGear", account: () => createAccount({ role: "studio" }) },
  {
    name: "item",
    route: "GearItem",
    account: "lahore-studio",
    params: async ({ api }) => ({ gearId: (await readData(api.GET("/me/gear")))[0]?.id ?? "" }),
  },
  { name: "form", route: "GearForm", account: "lahore-studio", height: 1000 },
];
