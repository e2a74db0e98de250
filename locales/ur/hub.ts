import type { hub as english } from "@/locales/en/hub";

export const hub: typeof english = { errors: {} };
