import type { Page } from "@playwright/test";
import type { SharedItem } from "@/dev/browser/share";
import { buildRouteState, type RouteName, type RouteParams } from "@/dev/testing/routeState";
import type { navigationRef } from "@/navigation/navigationRef";

/** What the dev entry exposes to the tests. */
declare const lamha: { navigationRef: typeof navigationRef; sharedItems: SharedItem[] };

const STARTUP_TIMEOUT_MS = 90_000;

export async function waitUntilAppReady(page: Page): Promise<void> {
  await page.waitForFunction(() => "lamha" in window && lamha.navigationRef.isReady(), null, {
    timeout: STARTUP_TIMEOUT_MS,
  });
}

/** Shows the route `name` above the tabs, closing any other open screen. */
export async function openRoute<Name extends RouteName>(
  page: Page,
  name: Name,
  params?: RouteParams[Name],
): Promise<void> {
  await waitUntilAppReady(page);
  const rootState = await page.evaluate(() => lamha.navigationRef.getRootState());
  await page.evaluate(
    (state) => lamha.navigationRef.resetRoot(state),
    buildRouteState(rootState, name, params),
  );
}

/** Returns the names of the screens that the current account can open. */
export async function listRouteNames(page: Page): Promise<string[]> {
  const rootState = await page.evaluate(() => lamha.navigationRef.getRootState());
  if (!rootState) throw new Error("The navigator is not mounted.");
  const { routeNames, routes } = rootState;
  const navigatorNames = routes.filter((route) => route.state).map((route) => route.name);
  const nestedNames = routes.flatMap((route) => route.state?.routeNames ?? []);
  return [...routeNames.filter((name) => !navigatorNames.includes(name)), ...nestedNames];
}

/** Returns everything that the app has handed to the share sheet since it loaded. */
export function getSharedItems(page: Page): Promise<SharedItem[]> {
  return page.evaluate(() => lamha.sharedItems);
}
