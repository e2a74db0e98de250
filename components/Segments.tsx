import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { ChoiceProps } from "@/components/choices";
import { Touchable } from "@/components/Touchable";
import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

/** Two or three pills that switch what a screen shows. */
export function Segments<Value>({ options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { backgroundColor: isSelected ? colors.text : colors.chip }]}
          >
            <AppText variant="caption" color={isSelected ? "screen" : "text"} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radii.full,
  },
});
