import {
  type InfiniteData,
  keepPreviousData,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { api, apiClient, pagingOptions, readData } from "@/api/client";
import { queryClient } from "@/api/queryClient";
import type { Page, Schemas } from "@/api/types";
import { addMessages, getThreadState, updateThreadState } from "@/stores/chat";
import { findContiguousEnd } from "@/utils/messages";

export type Thread = Schemas["Thread"];
export type ThreadLocator = { threadId: string } | Schemas["ThreadInput"];

const HISTORY_PAGE_SIZE = 40;
const CATCH_UP_PAGE_SIZE = 100;

export const chatQueryKeys = {
  list: ["get", "/threads"],
  unreadCount: ["get", "/threads/unread-count"],
  thread: ["thread"],
  catchUp: ["messageCatchUp"],
} as const;

export function useThreads(search: string): UseInfiniteQueryResult<InfiniteData<Page<Thread>>, unknown> {
  return api.useInfiniteQuery(
    "get",
    "/threads",
    { params: { query: { search: search || undefined } } },
    { ...pagingOptions, placeholderData: keepPreviousData },
  );
}

export function useUnreadThreadCount(): number {
  return api.useQuery("get", "/threads/unread-count").data?.count ?? 0;
}

/** Starts from the chat list's copy, so a listed thread opens at once and also offline. */
export function useThread(locator: ThreadLocator): UseQueryResult<Thread> {
  return useQuery({
    queryKey: [...chatQueryKeys.thread, locator],
    queryFn: () =>
      "threadId" in locator
        ? readData(apiClient.GET("/threads/{id}", { params: { path: { id: locator.threadId } } }))
        : readData(apiClient.POST("/threads", { body: locator })),
    initialData: () => ("threadId" in locator ? findListedThread(locator.threadId) : undefined),
    staleTime: 0,
  });
}

/** Loads the newest page the first time, and afterwards every message that the device has missed. */
export function useMessageCatchUp(threadId: string): UseQueryResult<null> {
  return useQuery({
    queryKey: [...chatQueryKeys.catchUp, threadId],
    queryFn: async () => {
      const { firstSequence } = getThreadState(threadId);
      await (firstSequence === null
        ? loadOlderMessages(threadId)
        : loadMissedMessages(threadId, firstSequence));
      return null;
    },
    staleTime: 0,
  });
}

/** Loads the page before the loaded history, which is the newest page if nothing is loaded. */
export async function loadOlderMessages(threadId: string): Promise<void> {
  const before = getThreadState(threadId).firstSequence ?? undefined;
  const { items } = await loadPage(threadId, { before, limit: HISTORY_PAGE_SIZE });
  const pageStart = items[0]?.sequence ?? 1;
  const firstSequence = Math.min(pageStart, getThreadState(threadId).firstSequence ?? pageStart);
  updateThreadState(threadId, { firstSequence });
}

async function loadMissedMessages(threadId: string, firstSequence: number): Promise<void> {
  const getLoadedEnd = (): number => findContiguousEnd(getThreadState(threadId).messages, firstSequence);
  let page: Schemas["MessagePage"];
  do {
    page = await loadPage(threadId, { after: getLoadedEnd(), limit: CATCH_UP_PAGE_SIZE });
  } while (page.items.length === CATCH_UP_PAGE_SIZE && getLoadedEnd() < page.lastSequence);
}

async function loadPage(
  threadId: string,
  query: { after?: number; before?: number; limit: number },
): Promise<Schemas["MessagePage"]> {
  const page = await readData(
    apiClient.GET("/threads/{id}/messages", { params: { path: { id: threadId }, query } }),
  );
  addMessages(threadId, page.items);
  return page;
}

function findListedThread(threadId: string): Thread | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Thread>>>({ queryKey: chatQueryKeys.list })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find(({ id }) => id === threadId);
}
