import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { DeliverableRow } from "@/components/deliverables/DeliverableRow";
import { FloatingButton } from "@/components/FloatingButton";
import { List } from "@/components/layout/List";
import { Screen } from "@/components/layout/Screen";
import { useCreateInProject } from "@/components/projects/useCreateInProject";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import { ListSkeleton } from "@/components/states/Skeleton";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { useToday } from "@/hooks/useAccount";
import type { ScreenProps } from "@/navigation/types";
import { useCacheQuery } from "@/sync/hooks";
import { listDeliverableSummaries } from "@/sync/projectQueries";
import { syncNow } from "@/sync/session";
import { getDeliverableGroup, sortDeliverables } from "@/utils/deliverables";

export default function DeliverablesScreen({ navigation }: ScreenProps<"Deliverables">): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const query = useCacheQuery({
    key: ["deliverableSummaries"],
    tables: ["deliverable", "project"],
    read: listDeliverableSummaries,
  });
  const deliverables = useMemo(() => sortDeliverables(query.data ?? [], today), [query.data, today]);
  const create = useCreateInProject({
    label: t("deliverables.create"),
    onPress: () => navigation.navigate("DeliverableForm"),
  });

  return (
    <Screen title={t("deliverables.title")}>
      <QueryView query={query} skeleton={<ListSkeleton layout="rows" />}>
        {() => (
          <List
            layout="rows"
            items={deliverables}
            getKey={(deliverable) => deliverable.id}
            getSectionTitle={(deliverable) =>
              t(`deliverables.groups.${getDeliverableGroup(deliverable, today)}`)
            }
            renderItem={(deliverable) => (
              <DeliverableRow deliverable={deliverable} projectTitle={deliverable.projectTitle} />
            )}
            header={<SyncNotice />}
            onRefresh={syncNow}
            empty={
              <EmptyState
                icon="cube"
                title={t("deliverables.emptyTitle")}
                message={t("deliverables.emptyMessage")}
                action={create}
              />
            }
          />
        )}
      </QueryView>
      {deliverables.length > 0 && <FloatingButton {...create} />}
    </Screen>
  );
}
