import { defineConfig } from "@playwright/test";

export default defineConfig({
  outputDir: "../../test-results/faults",
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  reporter: "list",
  // The first test may have to build the server.
  timeout: 900_000,
  expect: { timeout: 30_000 },
});
