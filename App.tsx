import { useFonts } from "expo-font";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";

import { connectQueryClient } from "@/api/queryClient";
import { AppProviders } from "@/components/AppProviders";
import { fontAssets } from "@/constants/fonts";
import { RootNavigator } from "@/navigation/RootNavigator";
import { registerServices } from "@/services/registry";
import type { Services } from "@/services/types";
import { restoreSession } from "@/stores/auth";
import { watchConnectivity } from "@/stores/connection";
import { restorePreferences } from "@/stores/preferences";

interface AppProps {
  services: Services;
  apiUrl: string;
  /** Rendered above the screens. */
  overlay?: ReactNode;
}

/** Start-up reads only the device's storage, so the app opens without a network. */
export function App({ services, apiUrl, overlay }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    registerServices(services, apiUrl);
    void Promise.allSettled([restorePreferences(), restoreSession()]).then(() => setIsRestored(true));
    const unsubscribers = [watchConnectivity(), connectQueryClient()];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [services, apiUrl]);

  if (!isRestored || !(areFontsLoaded || fontError)) return null;
  return (
    <AppProviders>
      <RootNavigator />
      {overlay}
    </AppProviders>
  );
}
