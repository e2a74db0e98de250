import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWeddingTemplates } from "@/api/projects";
import { EditProjectForm } from "@/components/projects/EditProjectForm";
import { FormLoader } from "@/components/form/FormLoader";
import { NewProjectForm } from "@/components/projects/NewProjectForm";
import type { ScreenProps } from "@/navigation/types";
import { useRecord } from "@/sync/hooks";

export default function ProjectFormScreen({ route, navigation }: ScreenProps<"ProjectForm">): ReactElement {
  const { t } = useTranslation();
  const projectId = route.params?.projectId;
  const project = useRecord("project", projectId);
  const templates = useWeddingTemplates();

  return projectId ? (
    <FormLoader title={t("projects.edit")} query={project}>
      {(data) => <EditProjectForm project={data} />}
    </FormLoader>
  ) : (
    <FormLoader title={t("projects.create")} query={templates}>
      {(data) => (
        <NewProjectForm templates={data} onSaved={(id) => navigation.replace("Project", { projectId: id })} />
      )}
    </FormLoader>
  );
}
