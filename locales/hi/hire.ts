import type { hire as english } from "@/locales/en/hire";

export const hire: typeof english = { errors: {} };
