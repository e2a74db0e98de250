import type { notifications as english } from "@/locales/en/notifications";

export const notifications: typeof english = { errors: {} };
