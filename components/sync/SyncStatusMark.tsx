import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Inline } from "@/components/layout/Stack";
import { sizes } from "@/constants/theme";
import type { RecordSyncStatus } from "@/sync/hooks";

const APPEARANCES = {
  pending: { icon: "time-outline", color: "secondary" },
  rejected: { icon: "alert-circle", color: "error" },
} as const;

/** "Waiting to sync" or "Needs attention". Renders nothing for a synced record. */
export function SyncStatusMark({ status }: { status?: RecordSyncStatus }): ReactElement | null {
  const { t } = useTranslation();
  if (!status) return null;
  const { icon, color } = APPEARANCES[status];
  return (
    <Inline gap="xs">
      <Icon name={icon} size={sizes.iconSmall} color={color} />
      <AppText variant="secondary" color={color}>
        {t(`sync.status.${status}`)}
      </AppText>
    </Inline>
  );
}
