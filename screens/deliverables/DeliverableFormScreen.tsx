import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { saveDeliverable } from "@/api/deliverables";
import { confirmHandover } from "@/components/deliverables/confirmHandover";
import { ChoiceField } from "@/components/form/ChoiceField";
import { DateField } from "@/components/form/DateField";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { FormLoader } from "@/components/form/FormLoader";
import { ProjectField } from "@/components/projects/ProjectField";
import { useAppForm } from "@/hooks/useAppForm";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { useRecord } from "@/sync/hooks";
import { type Deliverable, deliverableStatuses, deliverableTypes } from "@/utils/deliverables";
import { requiredChoice, requiredText } from "@/utils/validation";

const schema = z.object({
  id: z.string(),
  projectId: requiredChoice(),
  title: requiredText(),
  type: z.enum(deliverableTypes),
  dueDate: requiredChoice(),
  status: z.enum(deliverableStatuses),
});

export default function DeliverableFormScreen({ route }: ScreenProps<"DeliverableForm">): ReactElement {
  const { t } = useTranslation();
  const { deliverableId, projectId } = route.params ?? {};
  const query = useRecord("deliverable", deliverableId);
  if (!deliverableId) return <DeliverableForm known={{ projectId }} />;
  return (
    <FormLoader title={t("deliverables.edit")} query={query}>
      {(deliverable) => <DeliverableForm known={deliverable} />}
    </FormLoader>
  );
}

/** With `known.id`, the form edits that deliverable. */
function DeliverableForm({ known }: { known: Partial<Deliverable> }): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues: {
      id: known.id ?? getServices().createId(),
      projectId: known.projectId ?? null,
      title: known.title ?? "",
      type: known.type ?? "album",
      dueDate: known.dueDate ?? null,
      status: known.status ?? "pending",
    },
    schema,
    save: async ({ id, ...input }) => {
      if (input.status === "handed_over" && known.status !== "handed_over")
        await confirmHandover(input.projectId);
      await saveDeliverable(id, input);
    },
    onSaved: useCloseAfterSave(),
  });

  return (
    <FormScreen form={form} title={t(known.id ? "deliverables.edit" : "deliverables.create")}>
      {!known.projectId && <ProjectField {...form.bindField("projectId")} />}
      <TextField
        label={t("deliverables.form.title")}
        placeholder={t("deliverables.form.titleExample")}
        {...form.bindField("title")}
      />
      <ChoiceField
        label={t("deliverables.form.type")}
        options={deliverableTypes.map((value) => ({ value, label: t(`deliverables.types.${value}`) }))}
        {...form.bindField("type")}
      />
      <DateField
        label={t("deliverables.form.dueDate")}
        hint={t("deliverables.form.dueDateHint")}
        {...form.bindField("dueDate")}
      />
      <ChoiceField
        label={t("projects.form.status")}
        options={deliverableStatuses.map((value) => ({ value, label: t(`deliverables.statuses.${value}`) }))}
        {...form.bindField("status")}
      />
    </FormScreen>
  );
}
