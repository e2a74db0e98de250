import { ApiError } from "@/api/errors";
import { uploadImage } from "@/api/media";
import { checkSocket, isSocketReady, sendEvent, subscribeToEvent } from "@/api/socket";
import type { Unsubscribe } from "@/services/types";
import { useChat } from "@/stores/chat";
import {
  listPendingMessages,
  removePendingMessage,
  retryPendingMessage,
  updatePendingMessage,
} from "@/sync/chat/pendingMessages";
import { getSyncEngine } from "@/sync/session";
import type { PendingMessage } from "@/utils/messages";

/** Longer than the socket's heartbeat timeout, so a dead link is replaced before the second resend. */
const ACK_TIMEOUT_MS = 12_000;

/**
 * Sends pending messages one at a time, which keeps their order, and resends until the server answers.
 * Photos upload beside that, so a slow photo does not hold back a later text.
 */
export class MessageSender {
  private inFlight: { id: string; timer: ReturnType<typeof setTimeout> } | null = null;
  private isUploading = false;
  private isStopped = false;

  start(): Unsubscribe {
    const unsubscribers = [
      getSyncEngine().cache.subscribe((tables) => tables.has("drafts") && this.runStep()),
      subscribeToEvent("ready", () => this.runStep(() => this.handleReconnection())),
      subscribeToEvent("message:ack", ({ message: { id } }) =>
        this.runStep(() => this.settleMessage(id, removePendingMessage(id))),
      ),
      subscribeToEvent("message:rejected", ({ id, code }) => {
        // The acknowledgement timeout retries after a failure of the server.
        if (code === "internal") return;
        this.runStep(() => this.settleMessage(id, updatePendingMessage(id, { errorCode: code })));
      }),
    ];
    this.runStep();
    return () => {
      this.isStopped = true;
      this.clearInFlight();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }

  /** Runs `step`, and then starts whatever can be started. */
  private runStep(step?: () => Promise<void>): void {
    Promise.resolve(step?.())
      .then(() => this.startNextMessages())
      .catch((error: unknown) => this.isStopped || console.warn("MessageSender step failed", error));
  }

  private async startNextMessages(): Promise<void> {
    if (this.isStopped) return;
    const messages = (await listPendingMessages()).filter(({ errorCode }) => !errorCode);
    if (this.isStopped || !isSocketReady()) return;

    const sendable = messages.find(({ localUri, photoId }) => !localUri || photoId);
    if (sendable && !this.inFlight) this.sendMessage(sendable);

    const uploadable = messages.find(({ localUri, photoId }) => localUri && !photoId);
    if (uploadable?.localUri && !this.isUploading) {
      const { id, localUri } = uploadable;
      this.runStep(() => this.uploadPhoto(id, localUri));
    }
  }

  private sendMessage({ id, threadId, text, photoId }: PendingMessage): void {
    const handleTimeout = (): void => {
      this.clearInFlight();
      checkSocket();
      this.runStep();
    };
    this.inFlight = { id, timer: setTimeout(handleTimeout, ACK_TIMEOUT_MS) };
    sendEvent({ type: "message:send", id, threadId, text, photoId });
  }

  private async uploadPhoto(messageId: string, localUri: string): Promise<void> {
    this.isUploading = true;
    try {
      const changes = await uploadImage(localUri, "chat", (fraction) =>
        useChat.setState({ upload: { messageId, fraction } }),
      ).then(
        ({ id }) => ({ photoId: id }),
        (error: unknown) => ({ errorCode: error instanceof ApiError ? error.code : "unknown" }),
      );
      await updatePendingMessage(messageId, changes);
    } finally {
      useChat.setState({ upload: null });
      this.isUploading = false;
    }
  }

  /** The next message waits for `write`, so that the answered one is not read as pending again. */
  private async settleMessage(id: string, write: Promise<void>): Promise<void> {
    await write;
    if (this.inFlight?.id === id) this.clearInFlight();
  }

  private async handleReconnection(): Promise<void> {
    this.clearInFlight();
    for (const { id, errorCode } of await listPendingMessages()) {
      if (errorCode === "network") await retryPendingMessage(id);
    }
  }

  private clearInFlight(): void {
    clearTimeout(this.inFlight?.timer);
    this.inFlight = null;
  }
}
