import type { quotations as english } from "@/locales/en/quotations";

export const quotations: typeof english = { errors: {} };
