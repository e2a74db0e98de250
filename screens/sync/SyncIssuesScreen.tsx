import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { List } from "@/components/layout/List";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import { ListSkeleton } from "@/components/states/Skeleton";
import { SyncIssueCard } from "@/components/sync/SyncIssueCard";
import { useRejectedOperations } from "@/sync/hooks";
import { syncNow } from "@/sync/session";

export default function SyncIssuesScreen(): ReactElement {
  const { t } = useTranslation();
  const rejectedOperations = useRejectedOperations();
  return (
    <Screen title={t("sync.issues.title")}>
      <QueryView query={rejectedOperations} skeleton={<ListSkeleton />}>
        {(operations) => (
          <List
            items={operations}
            getKey={(operation) => operation.id}
            renderItem={(operation) =>
              operation.rejection && <SyncIssueCard operation={operation} rejection={operation.rejection} />
            }
            header={
              operations.length > 0 && <AppText color="secondary">{t("sync.issues.introduction")}</AppText>
            }
            empty={
              <EmptyState
                icon="cloud-done"
                title={t("sync.issues.emptyTitle")}
                message={t("sync.issues.emptyMessage")}
              />
            }
            onRefresh={syncNow}
          />
        )}
      </QueryView>
    </Screen>
  );
}
