import { createAccount, readData, type TestAccount } from "@/e2e/support/api";
import { ChatSocket } from "@/scripts/lib/chatSocket";
import { IMAGE } from "./requests";

export interface Conversation {
  sender: TestAccount;
  recipient: TestAccount;
  threadId: string;
}

export async function createConversation(baseUrl: string): Promise<Conversation> {
  const sender = await createAccount({ role: "studio" }, baseUrl);
  const recipient = await createAccount({ role: "freelancer" }, baseUrl);
  const thread = await readData(sender.api.POST("/threads", { body: { userId: recipient.user.id } }));
  return { sender, recipient, threadId: thread.id };
}

/** Sends on a new socket, and resolves on the acknowledgement. */
export async function sendMessage(
  baseUrl: string,
  { sender, threadId }: Conversation,
  id: string,
): Promise<void> {
  const socket = await ChatSocket.connect(baseUrl, sender.token);
  await socket.sendText(threadId, "Salaam", id).finally(() => socket.close());
}

/** Returns the ids of the thread's messages, oldest first. */
export async function listMessageIds({ recipient, threadId }: Conversation): Promise<string[]> {
  const params = { path: { id: threadId }, query: { after: 0, limit: 100 } };
  const { items } = await readData(recipient.api.GET("/threads/{id}/messages", { params }));
  return items.toSorted((a, b) => a.sequence - b.sequence).map(({ id }) => id);
}

/** Uploads a public image, and returns its id. */
export async function uploadImage({ api }: TestAccount, image: Blob = IMAGE): Promise<string> {
  const form = new FormData();
  form.set("purpose", "portfolio");
  form.set("file", image);
  const body = { purpose: "portfolio", file: "" } as const;
  return (await readData(api.POST("/media", { body, bodySerializer: () => form }))).id;
}

export async function downloadImage(baseUrl: string, id: string): Promise<Buffer> {
  const response = await fetch(`${baseUrl}/media/${id}`);
  if (!response.ok) throw new Error(`GET /media/${id} returned ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
