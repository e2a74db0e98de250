import type { khata as english } from "@/locales/en/khata";

export const khata: typeof english = { errors: {} };
