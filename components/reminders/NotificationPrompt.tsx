import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { useNotificationPermission } from "@/components/reminders/useNotificationPermission";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";

/** Says why reminders would not alert on this phone, and offers the fix. Renders nothing when they would. */
export function NotificationPrompt({
  isFirstRequestOnly,
}: {
  isFirstRequestOnly?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMuted = useAccount().mutedNotificationKinds.includes("reminders");
  const { status, request } = useNotificationPermission();
  const requestPermission = useAction(request);
  const label = t("reminders.prompt.turnOn");

  if (isFirstRequestOnly && (isMuted || status !== "undetermined")) return null;
  if (isMuted) {
    const onPress = (): void => navigation.navigate("NotificationSettings");
    return (
      <Notice icon="notifications-off" message={t("reminders.prompt.muted")} action={{ label, onPress }} />
    );
  }
  if (!status || status === "granted") return null;
  return (
    <Notice
      icon="notifications"
      message={t("reminders.prompt.message")}
      action={{ label, onPress: requestPermission.run }}
    />
  );
}
