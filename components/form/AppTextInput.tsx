import type { ReactElement } from "react";
import { StyleSheet, TextInput, type TextInputProps, type TextStyle } from "react-native";

import { scriptFonts, sizes, spacing, type TextVariant, typography } from "@/constants/theme";
import { useIsRightToLeft } from "@/hooks/useLanguage";
import { useTheme } from "@/hooks/useTheme";
import { detectScript } from "@/utils/text";

/** The style of an input that shows `text`, whose script decides the font. */
export function useInputStyle(text: string, variant: TextVariant = "body"): TextStyle[] {
  const { colors } = useTheme();
  const font = scriptFonts[detectScript(text)];
  const { size, weight } = typography[variant];
  return [
    styles.input,
    {
      color: colors.text,
      fontFamily: font[weight],
      fontSize: size,
      paddingVertical: font.overhang > 0 ? spacing.xs : spacing.md,
      // An input's alignment is not mirrored by the layout direction.
      textAlign: useIsRightToLeft() ? "right" : "left",
    },
  ];
}

/** An input without a frame. Forms use `TextField`. */
export function AppTextInput({
  style,
  variant,
  ...props
}: TextInputProps & { variant?: TextVariant }): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      keyboardAppearance={isDark ? "dark" : "light"}
      maxFontSizeMultiplier={2}
      style={[useInputStyle(props.value || props.placeholder || "", variant), style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The frame around the input shows focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
