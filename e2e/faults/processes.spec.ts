import { expect } from "@playwright/test";
import { createHttpTransport, SimulatedDevice } from "@/dev/testing/simulatedDevice";
import { createAccount, createApiClient } from "@/e2e/support/api";
import { ChatSocket } from "@/scripts/lib/chatSocket";
import { createConversation, downloadImage, listMessageIds, sendMessage, uploadImage } from "./lib/actions";
import { test as baseTest } from "./lib/fixtures";

const test = baseTest.extend<{ firstUrl: string; secondUrl: string }>({
  firstUrl: async ({ startProcess }, provide) => provide((await startProcess()).url),
  secondUrl: async ({ startProcess }, provide) => provide((await startProcess()).url),
});

test("a message reaches a socket on another process", async ({ firstUrl, secondUrl }) => {
  const conversation = await createConversation(firstUrl);
  const socket = await ChatSocket.connect(secondUrl, conversation.recipient.token);
  const receivedIds: string[] = [];
  socket.onMessage = ({ id }) => receivedIds.push(id);
  const id = crypto.randomUUID();

  await sendMessage(firstUrl, conversation, id);

  await expect.poll(() => receivedIds).toEqual([id]);
});

test("a message sent to both processes is stored once", async ({ firstUrl, secondUrl }) => {
  const conversation = await createConversation(firstUrl);
  const id = crypto.randomUUID();

  await Promise.all([firstUrl, secondUrl].map((url) => sendMessage(url, conversation, id)));

  expect(await listMessageIds(conversation)).toEqual([id]);
});

test("a synced change signals a socket on another process", async ({ firstUrl, secondUrl }) => {
  const { token } = await createAccount({ role: "studio" }, firstUrl);
  const socket = await ChatSocket.connect(secondUrl, token);
  let isSignalled = false;
  socket.onSyncChange = () => (isSignalled = true);
  const device = new SimulatedDevice(createHttpTransport(firstUrl, token));

  await device.saveClient("Hira Khan");
  await device.sync();

  await expect.poll(() => isSignalled).toBe(true);
});

test("a rate limit counts the requests to another process", async ({ firstUrl, secondUrl }) => {
  const body = { identifier: "guest@example.com" };
  await createApiClient(undefined, firstUrl).POST("/auth/request", { body });

  const secondRequest = createApiClient(undefined, secondUrl).POST("/auth/request", { body });

  await expect(secondRequest).rejects.toThrow("returned 429");
});

test("signing out revokes the token on another process", async ({ firstUrl, secondUrl }) => {
  const { api, token } = await createAccount({ role: "studio" }, firstUrl);
  const secondApi = createApiClient(token, secondUrl);
  await secondApi.GET("/me");

  await api.POST("/auth/sign-out");

  await expect(secondApi.GET("/me")).rejects.toThrow("returned 401");
});

test("signing out closes the session's socket on another process", async ({ firstUrl, secondUrl }) => {
  const { api, token } = await createAccount({ role: "studio" }, firstUrl);
  const socket = await ChatSocket.connect(secondUrl, token);

  await api.POST("/auth/sign-out");

  await expect.poll(() => socket.isClosed()).toBe(true);
});

test("an image in the bucket is served by another process", async ({ bucketEnv, startProcess }, testInfo) => {
  const firstServer = await startProcess(bucketEnv);
  const secondServer = await startProcess({
    ...bucketEnv,
    MEDIA_DIRECTORY: testInfo.outputPath("unused-media"),
  });

  const id = await uploadImage(await createAccount({ role: "studio" }, firstServer.url));

  expect(await downloadImage(secondServer.url, id)).toEqual(await downloadImage(firstServer.url, id));
});
