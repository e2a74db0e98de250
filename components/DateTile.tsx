import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { brandColors, radii, sizes, spacing } from "@/constants/theme";
import { formatDate } from "@/utils/dateFormat";
import type { IsoDate } from "@/utils/dates";

export function DateTile({ date }: { date: IsoDate }): ReactElement {
  return (
    <View style={styles.tile}>
      <AppText variant="pill" color="gold" align="center" maxFontSizeMultiplier={1.4}>
        {formatDate(date, "shortMonth")}
      </AppText>
      <AppText variant="price" color="white" align="center" maxFontSizeMultiplier={1.4}>
        {Number(date.slice(8))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.dateTile,
    minHeight: sizes.control,
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: brandColors.emerald,
  },
});
