import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Header, type HeaderProps } from "@/components/layout/Header";
import { OfflineBanner } from "@/components/layout/OfflineBanner";
import { useTheme } from "@/hooks/useTheme";

/** The background, top inset and offline banner of every screen. */
export function ScreenFrame({ header, children }: { header?: ReactNode; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { backgroundColor: colors.screen, paddingTop: insets.top }]}>
      {header}
      <OfflineBanner />
      {children}
    </View>
  );
}

/** A pushed screen. Its children are usually a `Toolbar`, then a `Body` or a list, then a `Footer`. */
export function Screen({ children, ...header }: HeaderProps & { children: ReactNode }): ReactElement {
  return <ScreenFrame header={<Header {...header} />}>{children}</ScreenFrame>;
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
