import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { Inline } from "@/components/layout/Stack";
import { spacing } from "@/constants/theme";

interface StepperProps {
  /** Names the count for screen readers. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
}

/** A small count with minus and plus buttons. */
export function Stepper({ label, value, onChange, min, max }: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline gap="xs" style={styles.stepper}>
      <IconButton
        icon="remove"
        background="chip"
        label={t("common.decrease", { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="heading" align="center" isTabular aria-live="polite" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="add"
        background="chip"
        label={t("common.increase", { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ stepper: { flexShrink: 0 }, value: { minWidth: spacing.xl } });
