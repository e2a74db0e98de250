import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/Row";
import { StatusPill } from "@/components/StatusPill";
import { useToday } from "@/hooks/useAccount";
import type { ChecklistSummary } from "@/utils/checklists";
import { formatRelativeDate } from "@/utils/dateFormat";

export function ChecklistRow({ checklist }: { checklist: ChecklistSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { eventDate, doneCount, itemCount } = checklist;
  return (
    <Row
      icon={checklist.kind === "shotlist" ? "camera" : "checkbox"}
      title={checklist.title}
      subtitle={eventDate ? formatRelativeDate(eventDate, today) : t("checklists.onlyYou")}
      trailing={
        <StatusPill
          label={t("projects.fraction", { part: doneCount, total: itemCount })}
          tone={itemCount > 0 && doneCount === itemCount ? "success" : "neutral"}
        />
      }
      onPress={() => navigation.navigate("Checklist", { checklistId: checklist.id })}
    />
  );
}
