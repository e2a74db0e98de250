import fs from "node:fs";
import path from "node:path";
import type { PlaywrightTestConfig } from "@playwright/test";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executable = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => fs.existsSync(candidate));
  if (!executable) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return executable;
}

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
