import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { ChecklistRow } from "@/components/checklists/ChecklistRow";
import { useChecklistSummaries } from "@/components/checklists/hooks";
import { FilterChips } from "@/components/ChipRow";
import { FloatingButton } from "@/components/FloatingButton";
import { List } from "@/components/layout/List";
import { Screen } from "@/components/layout/Screen";
import { Toolbar } from "@/components/layout/Toolbar";
import { useCreateInProject } from "@/components/projects/useCreateInProject";
import { EmptyState, NoMatchesState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import { ListSkeleton } from "@/components/states/Skeleton";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { useToday } from "@/hooks/useAccount";
import type { ScreenProps } from "@/navigation/types";
import { syncNow } from "@/sync/session";
import { type ChecklistKind, sortByProject } from "@/utils/checklists";

export default function ChecklistsScreen({ navigation }: ScreenProps<"Checklists">): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [kind, setKind] = useState<ChecklistKind | null>(null);
  const query = useChecklistSummaries();
  const checklists = useMemo(() => sortByProject(query.data ?? [], today), [query.data, today]);
  const create = useCreateInProject({
    label: t("checklists.create"),
    onPress: () => navigation.navigate("ChecklistForm"),
  });
  const hasChecklists = checklists.length > 0;

  return (
    <Screen
      title={t("checklists.title")}
      action={{
        icon: "bookmark-outline",
        label: t("checklists.templates.title"),
        onPress: () => navigation.navigate("ChecklistTemplates"),
      }}
    >
      {hasChecklists && (
        <Toolbar>
          <FilterChips<ChecklistKind | null>
            options={[
              { value: null, label: t("common.all") },
              { value: "shotlist", label: t("checklists.shotlist.plural") },
              { value: "checklist", label: t("checklists.checklist.plural") },
            ]}
            value={kind}
            onChange={setKind}
          />
        </Toolbar>
      )}
      <QueryView query={query} skeleton={<ListSkeleton layout="rows" />}>
        {() => (
          <List
            layout="rows"
            items={checklists.filter((checklist) => kind === null || checklist.kind === kind)}
            getKey={(checklist) => checklist.id}
            getSectionTitle={(checklist) => checklist.projectTitle}
            renderItem={(checklist) => <ChecklistRow checklist={checklist} />}
            header={<SyncNotice />}
            onRefresh={syncNow}
            empty={
              hasChecklists ? (
                <NoMatchesState onClear={() => setKind(null)} />
              ) : (
                <EmptyState
                  icon="checkbox"
                  title={t("checklists.emptyTitle")}
                  message={t("checklists.emptyMessage")}
                  action={create}
                />
              )
            }
          />
        )}
      </QueryView>
      {hasChecklists && <FloatingButton {...create} />}
    </Screen>
  );
}
