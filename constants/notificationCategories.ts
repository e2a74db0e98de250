/** Each category's icon, in the order of the switches in Settings. */
export const notificationIcons = {
  jobs: "briefcase",
  hire: "people",
  messages: "chatbubble",
  bookings: "calendar",
  reminders: "alarm",
  business: "document-text",
  community: "storefront",
} as const;
