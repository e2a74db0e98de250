import { type ReactElement, useState } from "react";

import type { Option } from "@/components/choices";
import type { FieldFrameProps } from "@/components/form/FieldFrame";
import { PickerField } from "@/components/form/PickerField";
import { OptionSheet } from "@/components/overlays/OptionSheet";

interface SelectFieldProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
}

/** One of many options, chosen in a sheet. For a few short options use `ChoiceField`. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...frame
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? null;
  return (
    <>
      <PickerField {...frame} text={text} onPress={() => setIsOpen(true)} />
      <OptionSheet
        {...{ options, value, onChange, isOpen }}
        title={frame.label}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
