import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import {
  type ChecklistTemplate,
  createChecklist,
  updateChecklist,
  useChecklistTemplates,
} from "@/api/checklists";
import { ChoiceField } from "@/components/form/ChoiceField";
import { FormScreen } from "@/components/form/FormScreen";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { FormLoader } from "@/components/form/FormLoader";
import { ProjectField } from "@/components/projects/ProjectField";
import { useAppForm } from "@/hooks/useAppForm";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { useRecord } from "@/sync/hooks";
import type { Checklist } from "@/utils/checklists";
import { joinParts } from "@/utils/text";
import { requiredChoice, requiredText } from "@/utils/validation";

const KINDS = ["shotlist", "checklist"] as const;
/** The choice of no event, and of no template. */
const NONE = "none";

const schema = z.object({
  id: z.string(),
  projectId: requiredChoice(),
  eventId: z.string().transform((eventId) => (eventId === NONE ? null : eventId)),
  kind: z.enum(KINDS),
  title: requiredText(),
  templateKey: z.string(),
});

function getTemplateKey(template: ChecklistTemplate): string {
  return template.id ?? template.title;
}

export default function ChecklistFormScreen({
  route,
  navigation,
}: ScreenProps<"ChecklistForm">): ReactElement {
  const { t } = useTranslation();
  const { checklistId, ...known } = route.params ?? {};
  const query = useRecord("checklist", checklistId);
  if (!checklistId) {
    return (
      <ChecklistForm known={known} onSaved={(id) => navigation.replace("Checklist", { checklistId: id })} />
    );
  }
  return (
    <FormLoader title={t("checklists.editDetails")} query={query}>
      {(checklist) => <ChecklistForm known={checklist} onSaved={() => navigation.goBack()} />}
    </FormLoader>
  );
}

interface ChecklistFormProps {
  /** With an `id`, the form edits that checklist. */
  known: Partial<Checklist>;
  onSaved: (checklistId: string) => void;
}

function ChecklistForm({ known, onSaved }: ChecklistFormProps): ReactElement {
  const { t } = useTranslation();
  const { data: templates = [] } = useChecklistTemplates();
  const findTemplate = (key: string): ChecklistTemplate | undefined =>
    templates.find((template) => getTemplateKey(template) === key);

  const form = useAppForm({
    defaultValues: {
      id: known.id ?? getServices().createId(),
      projectId: known.projectId ?? null,
      eventId: known.eventId ?? NONE,
      kind: known.kind ?? "shotlist",
      title: known.title ?? "",
      templateKey: NONE as string,
    },
    schema,
    save: async ({ id, projectId, templateKey, ...fields }) => {
      if (known.id) await updateChecklist(id, fields);
      else await createChecklist({ id, projectId, items: findTemplate(templateKey)?.items ?? [], ...fields });
      return id;
    },
    onSaved,
  });
  const { data: project } = useRecord("project", form.values.projectId);

  function chooseProject(projectId: string | null): void {
    form.setValue("projectId", projectId);
    form.setValue("eventId", NONE);
  }

  function chooseTemplate(key: string): void {
    const template = findTemplate(key);
    form.setValue("templateKey", key);
    if (!template) return;
    form.setValue("kind", template.kind);
    form.setValue("title", template.title);
  }

  const templateOptions = templates.map((template) => ({
    value: getTemplateKey(template),
    label: joinParts(template.title, template.id && t("checklists.templates.mine")),
  }));

  return (
    <FormScreen form={form} title={t(known.id ? "checklists.editDetails" : "checklists.create")}>
      {!known.projectId && <ProjectField {...form.bindField("projectId")} onChange={chooseProject} />}
      {!known.id && (
        <SelectField
          label={t("checklists.form.template")}
          options={[{ value: NONE, label: t("checklists.form.noTemplate") }, ...templateOptions]}
          value={form.values.templateKey}
          onChange={chooseTemplate}
        />
      )}
      <TextField label={t("checklists.form.title")} {...form.bindField("title")} />
      <ChoiceField
        label={t("checklists.form.kind")}
        options={KINDS.map((value) => ({ value, label: t(`checklists.${value}.name`) }))}
        {...form.bindField("kind")}
      />
      <ChoiceField
        label={t("checklists.form.event")}
        hint={t("checklists.form.eventHint")}
        options={[
          { value: NONE, label: t("checklists.onlyYou") },
          ...(project?.events ?? []).map(({ id, event }) => ({ value: id, label: event.name })),
        ]}
        {...form.bindField("eventId")}
      />
    </FormScreen>
  );
}
