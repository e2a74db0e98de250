import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { useConnection } from "@/stores/connection";

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isOnline, pendingChangeCount } = useConnection();
  if (isOnline) return null;
  return (
    <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor: colors.chip }]}>
      <Icon name="cloud-offline" size={spacing.lg} />
      <AppText variant="secondary">
        {pendingChangeCount > 0
          ? t("common.states.offlineBannerPending", { count: pendingChangeCount })
          : t("common.states.offlineBanner")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    marginBottom: spacing.sm,
  },
});
