import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildAccount } from "@/dev/testing/accounts";
import { buildCallSheet, buildReminder, EVENT_ID } from "@/dev/testing/projects";
import { renderScreen } from "@/dev/testing/renderScreen";
import { createSyncedServices } from "@/dev/testing/syncedServices";
import { TestApi } from "@/dev/testing/testApi";
import type { TestServices } from "@/dev/testing/testServices";
import { addDays } from "@/utils/dates";
import { sortReminders } from "@/utils/reminders";

const REMINDERS = Array.from({ length: 100 }, (_, index) =>
  buildReminder({ text: `Reminder ${index}`, fireAt: `${addDays("2099-01-01", index)}T05:00:00Z` }),
);

function listScheduledIds(services: TestServices): string[] | undefined {
  return services.notifications.replaceScheduled.mock.lastCall?.[0].map((notification) => notification.id);
}

test("the soonest 60 of 100 future reminders are scheduled", async () => {
  const services = await createSyncedServices({ reminder: REMINDERS });

  await renderScreen("Reminders", undefined, { services });

  await waitFor(() => expect(listScheduledIds(services)).toEqual(REMINDERS.slice(0, 60).map(({ id }) => id)));
});

test("all of 100 future reminders are listed", () => {
  expect(sortReminders(REMINDERS.toReversed(), 0)).toEqual(REMINDERS);
});

test("scheduled reminders are reported, so that the server does not push them", async () => {
  const api = new TestApi().handle("put", "/me/local-reminders", () => undefined);
  const { id, fireAt } = buildReminder();
  const services = await createSyncedServices({ reminder: [buildReminder({ id })] }, api);

  await renderScreen("Reminders", undefined, { api, services });

  await waitFor(() =>
    expect(api.getRequests("put", "/me/local-reminders")[0]?.body).toEqual({ reminders: [{ id, fireAt }] }),
  );
});

test("nothing is scheduled while reminders are muted", async () => {
  const services = await createSyncedServices({ reminder: [buildReminder()] });

  await renderScreen("Reminders", undefined, {
    services,
    account: buildAccount({ mutedNotificationKinds: ["reminders"] }),
  });

  await waitFor(() => expect(listScheduledIds(services)).toEqual([]));
});

test("granting the permission schedules the reminders", async () => {
  const reminder = buildReminder();
  const services = await createSyncedServices({ reminder: [reminder] });
  services.notifications.getPermission.mockResolvedValue("undetermined");
  await renderScreen("Reminders", undefined, { services });
  const button = await screen.findByRole("button", { name: "Turn on alerts" });
  services.notifications.getPermission.mockResolvedValue("granted");

  await userEvent.press(button);

  await waitFor(() => expect(listScheduledIds(services)).toEqual([reminder.id]));
});

test("a tapped notification opens its target", async () => {
  const services = await createSyncedServices({ callSheet: [buildCallSheet()] });
  await renderScreen("Reminders", undefined, { services });
  const handleTap = services.notifications.subscribeToTaps.mock.lastCall?.[0];

  await act(async () => handleTap?.({ target: { type: "callSheet", id: EVENT_ID } }));

  expect(await screen.findByText("Hira & Omar: Mehndi")).toBeVisible();
});
