import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import type { IconName } from "@/constants/icons";
import { getTint, radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type Tone = "success" | "warning" | "error" | "info" | "neutral";

interface StatusPillProps {
  label: string;
  /** `overlay` is for a pill on a photo. */
  tone?: Tone | "overlay";
  icon?: IconName;
}

export function StatusPill({ label, tone = "neutral", icon }: StatusPillProps): ReactElement {
  const { colors } = useTheme();
  const color = tone === "overlay" ? "white" : tone === "neutral" ? "text" : tone;
  const backgroundColor =
    tone === "overlay" ? colors.scrim : getTint(colors[tone === "neutral" ? "secondary" : tone]);
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={sizes.iconSmall} color={color} />}
        <AppText variant="pill" color={color}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its label in a column, and centred in a row.
  container: { flexDirection: "row", alignItems: "center" },
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
