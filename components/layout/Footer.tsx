import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

/** The bar that pins a screen's main actions to its bottom. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <View
      style={[styles.footer, { backgroundColor: colors.card, borderTopColor: colors.divider, paddingBottom }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
