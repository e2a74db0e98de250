import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type HostInstance, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Inline } from "@/components/layout/Stack";
import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export interface FieldFrameProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** Lets a field with an error ask its form to scroll to it. The function changes with each failed submission. */
export const RevealFieldContext = createContext<((field: HostInstance) => void) | null>(null);

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  isOptional,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const frameRef = useRef<HostInstance>(null);
  const revealField = useContext(RevealFieldContext);
  const hasError = error !== undefined;

  useEffect(() => {
    if (hasError && frameRef.current) revealField?.(frameRef.current);
  }, [hasError, revealField]);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <AppText variant="caption" color="secondary">
        {isOptional ? t("common.optional", { label }) : label}
      </AppText>
      {children}
      {error ? (
        <Inline gap="xs" aria-live="polite">
          <Icon name="alert-circle" size={spacing.lg} color="error" />
          <AppText variant="secondary" color="error">
            {error}
          </AppText>
        </Inline>
      ) : hint ? (
        <AppText variant="secondary" color="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** The outlined box of an input or a picker. */
export function useControlStyle(state: { hasError: boolean; isFocused?: boolean }): ViewStyle[] {
  const { colors } = useTheme();
  const emphasisColor = state.hasError ? colors.error : state.isFocused ? colors.text : null;
  return [
    styles.control,
    { backgroundColor: colors.card, borderColor: emphasisColor ?? colors.controlBorder },
    // An outline thickens the border without moving the content.
    emphasisColor ? { outlineColor: emphasisColor, outlineWidth: sizes.border, outlineStyle: "solid" } : {},
  ];
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm },
  control: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: sizes.border,
    borderRadius: radii.input,
  },
});
