import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import type { NotificationTarget } from "@/api/notifications";
import { reportLocalReminders } from "@/api/reminders";
import { useNotificationPermission } from "@/components/reminders/useNotificationPermission";
import { useAccount } from "@/hooks/useAccount";
import { useOpenNotificationTarget } from "@/hooks/useOpenNotificationTarget";
import { i18n } from "@/locales/i18n";
import { getServices } from "@/services/registry";
import { useConnection } from "@/stores/connection";
import { useRecords } from "@/sync/hooks";
import { describeReminder, listLocalReminders, type Reminder } from "@/utils/reminders";

let lastReplacement: Promise<unknown> = Promise.resolve();

/** Runs after the previous call, because two interleaved replacements would keep stale notifications. */
function replaceLocalNotifications(reminders: Reminder[]): Promise<void> {
  const { notifications } = getServices();
  const scheduled = reminders.map((reminder) => ({
    id: reminder.id,
    title: reminder.text,
    body: describeReminder(reminder),
    fireAt: new Date(reminder.fireAt),
    data: { target: reminder.target },
  }));
  const replacement = lastReplacement.then(() =>
    notifications.replaceScheduled(scheduled, i18n.t("reminders.title")),
  );
  lastReplacement = replacement.catch(ignoreFailure);
  return replacement;
}

/** The server still lists and pushes each reminder that this device has not reported. */
function ignoreFailure(): void {}

/** Mirrors the cached reminders in the device's local notifications, and opens the target of a tapped one. */
export function LocalReminderScheduler(): null {
  const { language } = useTranslation().i18n;
  const { data: reminders } = useRecords("reminder");
  const permission = useNotificationPermission().status;
  const isMuted = useAccount().mutedNotificationKinds.includes("reminders");
  const isOnline = useConnection((state) => state.isOnline);
  const openTarget = useOpenNotificationTarget();

  useEffect(() => {
    if (!reminders || !permission) return;
    const localReminders =
      permission === "granted" && !isMuted ? listLocalReminders(reminders, Date.now()) : [];
    replaceLocalNotifications(localReminders)
      .then(() => (isOnline && reminders.length > 0 ? reportLocalReminders(localReminders) : undefined))
      .catch(ignoreFailure);
  }, [reminders, permission, isMuted, isOnline, language]);

  // After sign-out, the device must not show this user's reminders.
  useEffect(() => () => void replaceLocalNotifications([]).catch(ignoreFailure), []);

  useEffect(
    () =>
      getServices().notifications.subscribeToTaps(({ target }) => {
        if (target) openTarget(target as NotificationTarget);
      }),
    [openTarget],
  );

  return null;
}
