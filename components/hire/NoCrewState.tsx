import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/states/EmptyState";
import { useAccount } from "@/hooks/useAccount";

interface NoCrewStateProps {
  /** The narrowest filter that is on. */
  cause: "saved" | "date" | "area";
  /** Absent when no filter is on. */
  onClear?: () => void;
}

const ICONS = { saved: "heart", date: "calendar", area: "people" } as const;

export function NoCrewState({ cause, onClear }: NoCrewStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canPostJob = useAccount().role === "studio" && cause !== "saved";
  return (
    <EmptyState
      icon={ICONS[cause]}
      title={t(`hire.search.empty.${cause}.title`)}
      message={t(`hire.search.empty.${cause}.message`)}
      action={
        canPostJob
          ? { label: t("hire.search.postJob"), onPress: () => navigation.navigate("JobForm") }
          : undefined
      }
      secondaryAction={onClear && { label: t("common.states.clearFilters"), onPress: onClear }}
    />
  );
}
