import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { brandColors, radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface ProgressBarProps {
  fraction: number;
  /** Read by screen readers. */
  label: string;
  isOnBrand?: boolean;
}

export function ProgressBar({ fraction, label, isOnBrand }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: isOnBrand ? colors.trackOnBrand : colors.chip }]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: "stretch", height: spacing.sm - 2, borderRadius: radii.full, overflow: "hidden" },
  fill: { height: "100%", borderRadius: radii.full, backgroundColor: brandColors.gold },
});
