import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EventFields } from "@/components/bookings/EventFields";
import { EventRow } from "@/components/bookings/EventRow";
import { CollapsibleRow } from "@/components/quotations/form/CollapsibleRow";
import { type QuotationFormProps, removeRow } from "@/components/quotations/form/quotationForm";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { limits } from "@/constants/limits";
import { eventSchema } from "@/utils/events";
import { createEventRow } from "@/utils/quotations/formValues";

export function EventsSection({ form }: QuotationFormProps): ReactElement {
  const { t } = useTranslation();
  const { events } = form.values;
  return (
    <Section title={t("quotations.events")}>
      <RowGroup>
        {events.map((values, index) => {
          const { data: event } = eventSchema.safeParse(values);
          return (
            <CollapsibleRow
              key={values.key}
              title={t("quotations.form.eventNumber", { number: index + 1 })}
              isIncomplete={!event}
              renderSummary={(expand) => event && <EventRow event={event} onPress={expand} />}
              onRemove={() => form.setValue("events", removeRow(events, index))}
            >
              <EventFields
                form={form}
                name={`events[${index}]`}
                initialMonth={events[0]?.date ?? undefined}
              />
            </CollapsibleRow>
          );
        })}
        {events.length < limits.eventCount && (
          <Row
            icon="add"
            title={t("quotations.form.addEvent")}
            hasChevron={false}
            onPress={() => form.setValue("events", [...events, createEventRow()])}
          />
        )}
      </RowGroup>
    </Section>
  );
}
