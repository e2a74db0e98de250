import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, type TextInputProps, View } from "react-native";
import { type Mask, useMaskedInputProps } from "react-native-mask-input";

import { AppTextInput } from "@/components/form/AppTextInput";
import { FieldFrame, type FieldFrameProps, useControlStyle } from "@/components/form/FieldFrame";
import { sizes, type TextVariant } from "@/constants/theme";
import type { FieldProps } from "@/hooks/useAppForm";
import { useIsRightToLeft } from "@/hooks/useLanguage";

export interface TextFieldProps
  extends FieldFrameProps, FieldProps<string>, Omit<TextInputProps, "value" | "onChange"> {
  leading?: ReactNode;
  trailing?: ReactNode;
  variant?: TextVariant;
  /** Keeps phone numbers, addresses and codes left to right in Urdu. */
  isLeftToRight?: boolean;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, isOptional, hint, error, onChange, leading, trailing, isLeftToRight, style, ...input } =
    props;
  const isLayoutRightToLeft = useIsRightToLeft();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error}>
      <View
        style={[
          useControlStyle({ hasError: Boolean(error), isFocused }),
          isLeftToRight && isLayoutRightToLeft && styles.reversed,
        ]}
      >
        {leading}
        <AppTextInput
          {...input}
          aria-label={label}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[input.multiline && styles.multiline, isLeftToRight && styles.leftToRightInput, style]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

/** Formats the text as it is typed. `value` holds the text without the mask's separators. */
export function MaskedField({
  mask,
  value,
  onChange,
  ...props
}: TextFieldProps & { mask: Mask }): ReactElement {
  const masked = useMaskedInputProps({
    mask,
    value,
    onChangeText: (_masked, unmasked) => onChange(unmasked),
  });
  return <TextField isLeftToRight {...props} value={masked.value} onChange={masked.onChangeText} />;
}

const styles = StyleSheet.create({
  multiline: { minHeight: sizes.control * 2, textAlignVertical: "top" },
  reversed: { flexDirection: "row-reverse" },
  leftToRightInput: { textAlign: "left", writingDirection: "ltr" },
});
