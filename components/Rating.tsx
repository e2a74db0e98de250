import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { sizes, spacing } from "@/constants/theme";

export const STAR_VALUES = [1, 2, 3, 4, 5];

/** An average with its count, or "New" without reviews. */
export function Rating({ average, count }: { average: number | null; count: number }): ReactElement {
  const { t } = useTranslation();
  if (average === null || count === 0) {
    return (
      <AppText variant="secondary" color="secondary">
        {t("common.rating.none")}
      </AppText>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t("common.rating.label", { average: average.toFixed(1) })}
      style={styles.row}
    >
      <Icon name="star" size={sizes.iconSmall} color="star" />
      <AppText variant="caption">{average.toFixed(1)}</AppText>
      <AppText variant="secondary" color="secondary">{`(${count})`}</AppText>
    </View>
  );
}

/** The stars of one review. */
export function Stars({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("common.rating.stars", { count })} style={styles.row}>
      {STAR_VALUES.map((value) => (
        <Icon
          key={value}
          name={value <= count ? "star" : "star-outline"}
          size={sizes.iconSmall}
          color="star"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs / 2 },
});
