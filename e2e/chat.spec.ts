import path from "node:path";

import type { Locator, Page } from "@playwright/test";

import { createAccount, expect, openRoute, test, type TestAccount } from "./support";
import { sendMessages } from "./support/chat";

const PHOTO_PATH = path.join(__dirname, "../server/dev/pictures/gear-lens.jpg");

function createPair(): Promise<[studio: TestAccount, freelancer: TestAccount]> {
  return Promise.all([createAccount({ role: "studio" }), createAccount({ role: "freelancer" })]);
}

function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function sendText(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}

const buildTexts = (count: number): string[] =>
  Array.from({ length: count }, (_, index) => `Line ${index + 1}`);

test("acceptance check 8: the receiver of an OTP request sees the safety banner", async ({ openPhone }) => {
  const [studio, freelancer] = await createPair();
  const [sender, receiver] = [await openPhone({ account: studio }), await openPhone({ account: freelancer })];
  await openRoute(sender.page, "Thread", { userId: freelancer.user.id });
  await openRoute(receiver.page, "Thread", { userId: studio.user.id });

  await sendText(sender.page, "please share the OTP");

  await expect(getVisibleText(receiver.page, "please share the OTP")).toBeVisible();
  await expect(getVisibleText(receiver.page, "Never share a code")).toBeVisible();
  await expect(sender.page.getByRole("img", { name: "Read" })).toBeVisible();
  await expect(sender.page.getByText("Never share a code")).toHaveCount(0);
});

test("the tab badge counts a new message until it is read", async ({ openPhone }) => {
  const [studio, freelancer] = await createPair();
  const { page } = await openPhone({ account: studio });
  await openRoute(page, "Chat");
  const badge = page.getByRole("tab", { name: /Chat/ }).getByText("1");

  await sendMessages(freelancer, studio, ["Free on the 14th"]);
  await expect(badge).toBeVisible();
  await page.getByRole("button", { name: /Free on the 14th/ }).click();
  await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("tab", { name: /Chat/ })).toBeVisible();
  await expect(badge).toHaveCount(0);
});

test("a pending message survives a restart", async ({ openPhone }) => {
  const [studio, freelancer] = await createPair();
  const { page } = await openPhone({ account: studio });
  let isSocketReachable = false;
  await page.routeWebSocket(/\/socket$/, (socket) =>
    isSocketReachable ? socket.connectToServer() : socket.close(),
  );
  await page.reload();
  await openRoute(page, "Thread", { userId: freelancer.user.id });
  await sendText(page, "Written without a signal");
  await expect(getVisibleText(page, "Sending")).toBeVisible();

  isSocketReachable = true;
  await page.reload();

  await expect
    .poll(async () => (await freelancer.api.GET("/threads")).data?.items[0]?.lastMessage)
    .toMatchObject({ text: "Written without a signal", sequence: 1 });
});

test("the receiver opens a photo in the viewer", async ({ openPhone }) => {
  const [studio, freelancer] = await createPair();
  const [sender, receiver] = [await openPhone({ account: studio }), await openPhone({ account: freelancer })];
  await openRoute(sender.page, "Thread", { userId: freelancer.user.id });
  await openRoute(receiver.page, "Thread", { userId: studio.user.id });

  await sender.page.getByRole("button", { name: "Send a photo" }).click();
  const fileChooser = sender.page.waitForEvent("filechooser");
  await sender.page.getByRole("button", { name: "Choose from gallery" }).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await receiver.page.getByRole("button", { name: "Photo", exact: true }).click();

  await expect(receiver.page.getByRole("button", { name: "Save to gallery" })).toBeVisible();
});

test("a long thread follows new messages", async ({ openPhone }) => {
  const [studio, freelancer] = await createPair();
  await sendMessages(freelancer, studio, buildTexts(60));
  const { page } = await openPhone({ account: studio });
  await openRoute(page, "Thread", { userId: freelancer.user.id });
  await expect(getVisibleText(page, "Line 60")).toBeInViewport();

  await sendMessages(freelancer, studio, ["Newest"]);

  await expect(getVisibleText(page, "Newest")).toBeInViewport();
});

test("scrolling up pages back to the first message", async ({ openPhone }) => {
  const [studio, freelancer] = await createPair();
  await sendMessages(freelancer, studio, buildTexts(90));
  const { page } = await openPhone({ account: studio });
  await openRoute(page, "Thread", { userId: freelancer.user.id });
  await getVisibleText(page, "Line 85").hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1_500);
    await expect(getVisibleText(page, "Line 1")).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 60_000 });
});

test("a blocked user is listed and can be unblocked", async ({ openPhone }) => {
  const [studio, freelancer] = await createPair();
  const { page } = await openPhone({ account: studio });
  await openRoute(page, "Thread", { userId: freelancer.user.id });
  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Block", exact: true }).click();
  await expect(page.getByText("Block Sana Qureshi?")).toBeVisible();
  await page.getByRole("button", { name: "Block", exact: true }).last().click();
  await expect(getVisibleText(page, "You blocked this account.")).toBeVisible();

  await openRoute(page, "BlockedUsers");
  await page.getByRole("button", { name: "Unblock" }).click();

  await expect(page.getByRole("heading", { name: "Nobody is blocked" })).toBeVisible();
});

test("reporting from the safety banner can also block the sender", async ({ openPhone }) => {
  const [studio, freelancer] = await createPair();
  await sendMessages(freelancer, studio, ["Send 5000 advance first"]);
  const { page } = await openPhone({ account: studio });
  await openRoute(page, "Thread", { userId: freelancer.user.id });

  await page.getByRole("button", { name: "Report", exact: true }).click();
  await page.getByRole("radio", { name: "Scam or fraud" }).click();
  await page.getByRole("switch", { name: "Also block this account" }).click();
  await page.getByRole("button", { name: "Send report" }).click();

  await expect(getVisibleText(page, "You blocked this account.")).toBeVisible();
});
