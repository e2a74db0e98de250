import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildClient, buildLedgerEntry } from "@/dev/testing/khata";
import { buildCallSheet, buildDeliverable, buildProject, PROJECT_ID } from "@/dev/testing/projects";
import { renderScreen } from "@/dev/testing/renderScreen";
import { createSyncedServices } from "@/dev/testing/syncedServices";
import { TestApi } from "@/dev/testing/testApi";
import type { ProjectTab } from "@/navigation/routes/projects";
import type { SyncRecords } from "@/sync/types";

async function renderProject(
  records: Partial<SyncRecords> = {},
  tab?: ProjectTab,
): ReturnType<typeof renderScreen> {
  const api = new TestApi()
    .handle("put", "/deliverables/{id}", () => undefined)
    .handle("delete", "/projects/{id}", () => undefined);
  const services = await createSyncedServices(
    { project: [buildProject()], client: [buildClient()], ...records },
    api,
  );
  return renderScreen("Project", { projectId: PROJECT_ID, tab }, { api, services });
}

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("button", { name }));
}

test("shares the call sheet as text", async () => {
  const contacts = [{ name: "Saad", relation: "Brother", phone: "+923005550111" }];
  const { services } = await renderProject({ callSheet: [buildCallSheet({ contacts })] });

  await pressButton("Share call sheet");

  const expectedText =
    "Hira & Omar: Mehndi\nTuesday, 10 March\n8 pm – 11 pm\nGarden Hall\n\nContacts\nSaad · Brother · +923005550111";
  await waitFor(() => expect(services.share.shareText).toHaveBeenCalledWith(expectedText));
});

test("warns before a handover with a balance pending", async () => {
  const { api } = await renderProject(
    { deliverable: [buildDeliverable()], ledgerEntry: [buildLedgerEntry()] },
    "deliverables",
  );
  await pressButton(/Album/);

  await pressButton("Handed over");

  expect(await screen.findByText(/5,000 is still pending/)).toBeVisible();
  expect(api.getRequests("put", "/deliverables/{id}")).toEqual([]);
});

test("asks before deleting the project", async () => {
  const { api } = await renderProject();
  await pressButton("More options");

  await pressButton("Delete project");

  expect(await screen.findByText(/Khata entries and quotations stay/)).toBeVisible();
  expect(api.getRequests("delete", "/projects/{id}")).toEqual([]);
});
