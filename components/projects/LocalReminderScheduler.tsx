export function LocalReminderScheduler(): null {
  return null;
}
