import { screen, userEvent } from "@testing-library/react-native";

import { buildAccount } from "@/dev/testing/accounts";
import { buildClient, buildLedgerEntry, CLIENT_ID } from "@/dev/testing/khata";
import { renderScreen } from "@/dev/testing/renderScreen";
import { createSyncedServices } from "@/dev/testing/syncedServices";
import { i18n } from "@/locales/i18n";
import { listOperations } from "@/sync/outbox";
import { readCache } from "@/sync/session";

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("button", { name }));
}

async function renderLedger(entry = buildLedgerEntry({ note: "Mehndi" })): Promise<void> {
  const services = await createSyncedServices({ client: [buildClient()], ledgerEntry: [entry] });
  await renderScreen("KhataClient", { clientId: CLIENT_ID }, { services });
}

test("a zero amount is refused on the device", async () => {
  await renderLedger();
  await pressButton("Add received");
  await userEvent.type(await screen.findByLabelText("From Omar Siddiqui"), "0");

  await pressButton("Save");

  expect(await screen.findByText(i18n.t("common.errors.too_small", { limit: 1 }))).toBeOnTheScreen();
  expect(await readCache(listOperations)).toEqual([]);
});

test("a future date is refused on the device", async () => {
  await renderLedger(buildLedgerEntry({ note: "Mehndi", date: "2999-01-01" }));
  await pressButton(/Mehndi/);
  await pressButton("Edit");

  await pressButton("Save");

  expect(await screen.findByText(i18n.t("khata.errors.entry_date_in_future"))).toBeOnTheScreen();
});

test("editing an entry queues its reversal and replacement as one operation", async () => {
  const entry = buildLedgerEntry({ note: "Mehndi" });
  await renderLedger(entry);
  await pressButton(/Mehndi/);
  await pressButton("Edit");
  const amountInput = await screen.findByLabelText("Charge to Omar Siddiqui");
  await userEvent.clear(amountInput);
  await userEvent.type(amountInput, "6k");

  await pressButton("Save");

  expect(await screen.findByText("Waiting to sync")).toBeOnTheScreen();
  expect(await readCache(listOperations)).toMatchObject([
    { payload: { entry: { amount: 6_000 }, reversal: { reversesId: entry.id } } },
  ]);
});

test("a deleted entry stays in the history", async () => {
  await renderLedger();
  await pressButton(/Mehndi/);
  await pressButton("Delete");
  await screen.findByText(i18n.t("khata.entry.deleteTitle"));
  await pressButton("Delete");
  await screen.findByText(i18n.t("khata.ledger.emptyTitle"));

  await pressButton(i18n.t("common.more"));
  await pressButton(i18n.t("khata.ledger.showReversed"));

  expect(await screen.findByText(/Reversed/)).toBeOnTheScreen();
});

test("the payment reminder is in the client's language and names the owner's IBAN", async () => {
  const account = buildAccount();
  account.paymentDetails.iban = "PK36SCBL0000001123456702";
  const services = await createSyncedServices({
    client: [buildClient({ language: "ur" })],
    ledgerEntry: [buildLedgerEntry()],
  });
  await renderScreen("KhataClient", { clientId: CLIENT_ID }, { services, account });
  await pressButton(/Send a payment reminder/);

  await pressButton("Share");

  expect(services.share.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/السلام علیکم[^]*Rs\s5,000[^]*PK36SCBL0000001123456702/),
  );
});

test("the Crew segment shows what is owed to crew only", async () => {
  const services = await createSyncedServices({
    client: [buildClient(), buildClient({ id: "crew", kind: "crew", name: "Shahid Lights" })],
    ledgerEntry: [buildLedgerEntry(), buildLedgerEntry({ clientId: "crew", amount: 700 })],
  });

  await renderScreen("Khata", { kind: "crew" }, { services });

  expect(await screen.findByRole("button", { name: /Shahid Lights.*700.*To pay/ })).toBeOnTheScreen();
  expect(screen.queryByText("Omar Siddiqui")).toBeNull();
});
