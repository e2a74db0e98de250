import { createAccount } from "../support";
import type { ScreenshotDefinition } from "./runner/definitions";

export const screenshots: ScreenshotDefinition[] = [
  { name: "business", route: "Business", account: "lahore-studio", height: 1320 },
  { name: "business-empty", route: "Business", account: () => createAccount({ role: "freelancer" }) },
];
