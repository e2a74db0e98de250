import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { saveProjectEvent } from "@/api/projects";
import { EventFields } from "@/components/bookings/EventFields";
import { FormScreen } from "@/components/form/FormScreen";
import { Stepper } from "@/components/form/Stepper";
import { Notice } from "@/components/Notice";
import { FormLoader } from "@/components/form/FormLoader";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { type CrewRole, crewRoles } from "@/constants/crewRoles";
import { saveWithClashWarning } from "@/hooks/clashWarning";
import { useAppForm } from "@/hooks/useAppForm";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import { useRoleOptions } from "@/hooks/useRoleOptions";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { useRecord } from "@/sync/hooks";
import { createEventValues, eventSchema } from "@/utils/events";
import type { Project } from "@/utils/projects";

const MAX_HEADCOUNT = 10;

const schema = z.object({ id: z.string(), event: eventSchema, neededRoles: z.array(z.enum(crewRoles)) });

export default function ProjectEventFormScreen({ route }: ScreenProps<"ProjectEventForm">): ReactElement {
  const { t } = useTranslation();
  const { projectId, eventId } = route.params;
  const title = t(eventId ? "projects.event.edit" : "projects.event.add");
  return (
    <FormLoader title={title} query={useRecord("project", projectId)}>
      {(project) => <ProjectEventForm title={title} project={project} eventId={eventId} />}
    </FormLoader>
  );
}

interface ProjectEventFormProps {
  title: string;
  project: Project;
  eventId?: string;
}

function ProjectEventForm({ title, project, eventId }: ProjectEventFormProps): ReactElement {
  const { t } = useTranslation();
  const roleOptions = useRoleOptions();
  const existing = project.events.find(({ id }) => id === eventId);
  const form = useAppForm({
    defaultValues: {
      id: existing?.id ?? getServices().createId(),
      event: createEventValues(existing?.event),
      neededRoles: existing?.neededRoles ?? [],
    },
    schema,
    save: ({ id, ...input }) =>
      saveWithClashWarning((saveAnyway) => saveProjectEvent(project.id, id, { ...input, saveAnyway })),
    onSaved: useCloseAfterSave(),
  });
  const countRole = (role: CrewRole): number =>
    form.values.neededRoles.filter((other) => other === role).length;

  function setHeadcount(changedRole: CrewRole, headcount: number): void {
    const roles = crewRoles.flatMap((role) =>
      Array<CrewRole>(role === changedRole ? headcount : countRole(role)).fill(role),
    );
    form.setValue("neededRoles", roles);
  }

  return (
    <FormScreen form={form} title={title}>
      {existing?.crew.some((member) => member.userId) && <Notice message={t("projects.event.crewIsTold")} />}
      <EventFields form={form} name="event" initialMonth={project.events.at(-1)?.event.date} />
      <Section title={t("projects.event.crewNeeded")}>
        <RowGroup>
          {roleOptions.map(({ value: role, label }) => (
            <Row
              key={role}
              title={label}
              trailing={
                <Stepper
                  label={label}
                  min={0}
                  max={MAX_HEADCOUNT}
                  value={countRole(role)}
                  onChange={(headcount) => setHeadcount(role, headcount)}
                />
              }
            />
          ))}
        </RowGroup>
      </Section>
    </FormScreen>
  );
}
