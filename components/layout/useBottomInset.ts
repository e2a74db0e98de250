import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Inside the tabs, the height by which the tab bar covers the screen. */
export const TabBarOverlapContext = createContext<number | null>(null);

/** Returns the height at the bottom of the screen that the tab bar or the home indicator covers. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(TabBarOverlapContext) ?? insets.bottom;
}
