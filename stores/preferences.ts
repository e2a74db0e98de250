import { create } from "zustand";

import { type Language, languageDirections, languages } from "@/constants/languages";
import { activateLanguage } from "@/locales/i18n";
import { getServices } from "@/services/registry";

export type ThemePreference = "system" | "light" | "dark";

export interface Preferences {
  language: Language;
  theme: ThemePreference;
}

const STORAGE_KEY = "preferences";

export const usePreferences = create<Preferences>(() => ({ language: "en", theme: "system" }));

async function applyPreferences(preferences: Preferences): Promise<void> {
  await activateLanguage(preferences.language);
  usePreferences.setState(preferences);
  await getServices().system.applyLayoutDirection(languageDirections[preferences.language]);
}

/** The first start uses the device's language, if the app has it. */
export async function restorePreferences(): Promise<void> {
  const { keyValue, system } = getServices();
  const deviceLanguage = languages.find((language) => language === system.getLocale().language);
  const stored = await keyValue.read(STORAGE_KEY).catch(() => null);
  await applyPreferences({
    language: deviceLanguage ?? "en",
    theme: "system",
    ...JSON.parse(stored ?? "{}"),
  });
}

/** Stores before applying, because a change of layout direction reloads the app. */
export async function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  const preferences = { ...usePreferences.getState(), ...changes };
  await getServices().keyValue.write(STORAGE_KEY, JSON.stringify(preferences));
  await applyPreferences(preferences);
}
