import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildAccount } from "@/dev/testing/accounts";
import { buildClient } from "@/dev/testing/khata";
import { renderScreen } from "@/dev/testing/renderScreen";
import { createSyncedServices } from "@/dev/testing/syncedServices";
import { TestApi } from "@/dev/testing/testApi";
import type { TestServices } from "@/dev/testing/testServices";
import { i18n } from "@/locales/i18n";
import { startSession, useAuth } from "@/stores/auth";
import { listOperations } from "@/sync/outbox";
import { queueUpsert, readCache } from "@/sync/session";

/** Opens Settings on a phone that has one unsynced change. */
async function renderWithPendingChange(api = new TestApi()): Promise<TestServices> {
  const services = await createSyncedServices({}, api);
  await renderScreen("Settings", undefined, { services });
  await act(() => queueUpsert("client", "client", buildClient()));
  return services;
}

async function countOperationsAfterSignIn(account = buildAccount()): Promise<number> {
  await act(() => startSession({ token: "next-token", user: account }));
  return (await readCache(listOperations)).length;
}

test("an unreadable token shows the sign-in screen and keeps the outbox", async () => {
  const services = await renderWithPendingChange();
  await screen.unmount();
  services.session.read = () => Promise.reject(new Error("The keychain item cannot be decrypted"));

  await renderScreen("SignIn", undefined, { services, account: null });

  expect(useAuth.getState().session).toBeNull();
  expect(await countOperationsAfterSignIn()).toBe(1);
});

test("a revoked token ends the session, and another user does not get its outbox", async () => {
  const api = new TestApi();
  await renderWithPendingChange(api);
  api.fail("post", "/sync", 401, { code: "unauthenticated" });
  await act(() => queueUpsert("client", "client", buildClient()));
  await waitFor(() => expect(useAuth.getState().session).toBeNull());
  api.fail("post", "/sync", 503);

  expect(await countOperationsAfterSignIn(buildAccount({ id: "other-user" }))).toBe(0);
});

test("sign-out warns about an unsynced change, then erases it", async () => {
  const services = await renderWithPendingChange();
  await userEvent.press(await screen.findByRole("button", { name: /Sign out$/ }));
  await screen.findByText(i18n.t("sync.signOut.title", { count: 1 }));
  const deleteDatabase = jest.spyOn(services, "deleteDatabase");

  await userEvent.press(screen.getByRole("button", { name: i18n.t("sync.signOut.confirm") }));

  await waitFor(() => expect(deleteDatabase).toHaveBeenCalled());
  expect(await countOperationsAfterSignIn()).toBe(0);
});
