import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ChecklistProgress } from "@/components/checklists/ChecklistProgress";
import { useChecklistItems } from "@/components/checklists/hooks";
import { TickRow } from "@/components/checklists/TickRow";
import { useChecklistMenu } from "@/components/checklists/useChecklistMenu";
import { FilterChips } from "@/components/ChipRow";
import { FloatingButton } from "@/components/FloatingButton";
import { List } from "@/components/layout/List";
import { Screen } from "@/components/layout/Screen";
import { Toolbar } from "@/components/layout/Toolbar";
import { EmptyState, NoMatchesState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import { ListSkeleton } from "@/components/states/Skeleton";
import { useAccount } from "@/hooks/useAccount";
import type { ScreenProps } from "@/navigation/types";
import { useRecord } from "@/sync/hooks";
import { syncNow } from "@/sync/session";
import { type Checklist, type ItemFilter, matchesFilter } from "@/utils/checklists";

const FILTERS: ItemFilter[] = ["all", "toDo", "mustHave"];

export default function ChecklistScreen({ route }: ScreenProps<"Checklist">): ReactElement {
  const { t } = useTranslation();
  const query = useRecord("checklist", route.params.checklistId);
  const checklist = query.data;
  const isOwner = checklist?.ownerId === useAccount().id;
  const openMenu = useChecklistMenu();

  return (
    <Screen
      title={checklist?.title ?? t("checklists.checklist.name")}
      action={
        checklist && isOwner
          ? { icon: "ellipsis-horizontal", label: t("common.more"), onPress: () => openMenu(checklist) }
          : undefined
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton layout="rows" />}>
        {(data) => <ChecklistItems checklist={data} isOwner={isOwner} />}
      </QueryView>
    </Screen>
  );
}

function ChecklistItems({ checklist, isOwner }: { checklist: Checklist; isOwner: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checklistId = checklist.id;
  const [filter, setFilter] = useState<ItemFilter>("all");
  // The selection omits the ticks, so that one does not render the list again.
  const query = useChecklistItems(checklistId, (items) => ({
    hasItems: items.length > 0,
    rows: items.filter((item) => matchesFilter(item, filter)).map(({ id, section }) => ({ id, section })),
  }));
  const addItem = {
    label: t(`checklists.${checklist.kind}.addItem`),
    onPress: () => navigation.navigate("ChecklistItemForm", { checklistId }),
  };

  function renderEmptyState(hasItems: boolean): ReactElement {
    if (!hasItems) {
      return (
        <EmptyState icon="list" title={t("checklists.noItems")} action={isOwner ? addItem : undefined} />
      );
    }
    if (filter === "toDo") return <EmptyState icon="checkmark-done" title={t("checklists.allDone")} />;
    return <NoMatchesState onClear={() => setFilter("all")} />;
  }

  return (
    <QueryView query={query} skeleton={<ListSkeleton layout="rows" />}>
      {({ hasItems, rows }) => (
        <>
          {hasItems && (
            <Toolbar>
              <ChecklistProgress checklistId={checklistId} />
              <FilterChips
                options={FILTERS.map((value) => ({ value, label: t(`checklists.filters.${value}`) }))}
                value={filter}
                onChange={setFilter}
              />
            </Toolbar>
          )}
          <List
            layout="rows"
            items={rows}
            getKey={(row) => row.id}
            getSectionTitle={(row) => row.section}
            renderItem={(row) => <TickRow checklistId={checklistId} itemId={row.id} isEditable={isOwner} />}
            onRefresh={syncNow}
            empty={renderEmptyState(hasItems)}
          />
          {isOwner && hasItems && <FloatingButton {...addItem} />}
        </>
      )}
    </QueryView>
  );
}
