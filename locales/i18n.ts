import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import type { Language } from "@/constants/languages";
import type { translation } from "@/locales/en";

export type Translation = typeof translation;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

// With `require`, a language is evaluated on its first use.
const translationLoaders: Record<Language, () => Translation> = {
  en: () => require("@/locales/en").translation,
  ur: () => require("@/locales/ur").translation,
  hi: () => require("@/locales/hi").translation,
};

export const i18n = createInstance();

// React Native renders text, not markup. HTML templates escape for themselves.
void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: translationLoaders.en() } },
  interpolation: { escapeValue: false },
});

export function loadTranslation(language: Language): Translation {
  const translation = translationLoaders[language]();
  if (!i18n.hasResourceBundle(language, "translation"))
    i18n.addResourceBundle(language, "translation", translation);
  return translation;
}

export async function activateLanguage(language: Language): Promise<void> {
  loadTranslation(language);
  await i18n.changeLanguage(language);
}

/** Returns `t` for a document or message in `language`, which is the interface's by default. */
export function getTranslator(language?: Language): typeof i18n.t {
  if (!language) return i18n.t;
  loadTranslation(language);
  return i18n.getFixedT(language) as typeof i18n.t;
}
