import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { api } from "@/api/client";
import { IconButton } from "@/components/IconButton";
import { radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const count = api.useQuery("get", "/notifications/unread-count").data?.count ?? 0;
  return (
    <View>
      <IconButton
        icon="notifications"
        background="card"
        label={count > 0 ? t("common.unreadNotifications", { count }) : t("common.notifications")}
        onPress={() => navigation.navigate("Notifications")}
      />
      {count > 0 && (
        <View style={[styles.dot, { backgroundColor: colors.error, borderColor: colors.card }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: "absolute",
    top: spacing.sm,
    end: spacing.sm,
    width: spacing.md,
    height: spacing.md,
    borderWidth: 2,
    borderRadius: radii.full,
    pointerEvents: "none",
  },
});
