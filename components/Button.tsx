import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { IconName } from "@/constants/icons";
import { type ColorName, radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const VARIANTS = {
  primary: { text: "ink", background: "gold" },
  secondary: { text: "text", border: "controlBorder" },
  danger: { text: "error", border: "error" },
  link: { text: "accent" },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one primary button. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = "primary", icon, ...props }: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { text, background, border }: { text: ColorName; background?: ColorName; border?: ColorName } =
    VARIANTS[variant];
  return (
    <Touchable
      onPress={props.isBusy ? undefined : onPress}
      disabled={props.isDisabled}
      aria-busy={props.isBusy}
      aria-label={label}
      style={[
        styles.button,
        props.isCompact && styles.compact,
        variant === "link" && styles.link,
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border], borderWidth: sizes.border },
        props.style,
      ]}
    >
      {props.isBusy ? (
        <ActivityIndicator color={colors[text]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <AppText variant="label" color={text} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
});
