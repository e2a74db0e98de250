import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SelectField } from "@/components/form/SelectField";
import { useToday } from "@/hooks/useAccount";
import type { FieldProps } from "@/hooks/useAppForm";
import { useRecords } from "@/sync/hooks";
import { sortProjects } from "@/utils/projects";

/** Picks one of the user's projects that is not closed. */
export function ProjectField(field: FieldProps<string | null>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { data: projects = [] } = useRecords("project");
  const options = sortProjects(projects, today)
    .filter((project) => project.status !== "closed")
    .map((project) => ({ value: project.id, label: project.title }));
  return <SelectField label={t("projects.project")} options={options} {...field} />;
}
