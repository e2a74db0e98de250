import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { loadOlderMessages, type Thread, useMessageCatchUp } from "@/api/chat";
import { sendEvent, subscribeToEvent } from "@/api/socket";
import { useAccount } from "@/hooks/useAccount";
import { useThreadState } from "@/stores/chat";
import { usePendingMessages } from "@/sync/chat/pendingMessages";
import { buildTimeline, findContiguousEnd, type TimelineEntry } from "@/utils/messages";

export interface Timeline {
  /** Newest first. */
  entries: TimelineEntry[];
  isLoading: boolean;
  /** The failure of the first page or of an older one. */
  error: Error | null;
  /** Loads the previous page if there is one, or repeats the failed request. */
  loadMore: () => void;
}

/** Keeps the messages of an open thread complete, and reports them as read. */
export function useTimeline(thread: Thread): Timeline {
  const { id: userId, timeZone } = useAccount();
  const messages = useThreadState(thread.id, (state) => state.messages);
  const firstSequence = useThreadState(thread.id, (state) => state.firstSequence);
  const peerReadSequence = useThreadState(thread.id, (state) =>
    Math.max(state.peerReadSequence, thread.peerReadSequence),
  );
  const allPendingMessages = usePendingMessages();
  const { refetch: catchUp, status, isFetching, error } = useMessageCatchUp(thread.id);
  const olderPage = useMutation({ mutationFn: loadOlderMessages, meta: { skipsRefresh: true } });

  const isLoaded = firstSequence !== null;
  const contiguousEnd = isLoaded ? findContiguousEnd(messages, firstSequence) : 0;
  useReadReceipt(thread.id, contiguousEnd);

  const newestSequence = messages.at(-1)?.sequence ?? 0;
  const hasGap = isLoaded && contiguousEnd < newestSequence;
  const canCatchUp = !isFetching && status === "success";
  useEffect(() => {
    if (hasGap && canCatchUp) void catchUp();
  }, [hasGap, canCatchUp, catchUp]);

  const entries = useMemo(
    () =>
      buildTimeline({
        messages: messages.filter(({ sequence }) => sequence >= (firstSequence ?? 0)),
        pendingMessages: allPendingMessages.filter(({ threadId }) => threadId === thread.id),
        userId,
        peerReadSequence,
        timeZone,
      }).reverse(),
    [messages, firstSequence, allPendingMessages, thread.id, userId, peerReadSequence, timeZone],
  );

  const catchUpError = isLoaded && !hasGap ? null : error;
  return {
    entries,
    isLoading: (!isLoaded && !error) || olderPage.isPending,
    error: catchUpError ?? olderPage.error,
    loadMore() {
      if (catchUpError) void catchUp();
      else if (isLoaded && firstSequence > 1 && !olderPage.isPending) olderPage.mutate(thread.id);
    },
  };
}

function useReadReceipt(threadId: string, sequence: number): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || sequence === 0) return;
    const sendReceipt = (): boolean => sendEvent({ type: "thread:read", threadId, sequence });
    sendReceipt();
    return subscribeToEvent("ready", sendReceipt);
  }, [isFocused, threadId, sequence]);
}
