import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { updateProject } from "@/api/projects";
import { ChoiceField } from "@/components/form/ChoiceField";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { ClientField } from "@/components/khata/ClientField";
import { limits } from "@/constants/limits";
import { useAppForm } from "@/hooks/useAppForm";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import { type Project, projectStatuses } from "@/utils/projects";
import { optionalText, requiredText } from "@/utils/validation";

const schema = z.object({
  title: requiredText(),
  clientId: z.string().nullable(),
  status: z.enum(projectStatuses),
  notes: optionalText(limits.descriptionLength),
});

export function EditProjectForm({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const { id, title, clientId, status, notes } = project;
  const form = useAppForm({
    defaultValues: { title, clientId, status, notes },
    schema,
    save: (changes) => updateProject(id, changes),
    onSaved: useCloseAfterSave(),
  });

  return (
    <FormScreen form={form} title={t("projects.edit")}>
      <TextField label={t("projects.form.title")} autoCapitalize="words" {...form.bindField("title")} />
      <ClientField
        label={t("projects.form.client")}
        isOptional
        {...form.bindField("clientId")}
        onClear={() => form.setValue("clientId", null)}
      />
      <ChoiceField
        label={t("projects.form.status")}
        options={projectStatuses.map((value) => ({ value, label: t(`projects.statuses.${value}`) }))}
        {...form.bindField("status")}
      />
      <TextField
        label={t("projects.form.notes")}
        hint={t("projects.form.notesHint")}
        isOptional
        multiline
        {...form.bindField("notes")}
      />
    </FormScreen>
  );
}
