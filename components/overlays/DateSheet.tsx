import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { MonthCalendar } from "@/components/MonthCalendar";
import { Sheet } from "@/components/overlays/Sheet";
import { useToday } from "@/hooks/useAccount";
import type { IsoDate } from "@/utils/dates";

export interface DateRangeProps {
  minDate?: IsoDate;
  maxDate?: IsoDate;
  /** The month that opens when there is no value. Today's by default. */
  initialMonth?: IsoDate;
  hasYearButtons?: boolean;
}

interface DateSheetProps extends DateRangeProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  /** Adds a button that removes the date. */
  onClear?: () => void;
}

function DatePicker({ value, minDate, maxDate, ...props }: DateSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(value ?? props.initialMonth ?? today);
  return (
    <>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        today={today}
        hasYearButtons={props.hasYearButtons}
        getDayAppearance={(date) => ({
          isSelected: date === value,
          isDisabled: date < (minDate ?? date) || date > (maxDate ?? date),
        })}
        onDayPress={(date) => {
          props.onClose();
          props.onChange(date);
        }}
      />
      {props.onClear && value ? (
        <Button
          variant="secondary"
          label={t("common.clear")}
          onPress={() => {
            props.onClose();
            props.onClear?.();
          }}
        />
      ) : null}
    </>
  );
}

/** A sheet that picks one date and closes. */
export function DateSheet(props: DateSheetProps): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <DatePicker {...props} />
    </Sheet>
  );
}
