import type { moderation as english } from "@/locales/en/moderation";

export const moderation: typeof english = { errors: {} };
