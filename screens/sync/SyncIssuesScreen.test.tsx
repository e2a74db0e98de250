import { act, screen, userEvent } from "@testing-library/react-native";

import { buildClient, buildLedgerEntry, CLIENT_ID } from "@/dev/testing/khata";
import { renderScreen } from "@/dev/testing/renderScreen";
import { buildSyncResponse, createSyncedServices } from "@/dev/testing/syncedServices";
import { TestApi } from "@/dev/testing/testApi";
import { i18n } from "@/locales/i18n";
import { queueUpsert } from "@/sync/session";

/** Opens the screen with one entry that the server rejected for its date. */
async function renderRejectedEntry(): Promise<TestApi> {
  const rejection = { code: "entry_date_in_future", fields: [] };
  const api = new TestApi().handle("post", "/sync", ({ body }) =>
    buildSyncResponse(
      {},
      { results: body.operations.map(({ id }) => ({ id, outcome: { status: "rejected", rejection } })) },
    ),
  );
  await renderScreen("SyncIssues", undefined, {
    services: await createSyncedServices({ client: [buildClient()] }, api),
  });
  await act(() =>
    queueUpsert("ledgerEntry", "entry", { entry: buildLedgerEntry({ note: "Mehndi" }), reversal: null }),
  );
  await screen.findByText(i18n.t("khata.errors.entry_date_in_future"));
  return api;
}

test("editing a rejected entry starts from what was typed, and replaces it", async () => {
  const api = await renderRejectedEntry();
  api.fail("post", "/sync", 503);
  await userEvent.press(screen.getByRole("button", { name: "Edit" }));

  await userEvent.press(await screen.findByRole("button", { name: "Save" }));

  expect(await screen.findByText(i18n.t("sync.issues.emptyTitle"))).toBeOnTheScreen();
  expect(api.getRequests("post", "/sync").at(-1)?.body.operations).toMatchObject([
    { recordId: "entry", payload: { entry: { clientId: CLIENT_ID, amount: 5_000, note: "Mehndi" } } },
  ]);
});

test("discarding asks first, then empties the list", async () => {
  await renderRejectedEntry();
  await userEvent.press(screen.getByRole("button", { name: "Discard" }));
  await screen.findByText(i18n.t("sync.issues.discardTitle"));

  await userEvent.press(screen.getAllByRole("button", { name: "Discard" }).at(-1)!);

  expect(await screen.findByText(i18n.t("sync.issues.emptyTitle"))).toBeOnTheScreen();
});
