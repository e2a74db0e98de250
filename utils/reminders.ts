import type { Schemas } from "@/api/types";
import { i18n } from "@/locales/i18n";
import { formatDate } from "@/utils/dateFormat";

export type Reminder = Schemas["ReminderRecord"];

/** iOS keeps at most 64 pending local notifications. */
const MAX_LOCAL_REMINDERS = 60;

export function isUpcoming(reminder: Reminder, now: number): boolean {
  return !reminder.isSent && Date.parse(reminder.fireAt) > now;
}

/** Upcoming reminders, soonest first, then past ones, latest first. */
export function sortReminders(reminders: readonly Reminder[], now: number): Reminder[] {
  const sorted = [...reminders].sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt));
  return [
    ...sorted.filter((reminder) => isUpcoming(reminder, now)),
    ...sorted.filter((reminder) => !isUpcoming(reminder, now)).reverse(),
  ];
}

/** The reminders that the device schedules as local notifications. */
export function listLocalReminders(reminders: readonly Reminder[], now: number): Reminder[] {
  return sortReminders(reminders, now)
    .filter((reminder) => isUpcoming(reminder, now))
    .slice(0, MAX_LOCAL_REMINDERS);
}

/** "Payment due on 10 March", or "Your reminder" for a manual one. */
export function describeReminder({ kind, sourceDate }: Reminder): string {
  return i18n.t(`reminders.kinds.${kind}`, { date: sourceDate ? formatDate(sourceDate) : "" });
}
