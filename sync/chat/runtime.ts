import { chatQueryKeys } from "@/api/chat";
import { queryClient } from "@/api/queryClient";
import { subscribeToEvent } from "@/api/socket";
import type { Unsubscribe } from "@/services/types";
import { addMessages, getThreadState, resetChat, updateThreadState } from "@/stores/chat";
import { MessageSender } from "@/sync/chat/messageSender";
import type { Message } from "@/utils/messages";

/** A burst of events refreshes the chat list once. */
const LIST_REFRESH_DELAY_MS = 300;

/** Sends pending messages and applies the socket's chat events, for as long as `userId` is signed in. */
export function startChat(userId: string): Unsubscribe {
  let listRefreshTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleListRefresh(): void {
    listRefreshTimer ??= setTimeout(() => {
      listRefreshTimer = undefined;
      [chatQueryKeys.list, chatQueryKeys.unreadCount].forEach(restartQueries);
    }, LIST_REFRESH_DELAY_MS);
  }

  function receiveMessage({ message }: { message: Message }): void {
    addMessages(message.threadId, [message]);
    scheduleListRefresh();
  }

  const unsubscribers = [
    subscribeToEvent("ready", () => Object.values(chatQueryKeys).forEach(restartQueries)),
    subscribeToEvent("message:new", receiveMessage),
    subscribeToEvent("message:ack", receiveMessage),
    subscribeToEvent("message:rejected", () => restartQueries(chatQueryKeys.thread)),
    subscribeToEvent("thread:read", ({ threadId, userId: readerId, sequence }) => {
      if (readerId !== userId && sequence > getThreadState(threadId).peerReadSequence)
        updateThreadState(threadId, { peerReadSequence: sequence });
      scheduleListRefresh();
    }),
    new MessageSender().start(),
  ];

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearTimeout(listRefreshTimer);
    resetChat();
  };
}

/** Invalidation alone would reuse a first request that is still running, whose answer may predate the event. */
function restartQueries(queryKey: readonly string[]): void {
  void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
}
