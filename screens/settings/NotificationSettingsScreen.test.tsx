import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildAccount } from "@/dev/testing/accounts";
import { renderScreen } from "@/dev/testing/renderScreen";
import { TestApi } from "@/dev/testing/testApi";

test("switching a category off saves it as muted", async () => {
  const api = new TestApi().handle("patch", "/me/preferences", () => buildAccount());
  await renderScreen("NotificationSettings", undefined, { api });

  await userEvent.press(await screen.findByRole("switch", { name: /Messages/ }));

  await waitFor(() =>
    expect(api.getRequests("patch", "/me/preferences").at(-1)?.body).toEqual({
      mutedNotificationKinds: ["messages"],
    }),
  );
});

test("a switch moves back when its save fails", async () => {
  const api = new TestApi().fail("patch", "/me/preferences", 503);
  await renderScreen("NotificationSettings", undefined, { api });

  await userEvent.press(await screen.findByRole("switch", { name: /Messages/ }));

  expect(await screen.findByText(/having trouble/)).toBeVisible();
  expect(screen.getByRole("switch", { name: /Messages/ })).toBeChecked();
});
