import { screen, userEvent, waitFor } from "@testing-library/react-native";

import type { Notification } from "@/api/notifications";
import { renderScreen } from "@/dev/testing/renderScreen";
import { TestApi } from "@/dev/testing/testApi";
import { navigationRef } from "@/navigation/navigationRef";

const notification: Notification = {
  id: "00000000-0000-4000-8000-0000000000a1",
  category: "business",
  kind: "khata.payment_due",
  title: "Payment due",
  body: "Omar Siddiqui",
  target: { type: "khataClient", id: "00000000-0000-4000-8000-0000000000b1" },
  isRead: false,
  createdAt: "2027-03-01T06:00:00Z",
};

async function pressNotification(): Promise<TestApi> {
  const api = new TestApi().handle("get", "/notifications", () => ({
    items: [notification],
    nextCursor: null,
  }));
  api.handle("post", "/notifications/{id}/read", () => undefined);
  await renderScreen("Notifications", undefined, { api });
  await userEvent.press(await screen.findByText("Payment due"));
  return api;
}

test("a tap opens the notification's target", async () => {
  await pressNotification();

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "KhataClient",
    params: { clientId: "00000000-0000-4000-8000-0000000000b1" },
  });
});

test("a tap marks the notification as read", async () => {
  const api = await pressNotification();

  await waitFor(() => expect(api.getRequests("post", "/notifications/{id}/read")).toHaveLength(1));
});
