import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { brandColors, radii, spacing } from "@/constants/theme";

const MAX_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View style={styles.badge}>
      <AppText variant="pill" color="ink" align="center" maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: spacing.gutter,
    minHeight: spacing.gutter,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: brandColors.gold,
  },
});
