import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/Icon";
import type { IconName } from "@/constants/icons";
import { type ColorName, spacing } from "@/constants/theme";
import type { DeliveryStatus } from "@/utils/messages";

const MARKS: Record<DeliveryStatus, { name: IconName; color: ColorName }> = {
  pending: { name: "time-outline", color: "secondary" },
  failed: { name: "alert-circle", color: "error" },
  sent: { name: "checkmark", color: "secondary" },
  read: { name: "checkmark-done", color: "info" },
};

export function DeliveryMark({ status }: { status: DeliveryStatus }): ReactElement {
  const { t } = useTranslation();
  return <Icon {...MARKS[status]} size={spacing.lg} label={t(`chat.statuses.${status}`)} />;
}
