import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useContentStyle, useRefreshControl } from "@/components/layout/Body";
import { GroupedItem } from "@/components/RowGroup";
import { SectionHeader } from "@/components/Section";
import { type ColorName, spacing } from "@/constants/theme";

export type ListLayout = "cards" | "rows" | "grid";

export interface ListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Separate cards, `Row`s joined into one card, or two columns of `PhotoCard`s. */
  layout?: ListLayout;
  /** Consecutive items with the same title form a section. Not for a grid. */
  getSectionTitle?: (item: Item) => string;
  /** The colour of a row, such as `unreadRow`. */
  getItemBackground?: (item: Item) => ColorName | undefined;
  /** Scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown under the header when there are no items. */
  empty: ReactElement;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

const GRID_CELL_PADDING = spacing.md / 2;

/** A virtualised list with the screen's gutter. `PagedList` feeds it from a query. */
export function List<Item>({
  items,
  layout = "cards",
  getSectionTitle,
  ...props
}: ListProps<Item>): ReactElement {
  const contentStyle = useContentStyle();
  const isGrid = layout === "grid";

  function isInSameSection(item: Item, neighbour: Item | undefined): boolean {
    return neighbour !== undefined && getSectionTitle?.(item) === getSectionTitle?.(neighbour);
  }

  function renderCell(item: Item, index: number): ReactElement {
    const content = props.renderItem(item, index);
    if (isGrid) return <View style={styles.gridCell}>{content}</View>;
    const isFirst = !isInSameSection(item, items[index - 1]);
    const isLast = !isInSameSection(item, items[index + 1]);
    return (
      <View style={(isLast || layout === "cards") && styles.spaced}>
        {isFirst && getSectionTitle?.(item) ? <SectionHeader title={getSectionTitle(item)} /> : null}
        {layout === "rows" ? (
          <GroupedItem isFirst={isFirst} isLast={isLast} background={props.getItemBackground?.(item)}>
            {content}
          </GroupedItem>
        ) : (
          content
        )}
      </View>
    );
  }

  return (
    <FlashList
      key={layout}
      data={items}
      keyExtractor={props.getKey}
      renderItem={({ item, index }) => renderCell(item, index)}
      numColumns={isGrid ? 2 : 1}
      ListHeaderComponent={
        props.header ? <View style={[styles.header, isGrid && styles.gridInset]}>{props.header}</View> : null
      }
      ListEmptyComponent={<View style={isGrid && styles.gridInset}>{props.empty}</View>}
      ListFooterComponent={<View style={isGrid && styles.gridInset}>{props.footer}</View>}
      refreshControl={useRefreshControl(props.onRefresh)}
      onEndReached={props.onEndReached}
      // Otherwise a new first item would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        ...contentStyle,
        paddingHorizontal: spacing.gutter - (isGrid ? GRID_CELL_PADDING : 0),
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  spaced: { paddingBottom: spacing.md },
  gridCell: { flexGrow: 1, paddingHorizontal: GRID_CELL_PADDING, paddingBottom: spacing.md },
  gridInset: { paddingHorizontal: GRID_CELL_PADDING },
});
