import type { community as english } from "@/locales/en/community";

export const community: typeof english = { errors: {} };
