import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeliverableRow } from "@/components/deliverables/DeliverableRow";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { useToday } from "@/hooks/useAccount";
import { sortDeliverables } from "@/utils/deliverables";
import type { ProjectDetails } from "@/utils/projects";

export function DeliverablesTab({ details }: { details: ProjectDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  return (
    <RowGroup>
      {sortDeliverables(details.deliverables, today).map((deliverable) => (
        <DeliverableRow key={deliverable.id} deliverable={deliverable} />
      ))}
      <Row
        icon="add"
        title={t("deliverables.create")}
        hasChevron={false}
        onPress={() => navigation.navigate("DeliverableForm", { projectId: details.project.id })}
      />
    </RowGroup>
  );
}
