import type { Schemas } from "@/api/types";

type ServerEvent = Schemas["ServerEvent"];

/** A device's socket, for end-to-end tests and the benchmark. */
export class ChatSocket {
  onMessage: ((message: Schemas["Message"]) => void) | null = null;
  onSyncChange: (() => void) | null = null;
  private readonly socket: WebSocket;
  private answer = Promise.withResolvers<void>();

  private constructor(apiUrl: string, token: string) {
    this.socket = new WebSocket(`${apiUrl.replace(/^http/, "ws")}/socket`, ["lamha", token]);
    this.socket.onmessage = ({ data }) => this.handleEvent(JSON.parse(data));
    this.socket.onclose = ({ code }) => this.answer.reject(new Error(`The socket closed with code ${code}.`));
  }

  static async connect(apiUrl: string, token: string): Promise<ChatSocket> {
    const socket = new ChatSocket(apiUrl, token);
    await socket.answer.promise;
    return socket;
  }

  /** Resolves on the acknowledgement. Await it before sending again. */
  sendText(threadId: string, text: string, id: string = crypto.randomUUID()): Promise<void> {
    if (this.socket.readyState !== WebSocket.OPEN)
      return Promise.reject(new Error("The socket is not open."));
    this.answer = Promise.withResolvers();
    this.socket.send(JSON.stringify({ type: "message:send", id, threadId, text }));
    return this.answer.promise;
  }

  isClosed(): boolean {
    return this.socket.readyState === WebSocket.CLOSED;
  }

  close(): void {
    this.socket.close();
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === "ready" || event.type === "message:ack") this.answer.resolve();
    if (event.type === "message:new") this.onMessage?.(event.message);
    if (event.type === "sync:changed") this.onSyncChange?.();
    if (event.type === "error" || event.type === "message:rejected")
      this.answer.reject(new Error(`The server answered ${event.type} with code ${event.code}.`));
  }
}
