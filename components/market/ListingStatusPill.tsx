import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListingStatus } from "@/api/market";
import { StatusPill, type Tone } from "@/components/StatusPill";

const TONES: Record<ListingStatus, Tone> = { active: "success", reserved: "warning", sold: "neutral" };

export function ListingStatusPill({ status }: { status: ListingStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill label={t(`market.statuses.${status}`)} tone={TONES[status]} />;
}
