export const notifications = {
  earlier: "Earlier",
  unread: "Unread",
  markAllRead: "Mark all as read",
  emptyTitle: "Nothing new",
  emptyMessage: "News about jobs, hire requests, messages and reminders appears here.",
  chooseAlerts: "Choose your alerts",
  errors: {},
};
