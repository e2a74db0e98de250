import type { PlaywrightTestConfig } from "@playwright/test";
import { findChromium } from "@/scripts/lib/chromium";

/** What the end-to-end tests and the screenshots share. The timeouts allow for two busy cores. */
export const browserConfig: PlaywrightTestConfig = {
  globalSetup: require.resolve("./globalSetup"),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  retries: 0,
  reporter: "list",
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    navigationTimeout: 90_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] },
  },
};
