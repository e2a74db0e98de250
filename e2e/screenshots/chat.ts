import { createAccount, readData } from "../support";
import type { CaptureContext, ScreenshotDefinition } from "./runner/definitions";

const createStudio = (): ReturnType<typeof createAccount> => createAccount({ role: "studio" });

/** Opening a thread reads it, so these pictures use the demo threads that have no unread message. */
function findThread(search: string): (context: CaptureContext) => Promise<{ threadId: string }> {
  return async ({ api }) => {
    const { items } = await readData(api.GET("/threads", { params: { query: { search } } }));
    if (!items[0]) throw new Error(`No demo thread matches "${search}".`);
    return { threadId: items[0].id };
  };
}

async function createPeer(): Promise<{ userId: string }> {
  return { userId: (await createAccount({ role: "freelancer" })).user.id };
}

export const screenshots: ScreenshotDefinition[] = [
  { name: "list", route: "Chat", account: "lahore-studio" },
  { name: "list-empty", route: "Chat", account: createStudio },
  {
    name: "thread-flagged",
    route: "Thread",
    account: "lahore-studio",
    params: findThread("Ravi Light House"),
  },
  { name: "thread-days", route: "Thread", account: "lahore-studio", params: findThread("Hamza") },
  { name: "thread-photo", route: "Thread", account: "lahore-studio", params: findThread("Sana") },
  { name: "thread-empty", route: "Thread", account: createStudio, params: createPeer },
  {
    name: "thread-failed",
    route: "Thread",
    account: createStudio,
    params: createPeer,
    async steps({ page, api, t }) {
      const input = page.getByRole("textbox", { name: t("chat.messagePlaceholder") });
      await input.fill("Salam, are you free on the 14th?");
      await page.getByRole("button", { name: t("chat.send"), exact: true }).click();
      await page.getByRole("img", { name: t("chat.statuses.sent") }).waitFor();
      const [thread] = (await readData(api.GET("/threads"))).items;
      await api.PUT("/me/blocks/{id}", { params: { path: { id: thread?.peer.id ?? "" } } });
      await input.fill("It is a walima in Gulberg.");
      await page.getByRole("button", { name: t("chat.send"), exact: true }).click();
      await page.getByText(t("chat.youBlocked")).waitFor();
    },
  },
];
