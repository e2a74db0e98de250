import type { verification as english } from "@/locales/en/verification";

export const verification: typeof english = { errors: {} };
