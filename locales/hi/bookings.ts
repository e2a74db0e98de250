import type { bookings as english } from "@/locales/en/bookings";

export const bookings: typeof english = { errors: {} };
