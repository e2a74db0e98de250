/** Font files by the family names in `scriptFonts`. */
export const fontAssets: Record<string, number> = {
  "Inter-400": require("@/assets/fonts/inter-400.ttf"),
  "Inter-600": require("@/assets/fonts/inter-600.ttf"),
  "Inter-700": require("@/assets/fonts/inter-700.ttf"),
  "Devanagari-400": require("@/assets/fonts/devanagari-400.ttf"),
  "Devanagari-700": require("@/assets/fonts/devanagari-700.ttf"),
  "Nastaliq-400": require("@/assets/fonts/nastaliq-400.ttf"),
  "Nastaliq-700": require("@/assets/fonts/nastaliq-700.ttf"),
};
