import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { createProject, type WeddingTemplate } from "@/api/projects";
import { ChoiceField, MultiChoiceField } from "@/components/form/ChoiceField";
import { DateField } from "@/components/form/DateField";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { ClientField } from "@/components/khata/ClientField";
import { EventDateRow } from "@/components/projects/EventDateRow";
import { RowGroup } from "@/components/RowGroup";
import { saveWithClashWarning } from "@/hooks/clashWarning";
import { useAccount } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { getServices } from "@/services/registry";
import { addDays, type IsoDate } from "@/utils/dates";
import { requiredText, withErrorCode } from "@/utils/validation";

const DELIVERABLE_PRESETS = ["photos", "teaser", "film", "album"] as const;
const NO_TEMPLATE = "none";

const schema = z
  .object({
    id: z.string(),
    title: requiredText(),
    clientId: z.string().nullable(),
    weddingDate: z.string().nullable(),
    eventKeys: z.array(z.string()),
    deliverables: z.array(z.enum(DELIVERABLE_PRESETS)),
  })
  .refine(
    ({ weddingDate, eventKeys }) => weddingDate !== null || eventKeys.length === 0,
    withErrorCode("required", ["weddingDate"]),
  );

function listUsualEventKeys(template?: WeddingTemplate): string[] {
  return template?.events.filter((event) => event.isUsual).map((event) => event.key) ?? [];
}

interface NewProjectFormProps {
  templates: WeddingTemplate[];
  onSaved: (projectId: string) => void;
}

export function NewProjectForm({ templates, onSaved }: NewProjectFormProps): ReactElement {
  const { t } = useTranslation();
  const defaultTemplateKey = useAccount().country === "IN" ? "hindu_north" : "muslim";
  const findTemplate = (key: string): WeddingTemplate | undefined =>
    templates.find((template) => template.key === key);

  const form = useAppForm({
    defaultValues: {
      id: getServices().createId(),
      title: "",
      clientId: null as string | null,
      templateKey: defaultTemplateKey as string,
      weddingDate: null as IsoDate | null,
      eventKeys: listUsualEventKeys(findTemplate(defaultTemplateKey)),
      /** The dates that the user has changed, by event key. */
      eventDates: {} as Record<string, IsoDate>,
      deliverables: [...DELIVERABLE_PRESETS],
    },
    schema,
    save: async ({ id, title, clientId, deliverables }): Promise<string> => {
      const events = datedEvents.map(({ key, name, date, startTime, endTime, neededRoles }) => ({
        id: getServices().createId(),
        templateKey: key,
        neededRoles,
        event: { name, date, startTime, endTime, venue: "" },
      }));
      await saveWithClashWarning((saveAnyway) =>
        createProject({ id, title, clientId, events, deliverables, saveAnyway }),
      );
      return id;
    },
    onSaved,
  });
  const { templateKey, weddingDate, eventKeys, eventDates } = form.values;
  const template = findTemplate(templateKey);
  const datedEvents = (template?.events ?? []).flatMap((event) =>
    weddingDate && eventKeys.includes(event.key)
      ? { ...event, date: eventDates[event.key] ?? addDays(weddingDate, event.dayOffset) }
      : [],
  );

  function chooseTemplate(key: string): void {
    form.setValue("templateKey", key);
    form.setValue("eventKeys", listUsualEventKeys(findTemplate(key)));
  }

  function chooseWeddingDate(date: IsoDate | null): void {
    form.setValue("weddingDate", date);
    form.setValue("eventDates", {});
  }

  return (
    <FormScreen form={form} title={t("projects.create")} submitLabel={t("projects.form.submit")}>
      <TextField
        label={t("projects.form.title")}
        placeholder={t("projects.form.titleExample")}
        autoCapitalize="words"
        {...form.bindField("title")}
      />
      <ClientField
        label={t("projects.form.client")}
        isOptional
        {...form.bindField("clientId")}
        onClear={() => form.setValue("clientId", null)}
      />
      <ChoiceField
        label={t("projects.form.template")}
        options={[
          ...templates.map(({ key, name }) => ({ value: key, label: name })),
          { value: NO_TEMPLATE, label: t("projects.form.noTemplate") },
        ]}
        value={templateKey}
        onChange={chooseTemplate}
      />
      {template && (
        <>
          <MultiChoiceField
            label={t("projects.tabs.events")}
            hint={t("projects.form.eventsHint")}
            options={template.events.map(({ key, name }) => ({ value: key, label: name }))}
            {...form.bindField("eventKeys")}
          />
          <DateField
            label={t("projects.form.weddingDate")}
            {...form.bindField("weddingDate")}
            onChange={chooseWeddingDate}
          />
        </>
      )}
      {datedEvents.length > 0 && (
        <RowGroup>
          {datedEvents.map((event) => (
            <EventDateRow
              key={event.key}
              event={{ ...event, venue: "" }}
              onChange={(date) => form.setValue("eventDates", { ...eventDates, [event.key]: date })}
            />
          ))}
        </RowGroup>
      )}
      <MultiChoiceField
        label={t("projects.tabs.deliverables")}
        hint={t("projects.form.deliverablesHint")}
        options={DELIVERABLE_PRESETS.map((value) => ({ value, label: t(`projects.form.presets.${value}`) }))}
        {...form.bindField("deliverables")}
      />
    </FormScreen>
  );
}
