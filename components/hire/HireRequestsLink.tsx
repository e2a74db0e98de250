import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useUnansweredHireRequestCount } from "@/api/hireRequests";
import { AppText } from "@/components/AppText";
import { CountBadge } from "@/components/CountBadge";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { sizes, spacing } from "@/constants/theme";

/** The link under the Hire tab's title, with the number of requests that wait for an answer. */
export function HireRequestsLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnansweredHireRequestCount();
  return (
    <Touchable
      onPress={() => navigation.navigate("HireRequests", count > 0 ? { direction: "received" } : undefined)}
      style={styles.link}
    >
      <AppText variant="caption" color="accent" numberOfLines={1}>
        {t("hire.requests.title")}
      </AppText>
      <CountBadge count={count} />
      <Icon name="chevron-forward" size={sizes.iconSmall} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
});
