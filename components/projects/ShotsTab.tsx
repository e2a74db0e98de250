import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChecklistRow } from "@/components/checklists/ChecklistRow";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import type { ProjectDetails } from "@/utils/projects";

export function ShotsTab({ details }: { details: ProjectDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {details.checklists.map((checklist) => (
        <ChecklistRow key={checklist.id} checklist={checklist} />
      ))}
      <Row
        icon="add"
        title={t("checklists.create")}
        hasChevron={false}
        onPress={() => navigation.navigate("ChecklistForm", { projectId: details.project.id })}
      />
    </RowGroup>
  );
}
