import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Touchable } from "@/components/Touchable";
import { type ColorName, radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface CardProps {
  children: ReactNode;
  /** A pressable card must not contain other buttons. */
  onPress?: () => void;
  background?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, background = "card", style }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors[background] }, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.sm, borderRadius: radii.card },
});
