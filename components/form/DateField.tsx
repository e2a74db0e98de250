import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { FieldFrameProps } from "@/components/form/FieldFrame";
import { PickerField } from "@/components/form/PickerField";
import { type DateRangeProps, DateSheet } from "@/components/overlays/DateSheet";
import type { FieldProps } from "@/hooks/useAppForm";
import { formatDate } from "@/utils/dateFormat";
import type { IsoDate } from "@/utils/dates";

type DateFieldProps = FieldFrameProps & FieldProps<IsoDate | null> & DateRangeProps;

export function DateField({ label, isOptional, hint, error, ...picker }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...{ label, isOptional, hint, error }}
        icon="calendar-outline"
        text={picker.value && formatDate(picker.value, "long")}
        placeholder={t("common.dates.chooseDate")}
        onPress={() => setIsOpen(true)}
      />
      <DateSheet
        {...picker}
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onClear={isOptional ? () => picker.onChange(null) : undefined}
      />
    </>
  );
}
