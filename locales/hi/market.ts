import type { market as english } from "@/locales/en/market";

export const market: typeof english = { errors: {} };
