import type { ReactElement } from "react";

import type { Option } from "@/components/choices";
import { Icon } from "@/components/Icon";
import { Sheet } from "@/components/overlays/Sheet";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A sheet that picks one option and closes. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheet}>
      <RowGroup>
        {options.map((option) => (
          <Row
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            trailing={option.value === value && <Icon name="checkmark-circle" color="accent" />}
            hasChevron={false}
            onPress={() => {
              sheet.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
