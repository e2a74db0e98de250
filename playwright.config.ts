import { defineConfig } from "@playwright/test";
import { browserConfig } from "./e2e/support/config";

export default defineConfig(browserConfig, {
  testDir: "e2e",
  testMatch: "*.spec.ts",
  testIgnore: ["**/e2e/faults/**", "**/e2e/screenshots/**"],
  outputDir: "test-results/e2e",
});
