import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { EventFields } from "@/components/bookings/EventFields";
import { EventRow } from "@/components/bookings/EventRow";
import { Button } from "@/components/Button";
import { FieldFrame } from "@/components/form/FieldFrame";
import { Inline, Stack } from "@/components/layout/Stack";
import { RowGroup } from "@/components/RowGroup";
import { limits } from "@/constants/limits";
import { useToday } from "@/hooks/useAccount";
import type { AppForm } from "@/hooks/useAppForm";
import { getServices } from "@/services/registry";
import { createEventValues } from "@/utils/events";
import type { JobEventValues, JobValues } from "@/utils/jobs";

interface JobEventsFieldProps {
  form: AppForm<JobValues>;
  /** The events can still move, but none can be added or removed. */
  isFixed: boolean;
}

export function JobEventsField({ form, isFixed }: JobEventsFieldProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { value: events, onChange } = form.bindField("events");

  function addEvent(): void {
    onChange([
      ...events,
      { key: getServices().createId(), id: null, isProjectEvent: false, event: createEventValues() },
    ]);
  }

  function renderEvent({ key, isProjectEvent, event }: JobEventValues, index: number): ReactElement {
    const removeEvent = (): void => onChange(events.filter((other) => other.key !== key));
    const { error: projectEventError } = form.bindField(`events[${index}].event.date`);
    return (
      <Stack key={key} gap="sm">
        {events.length > 1 && (
          <Inline isSpread>
            <AppText role="heading" variant="heading">
              {t("jobs.form.eventNumber", { number: index + 1 })}
            </AppText>
            {!isFixed && <Button variant="link" label={t("common.remove")} onPress={removeEvent} />}
          </Inline>
        )}
        {isProjectEvent && event.date ? (
          <FieldFrame label={t("jobs.form.projectEvent")} error={projectEventError}>
            <RowGroup>
              <EventRow event={{ ...event, date: event.date }} />
            </RowGroup>
          </FieldFrame>
        ) : (
          <EventFields
            form={form}
            name={`events[${index}].event`}
            minDate={today}
            initialMonth={events[index - 1]?.event.date ?? undefined}
          />
        )}
      </Stack>
    );
  }

  return (
    <Stack gap="xl">
      {events.map(renderEvent)}
      {!isFixed && events.length < limits.eventCount && (
        <Button variant="secondary" icon="add" isCompact label={t("jobs.form.addEvent")} onPress={addEvent} />
      )}
    </Stack>
  );
}
