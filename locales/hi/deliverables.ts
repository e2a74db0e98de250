import type { deliverables as english } from "@/locales/en/deliverables";

export const deliverables: typeof english = { errors: {} };
