import { type ReactElement, useState } from "react";

import { PickerField } from "@/components/form/PickerField";
import { TextField } from "@/components/form/TextField";
import { DateSheet } from "@/components/overlays/DateSheet";
import type { Language } from "@/constants/languages";
import { useAccount } from "@/hooks/useAccount";
import type { FieldProps } from "@/hooks/useAppForm";
import { getFieldKind, getFieldLabel } from "@/utils/agreements/fields";
import { formatDate } from "@/utils/dateFormat";
import { getCurrencyPrefix } from "@/utils/money";

interface PlaceholderFieldProps extends FieldProps<string> {
  name: string;
  /** The agreement's, in which a picked date is written. */
  language: Language;
}

/** The input of one placeholder. Its value is the text that the agreement will hold. */
export function PlaceholderField({ name, language, value, onChange }: PlaceholderFieldProps): ReactElement {
  const { currency } = useAccount();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = getFieldLabel(name);
  const kind = getFieldKind(name);
  if (kind !== "date") {
    return (
      <TextField
        label={label}
        value={value}
        onChange={onChange}
        multiline={kind === "paragraph"}
        placeholder={kind === "amount" ? getCurrencyPrefix(currency) : undefined}
      />
    );
  }
  return (
    <>
      <PickerField
        label={label}
        icon="calendar-outline"
        text={value || null}
        onPress={() => setIsPickerOpen(true)}
      />
      <DateSheet
        title={label}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={null}
        onChange={(date) => onChange(formatDate(date, "long", language))}
      />
    </>
  );
}
