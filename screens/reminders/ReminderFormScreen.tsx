import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { saveReminder } from "@/api/reminders";
import { DateField } from "@/components/form/DateField";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { TimeField } from "@/components/form/TimeField";
import { Notice } from "@/components/Notice";
import { FormLoader } from "@/components/form/FormLoader";
import { useAccount, useToday } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { useRecord } from "@/sync/hooks";
import { addDays, getLocalDate, getLocalTime, toInstant } from "@/utils/dates";
import { describeReminder, type Reminder } from "@/utils/reminders";
import { requiredText, withErrorCode } from "@/utils/validation";

const MAX_TEXT_LENGTH = 300;
const DEFAULT_TIME = "10:00";

function createSchema(timeZone: string): z.ZodType<{ id: string; text: string; fireAt: string }> {
  return z
    .object({ id: z.string(), text: requiredText(MAX_TEXT_LENGTH), date: z.string(), time: z.string() })
    .transform(({ id, text, date, time }) => ({
      id,
      text,
      fireAt: toInstant(date, time, timeZone).toISOString(),
    }))
    .refine(({ fireAt }) => Date.parse(fireAt) > Date.now(), withErrorCode("reminder_in_past", ["time"]));
}

export default function ReminderFormScreen({ route }: ScreenProps<"ReminderForm">): ReactElement {
  const { t } = useTranslation();
  const reminderId = route.params?.reminderId;
  const query = useRecord("reminder", reminderId);
  if (!reminderId) return <ReminderForm />;
  return (
    <FormLoader title={t("reminders.edit")} query={query}>
      {(reminder) => <ReminderForm reminder={reminder} />}
    </FormLoader>
  );
}

function ReminderForm({ reminder }: { reminder?: Reminder }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const today = useToday();
  const form = useAppForm({
    defaultValues: {
      id: reminder?.id ?? getServices().createId(),
      text: reminder?.text ?? "",
      date: (reminder ? getLocalDate(reminder.fireAt, timeZone) : addDays(today, 1)) as string | null,
      time: (reminder ? getLocalTime(reminder.fireAt, timeZone) : DEFAULT_TIME) as string | null,
    },
    schema: createSchema(timeZone),
    save: ({ id, ...input }) => saveReminder(id, input),
    onSaved: useCloseAfterSave(),
  });

  return (
    <FormScreen form={form} title={t(reminder ? "reminders.edit" : "reminders.create")}>
      {reminder?.sourceDate && (
        <Notice title={describeReminder(reminder)} message={t("reminders.form.followsDate")} />
      )}
      <TextField
        label={t("reminders.form.text")}
        placeholder={t("reminders.form.textExample")}
        autoFocus={!reminder}
        {...form.bindField("text")}
      />
      <DateField label={t("reminders.form.date")} minDate={today} {...form.bindField("date")} />
      <TimeField label={t("reminders.form.time")} {...form.bindField("time")} />
    </FormScreen>
  );
}
