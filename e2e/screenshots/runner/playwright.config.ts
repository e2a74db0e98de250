import { defineConfig } from "@playwright/test";
import { browserConfig } from "@/e2e/support/config";
import type { CaptureOptions } from "./fixtures";

export default defineConfig<CaptureOptions>(browserConfig, {
  outputDir: "../../../test-results/screenshots",
  // Each worker already drives three phones at once.
  workers: 1,
  projects: [
    { name: "390", grepInvert: /@state/, use: { width: 390 } },
    { name: "320", grepInvert: /@state/, use: { width: 320 }, default: false },
    { name: "390-states", grep: /@state/, use: { width: 390 }, default: false },
    { name: "320-states", grep: /@state/, use: { width: 320 }, default: false },
  ],
});
