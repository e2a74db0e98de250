import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { deleteReminder } from "@/api/reminders";
import { Row } from "@/components/Row";
import type { IconName } from "@/constants/icons";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { useOpenNotificationTarget } from "@/hooks/useOpenNotificationTarget";
import { chooseAction, confirmAction } from "@/stores/dialog";
import { formatTime } from "@/utils/dateFormat";
import { getLocalTime } from "@/utils/dates";
import { describeReminder, type Reminder } from "@/utils/reminders";

const ICONS: Record<Reminder["kind"], IconName> = {
  event: "calendar",
  deliverable: "cube",
  payment: "wallet",
  quotation: "document-text",
  manual: "alarm",
};

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useAccount();
  const openTarget = useOpenNotificationTarget();
  const icon = ICONS[reminder.kind];

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("reminders.deleteTitle"),
      message: reminder.text,
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await deleteReminder(reminder.id);
  }

  const openMenu = useAction(async () => {
    const action = await chooseAction({
      title: reminder.text,
      actions: [
        ...(reminder.kind === "manual" ? [] : [{ value: "open", label: t("reminders.open"), icon }]),
        { value: "edit", label: t("common.edit"), icon: "create" },
        { value: "delete", label: t("common.delete"), icon: "trash", isDestructive: true },
      ],
    });
    if (action === "open") openTarget(reminder.target);
    if (action === "edit") navigation.navigate("ReminderForm", { reminderId: reminder.id });
    if (action === "delete") await confirmDeletion();
  });

  return (
    <Row
      icon={icon}
      title={reminder.text}
      subtitle={describeReminder(reminder)}
      trailing={formatTime(getLocalTime(reminder.fireAt, timeZone))}
      hasChevron={false}
      onPress={openMenu.run}
    />
  );
}
