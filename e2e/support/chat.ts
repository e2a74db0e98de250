import { ChatSocket } from "@/scripts/lib/chatSocket";

import { readData, type TestAccount } from "./api";
import { getApiUrl } from "./urls";

/** Sends each text in the two users' thread without a subject. */
export async function sendMessages(
  sender: TestAccount,
  recipient: TestAccount,
  texts: string[],
): Promise<void> {
  const thread = await readData(sender.api.POST("/threads", { body: { userId: recipient.user.id } }));
  const socket = await ChatSocket.connect(getApiUrl(), sender.token);
  for (const text of texts) await socket.sendText(thread.id, text);
  socket.close();
}
