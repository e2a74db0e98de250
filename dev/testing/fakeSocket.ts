import type { ClientEvent, ServerEvent } from "@/api/socket";
import { buildMessage } from "./chat";

type SendEvent = Extract<ClientEvent, { type: "message:send" }>;

interface FakeSocket {
  onmessage: ((event: { data: string }) => void) | null;
  onclose: ((event: { code: number }) => void) | null;
  send(data: string): void;
  close(): void;
}

const ABNORMAL_CLOSE_CODE = 1006;

/** The server's end of the socket. Assign `createSocket` to the test's services. */
export class FakeSocketServer {
  /** Every frame that the app has sent, oldest first. */
  readonly received: ClientEvent[] = [];
  private socket: FakeSocket | null = null;

  /** The socket is not ready until `accept` is called. */
  readonly createSocket = (): WebSocket => {
    this.socket = {
      onmessage: null,
      onclose: null,
      send: (data) => this.handleFrame(JSON.parse(data)),
      close: () => undefined,
    };
    return this.socket as unknown as WebSocket;
  };

  accept(): void {
    this.emit({ type: "ready" });
  }

  emit(event: ServerEvent): void {
    this.socket?.onmessage?.({ data: JSON.stringify(event) });
  }

  close(code: number = ABNORMAL_CLOSE_CODE): void {
    this.socket?.onclose?.({ code });
  }

  listSentMessages(): SendEvent[] {
    return this.received.filter((event) => event.type === "message:send");
  }

  /** Acknowledges the last `message:send` as stored under `sequence`. */
  acknowledge(senderId: string, sequence: number): void {
    const sent = this.listSentMessages().at(-1);
    if (!sent) throw new Error("acknowledge was called before any message:send");
    const { id, threadId, text, photoId } = sent;
    this.emit({
      type: "message:ack",
      message: buildMessage(sequence, { id, threadId, text, photoId, senderId }),
    });
  }

  private handleFrame(event: ClientEvent): void {
    this.received.push(event);
    if (event.type === "ping") queueMicrotask(() => this.emit({ type: "pong" }));
  }
}
