import { focusManager, MutationCache, onlineManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

import { isRetryableError } from "@/api/errors";
import type { Unsubscribe } from "@/services/types";
import { useAuth } from "@/stores/auth";
import { useConnection } from "@/stores/connection";

const STALE_TIME_MS = 15_000;

export const queryClient: QueryClient = new QueryClient({
  // Any write may change any list, so each one refreshes the mounted queries.
  mutationCache: new MutationCache({
    onSuccess: (_data, _variables, _context, mutation) => {
      if (!mutation.meta?.skipsRefresh) void queryClient.invalidateQueries();
    },
  }),
  defaultOptions: {
    // With "always", a request made offline fails at once instead of waiting without feedback.
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) =>
        failureCount < 1 && isRetryableError(error) && useConnection.getState().isOnline,
    },
    mutations: { networkMode: "always" },
  },
});

/** Refetches on reconnection and on return to the foreground, and forgets everything when the user changes. */
export function connectQueryClient(): Unsubscribe {
  const appState = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );
  const unsubscribeConnection = useConnection.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline));
  const unsubscribeAuth = useAuth.subscribe((state, previous) => {
    if (state.session?.user.id !== previous.session?.user.id) queryClient.clear();
  });
  onlineManager.setOnline(useConnection.getState().isOnline);
  return () => {
    appState.remove();
    unsubscribeConnection();
    unsubscribeAuth();
  };
}
