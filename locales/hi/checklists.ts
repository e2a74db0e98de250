import type { checklists as english } from "@/locales/en/checklists";

export const checklists: typeof english = { errors: {} };
