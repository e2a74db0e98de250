export const reminders = { errors: {} };
