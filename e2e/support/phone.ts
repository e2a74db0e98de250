import type { Browser, BrowserContext, BrowserContextOptions, Page } from "@playwright/test";
import type { Language } from "@/constants/languages";
import { getTranslator } from "@/locales/i18n";
import type { Session } from "@/stores/auth";
import { type ApiClient, createApiClient, type DemoKey, signInDemoAccount } from "./api";
import { waitUntilAppReady } from "./app";
import { getApiUrl, getAppUrl } from "./urls";

export const PHONE_HEIGHT = 844;

export interface PhoneOptions extends Pick<
  BrowserContextOptions,
  "deviceScaleFactor" | "geolocation" | "timezoneId"
> {
  /** Nobody is signed in by default. */
  account?: Session | DemoKey;
  language?: Language;
  theme?: "light" | "dark";
  width?: number;
}

export interface Phone {
  page: Page;
  context: BrowserContext;
  /** Sends requests as the phone's account. */
  api: ApiClient;
  /** Translates a key into the language that the phone started in. */
  t: ReturnType<typeof getTranslator>;
  /** The uncaught errors of the phone's pages. */
  pageErrors: Error[];
}

/** Creates a browser context with its own storage and a blank page. Location is granted only with `geolocation`. */
export async function createPhone(browser: Browser, options: PhoneOptions): Promise<Phone> {
  const { account, language = "en", theme = "light", width = 390, ...contextOptions } = options;
  const session = typeof account === "string" ? await signInDemoAccount(account) : account;
  const localStorage = [
    { name: "lamha.apiUrl", value: getApiUrl() },
    { name: "lamha.preferences", value: JSON.stringify({ language, theme }) },
    {
      name: "lamha.session",
      value: JSON.stringify(session ? { token: session.token, user: session.user } : null),
    },
  ];
  const context = await browser.newContext({
    viewport: { width, height: PHONE_HEIGHT },
    isMobile: true,
    hasTouch: true,
    locale: language,
    colorScheme: theme,
    reducedMotion: "reduce",
    timezoneId: "Asia/Karachi",
    permissions: options.geolocation ? ["geolocation"] : [],
    storageState: { cookies: [], origins: [{ origin: getAppUrl(), localStorage }] },
    ...contextOptions,
  });
  const pageErrors: Error[] = [];
  context.on("weberror", (webError) => pageErrors.push(webError.error()));
  const page = await context.newPage();
  return { page, context, api: createApiClient(session?.token), t: getTranslator(language), pageErrors };
}

/** Loads the app. Rejects at once with the page's error if it crashes on start-up. */
export async function launchApp({ page }: Phone): Promise<void> {
  const crash = new Promise<never>((_resolve, reject) => page.once("pageerror", reject));
  await Promise.race([page.goto(getAppUrl()).then(() => waitUntilAppReady(page)), crash]);
}

/** Throws the first uncaught error of `phones`, if there is one. */
export function assertNoPageErrors(phones: Phone[]): void {
  const [error] = phones.flatMap((phone) => phone.pageErrors);
  if (error) throw new Error(`Uncaught error in the page: ${error.stack || error.message}`);
}
