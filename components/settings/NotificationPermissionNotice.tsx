import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { useAction } from "@/hooks/useAction";
import { getServices } from "@/services/registry";

/** Shown until the system allows notifications. It checks again on return from the system settings. */
export function NotificationPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { notifications, system } = getServices();
  const { data: status, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => getServices().notifications.getPermission(),
    staleTime: 0,
  });
  const allowNotifications = useAction(async () => {
    await (status === "denied" ? system.openSettings() : notifications.requestPermission());
    await refetch();
  });

  if (status === undefined || status === "granted") return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t("common.permissions.notifications.title")}
      message={t("settings.notifications.permissionReason")}
      action={{
        label: t(status === "denied" ? "common.permissions.openSettings" : "settings.notifications.allow"),
        onPress: allowNotifications.run,
      }}
    />
  );
}
