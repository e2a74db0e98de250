import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { queryClient } from "@/api/queryClient";
import { OverlayHost } from "@/components/overlays/OverlayHost";
import { ErrorBoundary } from "@/components/states/ErrorBoundary";
import { useTheme } from "@/hooks/useTheme";
import { i18n } from "@/locales/i18n";

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.screen }]}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <ErrorBoundary>
                <OverlayHost>{children}</OverlayHost>
              </ErrorBoundary>
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
