import { screen } from "@testing-library/react-native";

import { buildClient, buildLedgerEntry } from "@/dev/testing/khata";
import { renderScreen } from "@/dev/testing/renderScreen";
import { createSyncedServices } from "@/dev/testing/syncedServices";

test("shows the pending amount of each currency separately", async () => {
  const ledgerEntry = [buildLedgerEntry(), buildLedgerEntry({ amount: 300, currency: "INR" })];
  const services = await createSyncedServices({ client: [buildClient()], ledgerEntry });

  await renderScreen("Reports", undefined, { services });

  expect(await screen.findByText(/5,000.* pending today/)).toBeVisible();
  expect(screen.getByText(/₹300.* pending today/)).toBeVisible();
});
