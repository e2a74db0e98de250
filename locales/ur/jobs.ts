import type { jobs as english } from "@/locales/en/jobs";

export const jobs: typeof english = { errors: {} };
