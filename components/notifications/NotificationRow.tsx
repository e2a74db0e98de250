import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Notification } from "@/api/notifications";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Stack } from "@/components/layout/Stack";
import { Row } from "@/components/Row";
import { notificationIcons } from "@/constants/notificationCategories";
import { spacing } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";
import { formatTimeAgo } from "@/utils/dateFormat";

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const { category, title, body, isRead, createdAt } = notification;

  return (
    <Row
      icon={notificationIcons[category]}
      title={title}
      subtitle={
        <Stack gap="xs">
          <AppText variant="secondary" color={isRead ? "secondary" : "text"} numberOfLines={3}>
            {body}
          </AppText>
          <AppText variant="secondary" color="secondary">
            {formatTimeAgo(createdAt, timeZone)}
          </AppText>
        </Stack>
      }
      trailing={
        !isRead && <Icon name="ellipse" size={spacing.md} color="accent" label={t("notifications.unread")} />
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
