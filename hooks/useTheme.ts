import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";

import { darkColors, lightColors, type ThemeColors } from "@/constants/theme";
import { usePreferences } from "@/stores/preferences";

/** True inside a subtree that is dark in both themes, such as sign-in and the photo viewer. */
export const ForcedDarkContext = createContext(false);

export function useTheme(): { colors: ThemeColors; isDark: boolean } {
  const preference = usePreferences((state) => state.theme);
  const systemScheme = useColorScheme();
  const isDark =
    useContext(ForcedDarkContext) || (preference === "system" ? systemScheme : preference) === "dark";
  return { colors: isDark ? darkColors : lightColors, isDark };
}
