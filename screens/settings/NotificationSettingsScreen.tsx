import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/errors";
import type { NotificationCategory } from "@/api/notifications";
import { useSavePreferences } from "@/api/settings";
import { AppText } from "@/components/AppText";
import { Body } from "@/components/layout/Body";
import { Screen } from "@/components/layout/Screen";
import { RowGroup } from "@/components/RowGroup";
import { NotificationPermissionNotice } from "@/components/settings/NotificationPermissionNotice";
import { SwitchRow } from "@/components/SwitchRow";
import { notificationIcons } from "@/constants/notificationCategories";
import { useAccount } from "@/hooks/useAccount";
import { showToast } from "@/stores/toast";

const CATEGORIES = Object.keys(notificationIcons) as NotificationCategory[];

export default function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const save = useSavePreferences();
  // A switch moves at once, and moves back if the save fails.
  const mutedKinds =
    (save.isPending && save.variables.mutedNotificationKinds) || account.mutedNotificationKinds;

  function setIsEnabled(category: NotificationCategory, isEnabled: boolean): void {
    const otherKinds = mutedKinds.filter((kind) => kind !== category);
    save.mutate(
      { mutedNotificationKinds: isEnabled ? otherKinds : [...otherKinds, category] },
      { onError: (error) => showToast(describeError(error), { isError: true }) },
    );
  }

  return (
    <Screen title={t("common.notifications")}>
      <Body>
        <NotificationPermissionNotice />
        <RowGroup>
          {CATEGORIES.map((category) => (
            <SwitchRow
              key={category}
              icon={notificationIcons[category]}
              title={t(`settings.notifications.${category}.title`)}
              subtitle={t(`settings.notifications.${category}.description`)}
              value={!mutedKinds.includes(category)}
              onChange={(isEnabled) => setIsEnabled(category, isEnabled)}
            />
          ))}
        </RowGroup>
        <AppText variant="secondary" color="secondary">
          {t("settings.notifications.footnote")}
        </AppText>
      </Body>
    </Screen>
  );
}
