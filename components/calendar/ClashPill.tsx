import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/StatusPill";

export function ClashPill(): ReactElement {
  const { t } = useTranslation();
  return <StatusPill tone="error" icon="alert-circle" label={t("bookings.clash.label")} />;
}
