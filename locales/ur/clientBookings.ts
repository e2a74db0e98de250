import type { clientBookings as english } from "@/locales/en/clientBookings";

export const clientBookings: typeof english = { errors: {} };
