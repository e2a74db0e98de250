import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import type { Option } from "@/components/choices";
import { FieldFrame, type FieldFrameProps } from "@/components/form/FieldFrame";
import { spacing } from "@/constants/theme";
import type { FieldProps } from "@/hooks/useAppForm";

interface ChoiceFieldProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Wrapping chips, of which one is selected. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...frame
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <FieldFrame {...frame}>
      <View role="radiogroup" aria-label={frame.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

type MultiChoiceFieldProps<Value> = FieldFrameProps &
  FieldProps<Value[]> & { options: readonly Option<Value>[] };

/** Wrapping chips, of which any number is selected. */
export function MultiChoiceField<Value>({
  options,
  value,
  onChange,
  ...frame
}: MultiChoiceFieldProps<Value>): ReactElement {
  function toggleOption(toggled: Value): void {
    onChange(
      value.includes(toggled) ? value.filter((selected) => selected !== toggled) : [...value, toggled],
    );
  }
  return (
    <FieldFrame {...frame}>
      <View role="group" aria-label={frame.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            isSelected={value.includes(option.value)}
            onPress={() => toggleOption(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
