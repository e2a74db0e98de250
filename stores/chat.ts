import { create } from "zustand";

import { mergeMessages, type Message } from "@/utils/messages";

/** What the device knows of one thread during this run of the app. */
export interface ThreadState {
  /** In sequence order. Live messages are added at once, so there may be gaps until a catch-up fills them. */
  messages: Message[];
  /** Where the loaded history begins. Null until the first page arrives. */
  firstSequence: number | null;
  peerReadSequence: number;
  /** What the user has typed and not sent. */
  draftText: string;
}

interface ChatState {
  threads: Partial<Record<string, ThreadState>>;
  upload: { messageId: string; fraction: number } | null;
}

const EMPTY_THREAD: ThreadState = { messages: [], firstSequence: null, peerReadSequence: 0, draftText: "" };

export const useChat = create<ChatState>(() => ({ threads: {}, upload: null }));

export function useThreadState<Value>(threadId: string, select: (thread: ThreadState) => Value): Value {
  return useChat((state) => select(state.threads[threadId] ?? EMPTY_THREAD));
}

export function getThreadState(threadId: string): ThreadState {
  return useChat.getState().threads[threadId] ?? EMPTY_THREAD;
}

export function updateThreadState(threadId: string, changes: Partial<ThreadState>): void {
  useChat.setState(({ threads }) => ({
    threads: { ...threads, [threadId]: { ...getThreadState(threadId), ...changes } },
  }));
}

export function addMessages(threadId: string, messages: readonly Message[]): void {
  if (messages.length === 0) return;
  updateThreadState(threadId, { messages: mergeMessages(getThreadState(threadId).messages, messages) });
}

export function resetChat(): void {
  useChat.setState(useChat.getInitialState());
}
