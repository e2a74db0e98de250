import type { projects as english } from "@/locales/en/projects";

export const projects: typeof english = { errors: {} };
