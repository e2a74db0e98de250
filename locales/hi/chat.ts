import type { chat as english } from "@/locales/en/chat";

export const chat: typeof english = { errors: {} };
