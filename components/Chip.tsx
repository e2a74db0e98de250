import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { IconName } from "@/constants/icons";
import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: "button" | "radio" | "checkbox";
  icon?: IconName;
  /** `chevron-down` on a chip that opens a sheet, `close` on one that removes itself. */
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = "button",
  ...props
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? "screen" : "text";
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.chip }]}>
        {props.icon && <Icon name={props.icon} size={sizes.iconSmall} color={color} />}
        <AppText variant="caption" color={color}>
          {label}
        </AppText>
        {props.trailingIcon && <Icon name={props.trailingIcon} size={sizes.iconSmall} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: "center", flexShrink: 1 },
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
