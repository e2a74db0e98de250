import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAvailability } from "@/api/availability";
import { SummaryCard } from "@/components/SummaryCard";
import { useAccount } from "@/hooks/useAccount";

function FreelancerPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useAvailability();
  if (!data || data.availableDates.length + data.busyDates.length > 0) return null;
  return (
    <SummaryCard
      status={t("hire.availability.promptTitle")}
      detail={t("hire.availability.promptMessage")}
      onPress={() => navigation.navigate("Availability")}
    />
  );
}

/** Shown only to a freelancer who has marked no coming day. */
export function AvailabilityPrompt(): ReactElement | null {
  return useAccount().role === "freelancer" ? <FreelancerPrompt /> : null;
}
