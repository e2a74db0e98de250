export const languages = ["en", "ur", "hi"] as const;

export type Language = (typeof languages)[number];
export type LayoutDirection = "ltr" | "rtl";

/** Each language's name in that language. */
export const languageNames: Record<Language, string> = { en: "English", ur: "اردو", hi: "हिन्दी" };

export const languageDirections: Record<Language, LayoutDirection> = { en: "ltr", ur: "rtl", hi: "ltr" };
