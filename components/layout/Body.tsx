import { type ReactElement, type ReactNode, useState } from "react";
import { RefreshControl, type RefreshControlProps, ScrollView, StyleSheet } from "react-native";

import { useBottomInset } from "@/components/layout/useBottomInset";
import { sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

/** The padding of scrolling content: the gutter, and room for the tab bar and a floating button. */
export function useContentStyle(): { paddingHorizontal: number; paddingTop: number; paddingBottom: number } {
  const paddingBottom = useBottomInset() + sizes.control + spacing.xxl;
  return { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom };
}

/** The spinner shows only for a pull by the user, not for a background refetch. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = (): void => {
    setIsRefreshing(true);
    void Promise.allSettled([onRefresh()]).then(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.secondary}
      colors={[colors.emerald]}
    />
  );
}

interface BodyProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling column of a screen that is not a list. */
export function Body({ children, onRefresh }: BodyProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[useContentStyle(), styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
