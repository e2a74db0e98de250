import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { EventRow } from "@/components/bookings/EventRow";
import { Card } from "@/components/Card";
import { listOpenings, OpeningRow } from "@/components/projects/OpeningRow";
import { useAddCrew } from "@/components/projects/useAddCrew";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { EmptyState } from "@/components/states/EmptyState";
import { StatusPill } from "@/components/StatusPill";
import { formatDate } from "@/utils/dateFormat";
import { hasEnded, listUnfilledRoles, type Project, type ProjectEvent } from "@/utils/projects";
import { joinParts } from "@/utils/text";

export function EventsTab({ project, now }: { project: Project; now: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addCrew = useAddCrew(project);
  const openings = project.events
    .filter((projectEvent) => !hasEnded(projectEvent, now))
    .flatMap((projectEvent) => listOpenings(projectEvent).map((opening) => ({ projectEvent, opening })));
  if (project.events.length === 0) return <NoEventsState projectId={project.id} />;

  return (
    <>
      <RowGroup>
        {project.events.map((projectEvent) => (
          <EventRow
            key={projectEvent.id}
            event={projectEvent.event}
            trailing={<StaffingPill event={projectEvent} now={now} />}
            hasChevron={false}
            onPress={() => navigation.navigate("CallSheet", { eventId: projectEvent.id })}
          />
        ))}
        <Row
          icon="add"
          title={t("projects.event.add")}
          hasChevron={false}
          onPress={() => navigation.navigate("ProjectEventForm", { projectId: project.id })}
        />
      </RowGroup>
      {openings.length > 0 && (
        <Section title={t("projects.crew.stillNeeded")}>
          <RowGroup>
            {openings.map(({ projectEvent, opening }) => (
              <OpeningRow
                key={`${projectEvent.id}:${opening.role}`}
                opening={opening}
                subtitle={joinParts(projectEvent.event.name, formatDate(projectEvent.event.date))}
                onPress={() => addCrew(projectEvent, opening.role)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {project.notes !== "" && (
        <Section title={t("projects.form.notes")}>
          <Card>
            <AppText align="script">{project.notes}</AppText>
          </Card>
        </Section>
      )}
    </>
  );
}

export function NoEventsState({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="calendar"
      title={t("projects.event.emptyTitle")}
      message={t("projects.event.emptyMessage")}
      action={{
        label: t("projects.event.add"),
        onPress: () => navigation.navigate("ProjectEventForm", { projectId }),
      }}
    />
  );
}

function StaffingPill({ event, now }: { event: ProjectEvent; now: number }): ReactElement | null {
  const { t } = useTranslation();
  if (hasEnded(event, now)) return <StatusPill label={t("projects.event.ended")} />;
  const filled = event.crew.length;
  const total = filled + listUnfilledRoles(event).length;
  if (total === 0) return null;
  return (
    <StatusPill
      label={t("projects.fraction", { part: filled, total })}
      tone={filled < total ? "warning" : "success"}
    />
  );
}
