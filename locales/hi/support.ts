import type { support as english } from "@/locales/en/support";

export const support: typeof english = { errors: {} };
