import type { NavigationState, PartialState } from "@react-navigation/native";
import type { RootStackParamList, TabParamList } from "@/navigation/types";

export type RouteParams = RootStackParamList & TabParamList;
export type RouteName = keyof RouteParams;

/** Returns the state that shows the route `name` directly above the root stack's first screen, or in its tabs. */
export function buildRouteState(
  rootState: NavigationState | undefined,
  name: string,
  params?: object,
): PartialState<NavigationState> {
  if (!rootState) throw new Error("rootState is undefined: the navigator is not mounted.");
  const [firstRoute] = rootState.routes;
  if (!firstRoute || firstRoute.name === name) return { routes: [{ name, params }] };
  const baseRoute = { key: firstRoute.key, name: firstRoute.name };
  if (rootState.routeNames.includes(name)) return { routes: [baseRoute, { name, params }] };
  if (firstRoute.state?.routeNames?.includes(name)) {
    return { routes: [{ ...baseRoute, state: { routes: [{ name, params }] } }] };
  }
  throw new Error(
    `Route ${name} is not registered for this account. Registered: ${rootState.routeNames.join(", ")}`,
  );
}
