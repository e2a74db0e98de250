// Unsent messages are drafts in SQLite, so they survive a restart. `MessageSender` reacts to each write here.
import { getServices } from "@/services/registry";
import { useDrafts } from "@/sync/hooks";
import { listDrafts, readDraft, removeDraft, saveDraft } from "@/sync/session";
import type { PendingMessage } from "@/utils/messages";

const SCOPE = "pendingMessage";
const NO_MESSAGES: PendingMessage[] = [];

/** Resolves when the message is stored on the device. */
export function queueMessage(
  threadId: string,
  content: { text: string } | { localUri: string },
): Promise<void> {
  const message: PendingMessage = {
    id: getServices().createId(),
    threadId,
    text: "",
    localUri: null,
    photoId: null,
    createdAt: new Date().toISOString(),
    errorCode: null,
    ...content,
  };
  return saveDraft(SCOPE, message.id, message);
}

/** The messages of every thread, oldest first. */
export function usePendingMessages(): PendingMessage[] {
  return useDrafts<PendingMessage>(SCOPE).data ?? NO_MESSAGES;
}

export function listPendingMessages(): Promise<PendingMessage[]> {
  return listDrafts(SCOPE);
}

/** Does nothing if the message was sent or deleted meanwhile. */
export async function updatePendingMessage(id: string, changes: Partial<PendingMessage>): Promise<void> {
  const message = await readDraft<PendingMessage>(SCOPE, id);
  if (message) await saveDraft(SCOPE, id, { ...message, ...changes });
}

export function retryPendingMessage(id: string): Promise<void> {
  return updatePendingMessage(id, { errorCode: null });
}

export async function removePendingMessage(id: string): Promise<void> {
  const message = await readDraft<PendingMessage>(SCOPE, id);
  await removeDraft(SCOPE, id);
  if (message?.localUri) await getServices().files.remove(message.localUri);
}
