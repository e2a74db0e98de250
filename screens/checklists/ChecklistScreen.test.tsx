import { screen, userEvent } from "@testing-library/react-native";

import * as rowModule from "@/components/Row";
import * as rowGroupModule from "@/components/RowGroup";
import { buildChecklist, buildChecklistItems, CHECKLIST_ID } from "@/dev/testing/projects";
import { renderScreen } from "@/dev/testing/renderScreen";
import { createSyncedServices } from "@/dev/testing/syncedServices";
import type { Checklist } from "@/utils/checklists";

/** The server never answers `/sync`, so whatever the screen shows comes from the device. */
async function renderChecklist(itemCount: number, overrides?: Partial<Checklist>): Promise<void> {
  const records = { checklist: [buildChecklist(overrides)], checklistItem: buildChecklistItems(itemCount) };
  await renderScreen(
    "Checklist",
    { checklistId: CHECKLIST_ID },
    { services: await createSyncedServices(records) },
  );
  await screen.findByRole("checkbox", { name: "Shot 1" });
}

afterEach(() => jest.restoreAllMocks());

test("a tick shows without the server", async () => {
  await renderChecklist(3);

  await userEvent.press(screen.getByRole("checkbox", { name: "Shot 1" }));

  expect(await screen.findByRole("checkbox", { name: /Shot 1.*You/, checked: true })).toBeVisible();
  expect(screen.getByText("1 of 3 done")).toBeVisible();
});

test("a tick in a list of 500 renders one row and no list cell", async () => {
  const rowSpy = jest.spyOn(rowModule, "Row");
  const cellSpy = jest.spyOn(rowGroupModule, "GroupedItem");
  await renderChecklist(500);
  expect(cellSpy).toHaveBeenCalled();
  jest.clearAllMocks();

  await userEvent.press(screen.getByRole("checkbox", { name: "Shot 2" }));
  await screen.findByText("1 of 500 done");

  expect(rowSpy.mock.calls.map(([props]) => props.title)).toEqual(["Shot 2"]);
  expect(cellSpy).not.toHaveBeenCalled();
});

test("crew cannot edit the list", async () => {
  await renderChecklist(1, { ownerId: "00000000-0000-4000-8000-00000000ffff" });

  expect(screen.queryByRole("button", { name: /Add shot|More options/ })).toBeNull();
});
