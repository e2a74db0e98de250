import { act, render, waitFor } from "@testing-library/react-native";
import { App } from "@/App";
import { queryClient } from "@/api/queryClient";
import type { Language } from "@/constants/languages";
import { navigationRef } from "@/navigation/navigationRef";
import type { Account } from "@/stores/auth";
import { buildAccount } from "./accounts";
import { buildRouteState, type RouteName, type RouteParams } from "./routeState";
import { TestApi } from "./testApi";
import { createTestServices, TEST_API_URL, type TestServices } from "./testServices";

interface RenderOptions {
  /** The signed-in user, a Lahore studio by default. With null, nobody is signed in. */
  account?: Account | null;
  language?: Language;
  api?: TestApi;
  /** From `createTestServices(api)`, to arrange the device before the screen opens. */
  services?: TestServices;
}

// Cache timers would outlive the test, and a retry's delay would only slow it down.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity, retryDelay: 0 },
  mutations: { ...mutations, gcTime: Infinity },
});

/** Renders the whole app and opens the route `name`. Query it through Testing Library's `screen`. */
export async function renderScreen<Name extends RouteName>(
  name: Name,
  params?: RouteParams[Name],
  options: RenderOptions = {},
): Promise<{ api: TestApi; services: TestServices }> {
  const { account = buildAccount(), language = "en", api = new TestApi() } = options;
  const services = options.services ?? createTestServices(api);
  queryClient.clear();
  await services.keyValue.write("preferences", JSON.stringify({ language, theme: "light" }));
  if (account) await services.session.write({ token: "test-token", user: account });

  await render(<App services={services} apiUrl={TEST_API_URL} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => navigationRef.resetRoot(buildRouteState(navigationRef.getRootState(), name, params)));
  return { api, services };
}
