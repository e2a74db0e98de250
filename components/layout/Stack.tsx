import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/constants/theme";

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | "none";
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

interface InlineProps extends StackProps {
  /** Puts the first child at the start and the last at the end. */
  isSpread?: boolean;
  isWrapping?: boolean;
}

/** A column with a gap. */
export function Stack({ gap = "md", isFlexible, style, ...props }: StackProps): ReactElement {
  return (
    <View
      style={[gap !== "none" && { gap: spacing[gap] }, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

/** A row with a gap, whose children are centred vertically. */
export function Inline({ gap = "sm", isSpread, isWrapping, style, ...props }: InlineProps): ReactElement {
  return (
    <Stack
      gap={gap}
      style={[styles.inline, isSpread && styles.spread, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  inline: { flexDirection: "row", alignItems: "center", flexShrink: 1 },
  spread: { justifyContent: "space-between" },
  wrapping: { flexWrap: "wrap" },
});
