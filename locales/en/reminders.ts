export const reminders = {
  title: "Reminders",
  create: "New reminder",
  edit: "Edit reminder",
  open: "Open details",
  deleteTitle: "Delete this reminder?",
  emptyTitle: "Nothing to remember yet",
  emptyMessage: "Events, payments and deliveries get a reminder by themselves. You can add your own too.",
  sentOn: "Earlier · {{date}}",
  kinds: {
    event: "Event on {{date}}",
    deliverable: "Delivery due on {{date}}",
    payment: "Payment due on {{date}}",
    quotation: "Quotation valid until {{date}}",
    manual: "Your reminder",
  },
  form: {
    text: "Remind me to",
    textExample: "Collect the album from the press",
    date: "Date",
    time: "Time",
    followsDate: "If that date moves, this reminder moves with it.",
  },
  prompt: {
    message:
      "Get an alert the day before each event, and when a payment or delivery is due, even without signal.",
    muted: "Reminder alerts are switched off in Settings.",
    turnOn: "Turn on alerts",
  },
  errors: {
    reminder_in_past: "Choose a time that has not passed.",
  },
};
