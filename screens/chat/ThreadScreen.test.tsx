import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { checkSocket } from "@/api/socket";
import { buildAccount } from "@/dev/testing/accounts";
import { buildMessage, buildThread, THREAD_ID } from "@/dev/testing/chat";
import { FakeSocketServer } from "@/dev/testing/fakeSocket";
import { renderScreen } from "@/dev/testing/renderScreen";
import { TestApi } from "@/dev/testing/testApi";
import { createTestServices } from "@/dev/testing/testServices";
import { getThreadState } from "@/stores/chat";
import type { Message } from "@/utils/messages";

const USER_ID = buildAccount().id;

/** `storedMessages` is the server's table: a test pushes to it to send a message that the socket misses. */
async function openThread(storedMessages: Message[] = [], thread = buildThread()) {
  const api = new TestApi()
    .handle("get", "/threads/{id}", () => thread)
    .handle("get", "/threads/{id}/messages", ({ query }) => ({
      items: storedMessages.filter(({ sequence }) => sequence > Number(query.after ?? 0)),
      lastSequence: storedMessages.length,
    }));
  const socket = new FakeSocketServer();
  const services = { ...createTestServices(api), createSocket: socket.createSocket };
  await renderScreen("Thread", { threadId: THREAD_ID }, { api, services });
  await act(async () => socket.accept());
  return { api, services, socket };
}

async function sendText(text: string): Promise<void> {
  await userEvent.paste(await screen.findByPlaceholderText("Message"), text);
  await userEvent.press(screen.getByRole("button", { name: "Send" }));
}

async function reconnect(socket: FakeSocketServer): Promise<void> {
  await act(async () => {
    checkSocket();
    socket.accept();
  });
}

function waitForSentTexts(socket: FakeSocketServer, expected: string[]): Promise<void> {
  return waitFor(() => expect(socket.listSentMessages().map(({ text }) => text)).toEqual(expected));
}

test("shows the banner for the reason of a flagged message", async () => {
  await openThread([buildMessage(1, { flagged: true, flagReason: "advance_payment" })]);

  expect(await screen.findByText("Be careful with advances")).toBeVisible();
});

test("keeps a message pending until it is acknowledged", async () => {
  const { socket } = await openThread();
  await sendText("Salam");
  await screen.findByText("Sending");
  await waitForSentTexts(socket, ["Salam"]);

  await act(async () => socket.acknowledge(USER_ID, 1));

  expect(await screen.findByLabelText("Sent")).toBeVisible();
});

test("sends messages written offline in order after reconnecting", async () => {
  const { socket } = await openThread();
  await act(async () => socket.close());
  await sendText("First");
  await sendText("Second");

  await reconnect(socket);
  await waitForSentTexts(socket, ["First"]);
  await act(async () => socket.acknowledge(USER_ID, 1));

  await waitForSentTexts(socket, ["First", "Second"]);
});

test("resends under the same id when the acknowledgement is lost", async () => {
  const { socket } = await openThread();
  await sendText("Salam");
  await waitForSentTexts(socket, ["Salam"]);

  await act(async () => socket.close());
  await reconnect(socket);

  await waitForSentTexts(socket, ["Salam", "Salam"]);
  expect(new Set(socket.listSentMessages().map(({ id }) => id)).size).toBe(1);
});

test("shows 1 to 4 once each when 2 and 3 were missed and 4 arrives during the catch-up", async () => {
  const storedMessages = [buildMessage(1)];
  const { api, socket } = await openThread(storedMessages);
  await screen.findByText("Message 1");
  await act(async () => socket.close());
  storedMessages.push(buildMessage(2), buildMessage(3));
  const releaseCatchUp = api.delay("get", "/threads/{id}/messages");

  await reconnect(socket);
  storedMessages.push(buildMessage(4));
  await act(async () => socket.emit({ type: "message:new", message: buildMessage(4) }));
  releaseCatchUp();

  await screen.findByText("Message 3");
  expect(getThreadState(THREAD_ID).messages).toEqual(storedMessages);
  expect(screen.getAllByText(/^Message \d$/)).toHaveLength(4);
});

test("fills a gap that a live message reveals", async () => {
  const storedMessages = [buildMessage(1)];
  const { socket } = await openThread(storedMessages);
  await screen.findByText("Message 1");

  storedMessages.push(buildMessage(2), buildMessage(3));
  await act(async () => socket.emit({ type: "message:new", message: buildMessage(3) }));

  expect(await screen.findByText("Message 2")).toBeVisible();
});

test("reports the newest shown message as read", async () => {
  const { socket } = await openThread([buildMessage(1), buildMessage(2)]);

  await waitFor(() =>
    expect(socket.received).toContainEqual({ type: "thread:read", threadId: THREAD_ID, sequence: 2 }),
  );
});

test("sends the next message after one is rejected", async () => {
  const { socket } = await openThread();
  await sendText("First");
  await sendText("Second");
  await waitForSentTexts(socket, ["First"]);

  await act(async () =>
    socket.emit({ type: "message:rejected", id: socket.listSentMessages()[0].id, code: "invalid" }),
  );

  await waitForSentTexts(socket, ["First", "Second"]);
});

test("sends a photo whose failed upload is retried", async () => {
  const { services, socket } = await openThread();
  services.images.pick.mockResolvedValue([{ uri: "file:///photo.jpg", width: 8, height: 8 }]);
  await userEvent.press(await screen.findByRole("button", { name: "Send a photo" }));
  await userEvent.press(await screen.findByText("Choose from gallery"));
  const retryButton = await screen.findByText("Not sent. Tap to try again");
  services.files.upload.mockResolvedValue({ status: 200, body: JSON.stringify({ id: "photo-1" }) });

  await userEvent.press(retryButton);

  await waitFor(() => expect(socket.listSentMessages()).toMatchObject([{ photoId: "photo-1" }]));
});

test("names the limit and keeps a text that is too long", async () => {
  await openThread();

  await sendText("a".repeat(4_001));

  expect(screen.getByText("Use at most 4,000 characters.")).toBeVisible();
  expect(screen.getByPlaceholderText("Message")).toHaveDisplayValue("a".repeat(4_001));
});

test("offers to unblock in place of the composer", async () => {
  await openThread([], buildThread({ status: "blocked" }));

  expect(await screen.findByRole("button", { name: "Unblock" })).toBeVisible();
  expect(screen.queryByPlaceholderText("Message")).toBeNull();
});
