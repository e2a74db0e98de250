import type { DeepKeys } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { DateField } from "@/components/form/DateField";
import { TextField } from "@/components/form/TextField";
import { TimeField } from "@/components/form/TimeField";
import { Columns } from "@/components/layout/Columns";
import { Stack } from "@/components/layout/Stack";
import type { DateRangeProps } from "@/components/overlays/DateSheet";
import { useAccount } from "@/hooks/useAccount";
import type { AppForm, FieldProps } from "@/hooks/useAppForm";
import { endsOnNextDay, type EventValues } from "@/utils/events";

interface EventFieldsProps<Values> extends Pick<DateRangeProps, "minDate" | "initialMonth"> {
  form: AppForm<Values>;
  /** The path of an `EventValues` in the form, such as `event` or `events[0]`. */
  name: DeepKeys<Values> & string;
}

export function EventFields<Values>({ form, name, ...dateRange }: EventFieldsProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { country } = useAccount();
  const bindField = <Key extends keyof EventValues>(key: Key): FieldProps<EventValues[Key]> =>
    form.bindField(`${name}.${key}` as DeepKeys<Values>) as unknown as FieldProps<EventValues[Key]>;

  const eventName = bindField("name");
  const startTime = bindField("startTime");
  const endTime = bindField("endTime");
  const suggestions = t(country === "IN" ? "bookings.event.indianNames" : "bookings.event.pakistaniNames");
  const isOvernight = endsOnNextDay({ startTime: startTime.value, endTime: endTime.value });

  return (
    <Stack gap="lg">
      <Stack gap="xs">
        <TextField label={t("bookings.event.name")} autoCapitalize="words" {...eventName} />
        <ChipRow>
          {suggestions.split(",").map((suggestion) => (
            <Chip
              key={suggestion}
              role="radio"
              label={suggestion}
              isSelected={suggestion === eventName.value}
              onPress={() => eventName.onChange(suggestion)}
            />
          ))}
        </ChipRow>
      </Stack>
      <DateField label={t("bookings.event.date")} {...dateRange} {...bindField("date")} />
      <Columns>
        <TimeField label={t("bookings.event.startTime")} isOptional {...startTime} />
        <TimeField
          label={t("bookings.event.endTime")}
          isOptional
          hint={isOvernight ? t("bookings.event.nextDay") : undefined}
          {...endTime}
        />
      </Columns>
      <TextField
        label={t("bookings.event.venue")}
        isOptional
        autoCapitalize="words"
        {...bindField("venue")}
      />
    </Stack>
  );
}
