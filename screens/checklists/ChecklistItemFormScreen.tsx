import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { deleteChecklistItem, saveChecklistItem } from "@/api/checklists";
import { useChecklistItems } from "@/components/checklists/hooks";
import { FilterChips } from "@/components/ChipRow";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { Stack } from "@/components/layout/Stack";
import { FormLoader } from "@/components/form/FormLoader";
import { useDeleteAction } from "@/components/projects/useDeleteAction";
import { RowGroup } from "@/components/RowGroup";
import { SwitchRow } from "@/components/SwitchRow";
import { useAppForm } from "@/hooks/useAppForm";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import type { ProjectRoutes } from "@/navigation/routes/projects";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import type { ChecklistItem } from "@/utils/checklists";
import { optionalText, requiredText } from "@/utils/validation";

const schema = z.object({
  id: z.string(),
  text: requiredText(),
  section: optionalText(),
  isMustHave: z.boolean(),
});

export default function ChecklistItemFormScreen({ route }: ScreenProps<"ChecklistItemForm">): ReactElement {
  const { t } = useTranslation();
  const query = useChecklistItems(route.params.checklistId);
  const title = t(route.params.itemId ? "checklists.item.edit" : "checklists.item.add");
  return (
    <FormLoader title={title} query={query}>
      {(items) => <ChecklistItemForm title={title} items={items} {...route.params} />}
    </FormLoader>
  );
}

type ChecklistItemFormProps = ProjectRoutes["ChecklistItemForm"] & { title: string; items: ChecklistItem[] };

function ChecklistItemForm({ title, items, checklistId, itemId }: ChecklistItemFormProps): ReactElement {
  const { t } = useTranslation();
  const item = items.find(({ id }) => id === itemId);
  const sections = [...new Set(items.map(({ section }) => section))].filter(Boolean);
  const form = useAppForm({
    defaultValues: {
      id: itemId ?? getServices().createId(),
      text: item?.text ?? "",
      section: item?.section ?? sections[0] ?? "",
      isMustHave: item?.isMustHave ?? false,
    },
    schema,
    save: ({ id, ...input }) => saveChecklistItem(checklistId, id, input),
    onSaved: useCloseAfterSave(),
  });
  const deleteAction = useDeleteAction(t("checklists.deletion.title", { title: item?.text }), () =>
    deleteChecklistItem(checklistId, form.values.id),
  );

  return (
    <FormScreen form={form} title={title} action={item && deleteAction}>
      <TextField
        label={t("checklists.item.text")}
        autoFocus={!itemId}
        onSubmitEditing={form.submit}
        {...form.bindField("text")}
      />
      <Stack gap="xs">
        <TextField label={t("checklists.item.section")} isOptional {...form.bindField("section")} />
        <FilterChips
          options={sections.map((value) => ({ value, label: value }))}
          {...form.bindField("section")}
        />
      </Stack>
      <RowGroup>
        <SwitchRow
          icon="star"
          title={t("checklists.mustHave")}
          subtitle={t("checklists.item.mustHaveHint")}
          value={form.values.isMustHave}
          onChange={(value) => form.setValue("isMustHave", value)}
        />
      </RowGroup>
    </FormScreen>
  );
}
