import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  type Notification,
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
} from "@/api/notifications";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { NotificationRow } from "@/components/notifications/NotificationRow";
import { EmptyState } from "@/components/states/EmptyState";
import { useAccount, useToday } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { useOpenNotificationTarget } from "@/hooks/useOpenNotificationTarget";
import type { ScreenProps } from "@/navigation/types";
import { getLocalDate } from "@/utils/dates";

export default function NotificationsScreen({ navigation }: ScreenProps<"Notifications">): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const today = useToday();
  const notifications = useNotifications();
  const markRead = useMarkNotificationRead();
  const markAllRead = useAction(useMarkAllNotificationsRead().mutateAsync);
  const openTarget = useOpenNotificationTarget();
  const hasUnread = notifications.data?.pages.some(({ items }) => items.some(({ isRead }) => !isRead));

  function openNotification({ id, isRead, target }: Notification): void {
    if (!isRead) markRead.mutate(id);
    openTarget(target);
  }

  return (
    <Screen
      title={t("common.notifications")}
      action={
        hasUnread
          ? {
              icon: "checkmark-done",
              label: t("notifications.markAllRead"),
              onPress: () => markAllRead.run(),
            }
          : undefined
      }
    >
      <PagedList
        query={notifications}
        layout="rows"
        getKey={({ id }) => id}
        getSectionTitle={({ createdAt }) =>
          t(getLocalDate(createdAt, timeZone) === today ? "common.dates.today" : "notifications.earlier")
        }
        renderItem={(item) => <NotificationRow notification={item} onPress={() => openNotification(item)} />}
        getItemBackground={({ isRead }) => (isRead ? "card" : "unreadRow")}
        empty={
          <EmptyState
            icon="notifications"
            title={t("notifications.emptyTitle")}
            message={t("notifications.emptyMessage")}
            action={{
              label: t("notifications.chooseAlerts"),
              onPress: () => navigation.navigate("NotificationSettings"),
            }}
          />
        }
      />
    </Screen>
  );
}
