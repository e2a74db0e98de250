import { defineConfig } from "@playwright/test";

export default defineConfig({
  outputDir: "../../test-results/faults",
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  reporter: "list",
  timeout: 300_000,
  expect: { timeout: 60_000 },
});
