import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { reorderChecklist } from "@/api/checklists";
import { describeError } from "@/api/errors";
import { AppText } from "@/components/AppText";
import { useChecklistItems } from "@/components/checklists/hooks";
import { IconButton } from "@/components/IconButton";
import { List } from "@/components/layout/List";
import { Screen } from "@/components/layout/Screen";
import { Inline } from "@/components/layout/Stack";
import { Row } from "@/components/Row";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import { ListSkeleton } from "@/components/states/Skeleton";
import { spacing } from "@/constants/theme";
import type { ScreenProps } from "@/navigation/types";
import { showToast } from "@/stores/toast";
import { type ChecklistItem, moveItem } from "@/utils/checklists";

interface Reordering {
  /** The order on screen while its requests run, and otherwise null. */
  unsavedItems: ChecklistItem[] | null;
  saveOrder: (items: ChecklistItem[]) => void;
}

/** Shows each new order at once, and sends the requests one at a time, skipping outdated ones. */
function useReordering(checklistId: string): Reordering {
  const [unsavedItems, setUnsavedItems] = useState<ChecklistItem[] | null>(null);
  const latestItems = useRef<ChecklistItem[] | null>(null);
  const lastRequest = useRef(Promise.resolve());

  async function sendOrder(items: ChecklistItem[]): Promise<void> {
    if (latestItems.current !== items) return;
    try {
      await reorderChecklist(
        checklistId,
        items.map((item) => item.id),
      );
    } catch (error) {
      showToast(describeError(error), { isError: true });
    }
    if (latestItems.current === items) setUnsavedItems(null);
  }

  function saveOrder(items: ChecklistItem[]): void {
    latestItems.current = items;
    setUnsavedItems(items);
    lastRequest.current = lastRequest.current.then(() => sendOrder(items));
  }

  return { unsavedItems, saveOrder };
}

export default function ChecklistEditorScreen({
  route,
  navigation,
}: ScreenProps<"ChecklistEditor">): ReactElement {
  const { t } = useTranslation();
  const { checklistId } = route.params;
  const query = useChecklistItems(checklistId);
  const { unsavedItems, saveOrder } = useReordering(checklistId);
  const items = unsavedItems ?? query.data ?? [];
  const addItem = {
    label: t("common.add"),
    onPress: () => navigation.navigate("ChecklistItemForm", { checklistId }),
  };

  function renderItem(item: ChecklistItem, index: number): ReactElement {
    return (
      <Inline gap="none" style={styles.item}>
        <View style={styles.text}>
          <Row
            title={item.text}
            subtitle={item.isMustHave && t("checklists.mustHave")}
            hasChevron={false}
            onPress={() => navigation.navigate("ChecklistItemForm", { checklistId, itemId: item.id })}
          />
        </View>
        <IconButton
          icon="chevron-up"
          label={t("checklists.editor.moveUp", { text: item.text })}
          isDisabled={index === 0}
          onPress={() => saveOrder(moveItem(items, item.id, -1))}
        />
        <IconButton
          icon="chevron-down"
          label={t("checklists.editor.moveDown", { text: item.text })}
          isDisabled={index === items.length - 1}
          onPress={() => saveOrder(moveItem(items, item.id, 1))}
        />
      </Inline>
    );
  }

  return (
    <Screen title={t("checklists.editor.title")} action={{ icon: "add", ...addItem }}>
      <QueryView query={query} skeleton={<ListSkeleton layout="rows" />}>
        {() => (
          <List
            layout="rows"
            items={items}
            getKey={(item) => item.id}
            getSectionTitle={(item) => item.section}
            renderItem={renderItem}
            header={
              items.length > 0 && (
                <AppText variant="secondary" color="secondary">
                  {t("checklists.editor.hint")}
                </AppText>
              )
            }
            empty={<EmptyState icon="list" title={t("checklists.noItems")} action={addItem} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingEnd: spacing.sm },
  text: { flex: 1 },
});
