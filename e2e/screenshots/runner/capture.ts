import { type Browser, expect } from "@playwright/test";
import { openRoute } from "@/e2e/support/app";
import { createPhone, launchApp, type Phone, PHONE_HEIGHT } from "@/e2e/support/phone";
import { getApiUrl } from "@/e2e/support/urls";
import type { CaptureContext, ScreenshotDefinition, State, Variant } from "./definitions";
import { trackNetworkIdleTime } from "./networkIdle";

const QUIET_PERIOD_MS = 500;
// Longer than the delay before the app retries a failed query.
const RETRY_QUIET_PERIOD_MS = 1500;

export interface CapturePhone extends CaptureContext {
  getNetworkIdleTime: () => number;
}

export async function createCapturePhone(
  browser: Browser,
  account: ScreenshotDefinition["account"],
  variant: Variant,
  width: number,
): Promise<CapturePhone> {
  const phone = await createPhone(browser, {
    ...variant,
    account: typeof account === "function" ? await account() : (account ?? undefined),
    width,
    deviceScaleFactor: 1.5,
  });
  return { ...phone, language: variant.language, getNetworkIdleTime: trackNetworkIdleTime(phone.page) };
}

/** Waits until the page has neither changed nor, unless `state` is "loading", used the network for a while. */
async function waitUntilSettled({ page, getNetworkIdleTime }: CapturePhone, state?: State): Promise<void> {
  const quietPeriod = state === "error" ? RETRY_QUIET_PERIOD_MS : QUIET_PERIOD_MS;
  let previousText: string | undefined;
  async function isSettled(): Promise<boolean> {
    const text = await page.evaluate(() => document.fonts.ready.then(() => document.body.innerText));
    const isUnchanged = text === previousText;
    previousText = text;
    return isUnchanged && (state === "loading" || getNetworkIdleTime() >= quietPeriod);
  }
  await expect.poll(isSettled, { intervals: [QUIET_PERIOD_MS], message: "The page must settle" }).toBe(true);
}

async function interceptApi({ context }: Phone, state: State): Promise<void> {
  const isApiUrl = (url: URL): boolean => url.port === new URL(getApiUrl()).port;
  await context.route(isApiUrl, async (route) => {
    if (state === "error")
      await route.fulfill({ status: 503, headers: { "Access-Control-Allow-Origin": "*" } });
  });
}

async function showRoute(
  phone: CapturePhone,
  definition: Extract<ScreenshotDefinition, { route: string }>,
  state?: State,
): Promise<void> {
  const { route, params } = definition;
  const resolvedParams = typeof params === "function" ? await params(phone) : params;
  if (state && state !== "offline") await interceptApi(phone, state);
  if (phone.page.url() === "about:blank") await launchApp(phone);
  if (state === "offline") {
    // The phone has synced before it loses its connection, and the preview has downloaded its fonts and SQLite.
    await waitUntilSettled(phone);
    await phone.context.setOffline(true);
  }
  await openRoute(phone.page, route, resolvedParams);
}

/** Shows `definition` on `phone`, with every API request held, failed or dropped according to `state`. */
export async function showDefinition(
  phone: CapturePhone,
  definition: ScreenshotDefinition,
  state?: State,
): Promise<void> {
  const { page } = phone;
  await page.setViewportSize({
    width: page.viewportSize()?.width ?? 0,
    height: definition.height ?? PHONE_HEIGHT,
  });
  if ("url" in definition) {
    const url = typeof definition.url === "function" ? await definition.url(phone) : definition.url;
    await page.goto(new URL(url, getApiUrl()).href);
  } else {
    await showRoute(phone, definition, state);
  }
  await waitUntilSettled(phone, state);
  if (definition.steps) {
    await definition.steps(phone);
    await waitUntilSettled(phone);
  }
}
