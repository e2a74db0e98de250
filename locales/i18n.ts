import "intl-pluralrules";

import { createInstance, type PostProcessorModule } from "i18next";
import { initReactI18next } from "react-i18next";

import { type Language, languageDirections } from "@/constants/languages";
import type { translation } from "@/locales/en";
import { markDirection } from "@/utils/text";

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

const directionMarker: PostProcessorModule = {
  type: "postProcessor",
  name: "markDirection",
  process: (text, _key, options) =>
    markDirection(text, languageDirections[(options.lng ?? i18n.language) as Language]),
};

export const i18n = createInstance();

// React Native renders text, not markup. HTML templates escape for themselves.
void i18n
  .use(initReactI18next)
  .use(directionMarker)
  .init({
    postProcess: directionMarker.name,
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
