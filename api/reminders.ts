import { apiClient } from "@/api/client";
import type { Schemas } from "@/api/types";
import { writeThenPull } from "@/api/writeThenPull";

export function saveReminder(id: string, body: Schemas["ReminderInput"]): Promise<void> {
  return writeThenPull(apiClient.PUT("/reminders/{id}", { params: { path: { id } }, body }));
}

export function deleteReminder(id: string): Promise<void> {
  return writeThenPull(apiClient.DELETE("/reminders/{id}", { params: { path: { id } } }));
}

/** Tells the server which reminders this device shows by itself, so that they are not pushed too. */
export async function reportLocalReminders(scheduled: readonly Schemas["LocalReminder"][]): Promise<void> {
  const reminders = scheduled.map(({ id, fireAt }) => ({ id, fireAt }));
  await apiClient.PUT("/me/local-reminders", { body: { reminders } });
}
