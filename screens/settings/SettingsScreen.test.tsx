import { act, screen, userEvent } from "@testing-library/react-native";

import { renderScreen } from "@/dev/testing/renderScreen";
import { queueUpsert } from "@/sync/session";

test("sign-out warns about changes that have not synced", async () => {
  await renderScreen("Settings");
  const signOutButton = await screen.findByRole("button", { name: "Sign out" });
  await act(() =>
    queueUpsert("client", "00000000-0000-4000-8000-0000000000b1", {
      kind: "client",
      name: "Omar",
      phone: null,
      notes: "",
      language: null,
      isArchived: false,
    }),
  );

  await userEvent.press(signOutButton);

  expect(await screen.findByText("1 change hasn’t synced")).toBeVisible();
});
