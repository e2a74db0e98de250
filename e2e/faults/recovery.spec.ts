import { expect } from "@playwright/test";
import { createHttpTransport, SimulatedDevice } from "@/dev/testing/simulatedDevice";
import { createAccount } from "@/e2e/support/api";
import { ChatSocket } from "@/scripts/lib/chatSocket";
import { createConversation, downloadImage, listMessageIds, sendMessage, uploadImage } from "./lib/actions";
import { test as baseTest } from "./lib/fixtures";

const WRITER_COUNT = 4;
const WRITES_PER_WRITER = 6;
const RETRY_OPTIONS = { intervals: [100], timeout: 90_000 };

const test = baseTest.extend<{
  faultKind: "server" | "database";
  /** `injectFault` resolves when the crashed process is running again, at the same address. */
  system: { url: string; injectFault: () => Promise<void> };
}>({
  faultKind: ["server", { option: true }],
  system: async ({ faultKind, startProcess, cluster }, provide) => {
    const { url, stop } = await startProcess();
    async function injectFault(): Promise<void> {
      if (faultKind === "server") {
        await stop("SIGKILL");
        await startProcess({ PORT: new URL(url).port });
      } else {
        await cluster.crash();
        await cluster.start();
      }
    }
    await provide({ url, injectFault });
  },
});

async function retryUntilAcknowledged<Result>(write: () => Promise<Result>): Promise<Result> {
  let result: Result | undefined;
  await expect(async () => (result = await write())).toPass(RETRY_OPTIONS);
  return result as Result;
}

/** Runs concurrent writers, injects the fault after a third of the writes, and returns the written ids. */
async function writeDuringFault(
  injectFault: () => Promise<void>,
  write: () => Promise<string>,
): Promise<string[]> {
  const ids: string[] = [];
  const faultTrigger = Promise.withResolvers<void>();
  async function runWriter(): Promise<void> {
    for (let index = 0; index < WRITES_PER_WRITER; index++) {
      ids.push(await write());
      if (ids.length === (WRITER_COUNT * WRITES_PER_WRITER) / 3) faultTrigger.resolve();
    }
  }
  await Promise.all([
    faultTrigger.promise.then(injectFault),
    ...Array.from({ length: WRITER_COUNT }, runWriter),
  ]);
  // The writers can finish before the fault takes effect. This write always follows the recovery.
  return [...ids, await write()].sort();
}

for (const faultKind of ["server", "database"] as const) {
  test.describe(`after a ${faultKind} crash`, () => {
    test.use({ faultKind });

    test("each acknowledged message is stored once", async ({ system: { url, injectFault } }) => {
      const conversation = await createConversation(url);

      const sentIds = await writeDuringFault(injectFault, async () => {
        const id = crypto.randomUUID();
        await retryUntilAcknowledged(() => sendMessage(url, conversation, id));
        return id;
      });

      expect((await retryUntilAcknowledged(() => listMessageIds(conversation))).sort()).toEqual(sentIds);
    });

    test("each synced ledger entry is stored once", async ({ system: { url, injectFault } }) => {
      const { token } = await createAccount({ role: "studio" }, url);
      const createDevice = (): SimulatedDevice => new SimulatedDevice(createHttpTransport(url, token));
      const syncDevice = (device: SimulatedDevice): Promise<void> =>
        expect.poll(() => device.sync(), RETRY_OPTIONS).toBe(true);
      const reader = createDevice();
      const clientId = await reader.saveClient("Hira Khan");
      await syncDevice(reader);

      const savedIds = await writeDuringFault(injectFault, async () => {
        const writer = createDevice();
        const id = await writer.saveEntry({ clientId });
        await syncDevice(writer);
        return id;
      });

      await syncDevice(reader);
      expect((await reader.listRecords("ledgerEntry")).map(({ id }) => id).sort()).toEqual(savedIds);
    });

    test("each acknowledged upload is intact", async ({ system: { url, injectFault } }) => {
      const account = await createAccount({ role: "studio" }, url);
      const expectedImage = await downloadImage(url, await uploadImage(account));

      const ids = await writeDuringFault(injectFault, () =>
        retryUntilAcknowledged(() => uploadImage(account)),
      );

      for (const id of ids)
        expect(await retryUntilAcknowledged(() => downloadImage(url, id))).toEqual(expectedImage);
    });

    test("an open socket is closed, so that its device catches up", async ({
      system: { url, injectFault },
    }) => {
      const { token } = await createAccount({ role: "studio" }, url);
      const socket = await ChatSocket.connect(url, token);

      await injectFault();

      await expect.poll(() => socket.isClosed()).toBe(true);
    });

    test("messages reach another process again", async ({ system: { url, injectFault }, startProcess }) => {
      const otherServer = await startProcess();
      const conversation = await createConversation(url);

      await injectFault();

      await retryUntilAcknowledged(async () => {
        const socket = await ChatSocket.connect(otherServer.url, conversation.recipient.token);
        let isReceived = false;
        socket.onMessage = () => (isReceived = true);
        await sendMessage(url, conversation, crypto.randomUUID());
        await expect.poll(() => isReceived, { timeout: 5_000 }).toBe(true);
      });
    });
  });
}
