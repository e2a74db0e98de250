import type { deletion as english } from "@/locales/en/deletion";

export const deletion: typeof english = { errors: {} };
