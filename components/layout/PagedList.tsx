import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Button } from "@/components/Button";
import { List, type ListProps } from "@/components/layout/List";
import { ErrorState } from "@/components/states/ErrorState";
import { ListSkeleton } from "@/components/states/Skeleton";
import { useTheme } from "@/hooks/useTheme";

/** The result of `api.useInfiniteQuery` on a route that returns a page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<{ pages: { items: Item[] }[] }, unknown>;

interface PagedListProps<Item> extends Omit<
  ListProps<Item>,
  "items" | "onRefresh" | "onEndReached" | "footer"
> {
  query: PagedQuery<Item>;
}

/** A server list with its skeleton, error, offline and empty states, paging and pull to refresh. */
export function PagedList<Item>({ query, empty, ...props }: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  function renderPlaceholder(): ReactElement {
    if (query.data) return empty;
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return <ListSkeleton layout={props.layout} />;
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage)
      return <ActivityIndicator color={colors.secondary} aria-label={t("common.loading")} />;
    if (!query.isFetchNextPageError) return null;
    return <Button variant="link" label={t("common.retry")} onPress={query.fetchNextPage} />;
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage();
  }

  return (
    <List
      {...props}
      items={items}
      empty={renderPlaceholder()}
      footer={renderFooter()}
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
    />
  );
}
