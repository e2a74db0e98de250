import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { deleteChecklistTemplate, useChecklistTemplates } from "@/api/checklists";
import { IconButton } from "@/components/IconButton";
import { List } from "@/components/layout/List";
import { Screen } from "@/components/layout/Screen";
import { Row } from "@/components/Row";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import { ListSkeleton } from "@/components/states/Skeleton";
import { useAction } from "@/hooks/useAction";
import type { ScreenProps } from "@/navigation/types";
import { confirmAction } from "@/stores/dialog";

export default function ChecklistTemplatesScreen({
  navigation,
}: ScreenProps<"ChecklistTemplates">): ReactElement {
  const { t } = useTranslation();
  const query = useChecklistTemplates();
  const deleteTemplate = useAction(async (id: string, title: string) => {
    const isConfirmed = await confirmAction({
      title: t("checklists.deletion.title", { title }),
      message: t("checklists.templates.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await deleteChecklistTemplate(id);
  });

  return (
    <Screen title={t("checklists.templates.title")}>
      <QueryView query={query} skeleton={<ListSkeleton layout="rows" />}>
        {(templates) => (
          <List
            layout="rows"
            items={templates.flatMap(({ id, ...template }) => (id ? { id, ...template } : []))}
            getKey={(template) => template.id}
            onRefresh={query.refetch}
            renderItem={({ id, title, items }) => (
              <Row
                icon="bookmark"
                title={title}
                subtitle={t("checklists.templates.itemCount", { count: items.length })}
                trailing={
                  <IconButton
                    icon="trash-outline"
                    color="secondary"
                    label={t("common.delete")}
                    onPress={() => deleteTemplate.run(id, title)}
                  />
                }
              />
            )}
            empty={
              <EmptyState
                icon="bookmark"
                title={t("checklists.templates.emptyTitle")}
                message={t("checklists.templates.emptyMessage")}
                action={{
                  label: t("checklists.templates.openLists"),
                  onPress: () => navigation.popTo("Checklists"),
                }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
