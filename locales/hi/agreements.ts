import type { agreements as english } from "@/locales/en/agreements";

export const agreements: typeof english = { errors: {} };
