import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildQuotation, QUOTATION_CLIENT } from "@/dev/testing/quotations";
import { renderScreen } from "@/dev/testing/renderScreen";
import { createSyncedServices } from "@/dev/testing/syncedServices";
import { TestApi } from "@/dev/testing/testApi";
import type { Quotation } from "@/utils/quotations/quotation";

async function renderQuotation(overrides: Partial<Quotation>) {
  const quotation = buildQuotation(overrides);
  const api = new TestApi().fail("post", "/sync", 503);
  const services = await createSyncedServices({ client: [QUOTATION_CLIENT], quotation: [quotation] }, api);
  await renderScreen("Quotation", { quotationId: quotation.id }, { api, services });
  return services;
}

test("shows a sent quotation as expired after its last day, without the server", async () => {
  await renderQuotation({ status: "sent", validUntil: "2020-03-10" });

  expect(await screen.findByRole("button", { name: "Offer again" })).toBeVisible();
});

test("says that the link needs a connection", async () => {
  await renderQuotation({});

  await userEvent.press(await screen.findByRole("button", { name: "Share link" }));

  expect(await screen.findByText("This needs a connection. You can still share the PDF.")).toBeOnTheScreen();
});

test("shares the PDF without the server", async () => {
  const services = await renderQuotation({});

  await userEvent.press(await screen.findByRole("button", { name: "Share PDF" }));
  await userEvent.press(await screen.findByRole("button", { name: "English" }));

  await waitFor(() =>
    expect(services.share.sharePdf).toHaveBeenCalledWith(
      expect.stringContaining("80,000"),
      "Q-0042-Omar-Siddiqui.pdf",
    ),
  );
});

test("offers no edit and no link for an imported copy", async () => {
  await renderQuotation({ status: "sent", isImported: true });

  await screen.findByText(/read-only copy from a backup/);

  expect(screen.queryByRole("button", { name: /^(Edit|Share link)$/ })).toBeNull();
});

test("offers an agreement, and no edit, once accepted", async () => {
  await renderQuotation({ status: "accepted", acceptedBy: "Omar", answeredAt: "2027-03-02T06:00:00Z" });

  expect(await screen.findByText("Make an agreement")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
});
