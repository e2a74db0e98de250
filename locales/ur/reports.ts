import type { reports as english } from "@/locales/en/reports";

export const reports: typeof english = { errors: {} };
