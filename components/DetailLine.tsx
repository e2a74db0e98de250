import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { type ColorName, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface DetailLineProps {
  label: string;
  value: string;
  color?: ColorName;
  isTotal?: boolean;
}

/** A label and its value on one line of a card, as in a bill. */
export function DetailLine({ label, value, color, isTotal }: DetailLineProps): ReactElement {
  const variant = isTotal ? "price" : "body";
  return (
    <View style={styles.line}>
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={variant} color={color} align="end" isTabular style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useTheme().colors.divider }]} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.xs / 2 },
  label: { flex: 1 },
  value: { maxWidth: "60%" },
  divider: { height: StyleSheet.hairlineWidth },
});
