import { type Language, languageDirections } from "@/constants/languages";
import { usePreferences } from "@/stores/preferences";

export function useLanguage(): Language {
  return usePreferences((state) => state.language);
}

export function useIsRightToLeft(): boolean {
  return languageDirections[useLanguage()] === "rtl";
}
