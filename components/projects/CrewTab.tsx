import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Avatar } from "@/components/Avatar";
import { NoEventsState } from "@/components/projects/EventsTab";
import { listOpenings, OpeningRow } from "@/components/projects/OpeningRow";
import { useAddCrew } from "@/components/projects/useAddCrew";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { StatusPill } from "@/components/StatusPill";
import { sizes } from "@/constants/theme";
import { formatDate } from "@/utils/dateFormat";
import { formatMoney } from "@/utils/money";
import { hasEnded, type Project, type ProjectEvent } from "@/utils/projects";
import { joinParts } from "@/utils/text";

export function CrewTab({ project, now }: { project: Project; now: number }): ReactElement {
  if (project.events.length === 0) return <NoEventsState projectId={project.id} />;
  return (
    <>
      {project.events.map((event) => (
        <EventCrew key={event.id} project={project} projectEvent={event} isOver={hasEnded(event, now)} />
      ))}
    </>
  );
}

interface EventCrewProps {
  project: Project;
  projectEvent: ProjectEvent;
  isOver: boolean;
}

function EventCrew({ project, projectEvent, isOver }: EventCrewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addCrew = useAddCrew(project);
  const { id: eventId, event, crew, requests } = projectEvent;
  const openings = isOver ? [] : listOpenings(projectEvent);

  function openMember({ id, userId }: Schemas["ProjectCrewMember"]): void {
    if (userId) navigation.navigate("Booking", { bookingId: id });
    else navigation.navigate("NamedCrewForm", { projectId: project.id, eventId, memberId: id });
  }

  return (
    <Section
      title={joinParts(event.name, formatDate(event.date))}
      action={{ label: t("projects.crew.add"), onPress: () => addCrew(projectEvent) }}
    >
      <RowGroup>
        {crew.map((member) => (
          <Row
            key={member.id}
            leading={<Avatar name={member.name} logoId={member.logoId} size={sizes.tile} />}
            title={member.name || t("common.deletedUser")}
            subtitle={joinParts(
              member.role && t(`common.roles.${member.role}`),
              !member.userId && t("projects.crew.notLinked"),
            )}
            trailing={member.fee !== null && formatMoney(member.fee, member.currency)}
            onPress={() => openMember(member)}
          />
        ))}
        {requests.map((request) => (
          <Row
            key={request.id}
            leading={<Avatar name={request.name} logoId={request.logoId} size={sizes.tile} />}
            title={request.name}
            subtitle={t(`common.roles.${request.role}`)}
            trailing={<StatusPill label={t("projects.crew.asked")} tone="info" />}
            onPress={() => navigation.navigate("HireRequest", { hireRequestId: request.id })}
          />
        ))}
        {openings.map((opening) => (
          <OpeningRow
            key={opening.role}
            opening={opening}
            subtitle={t("projects.crew.stillNeeded")}
            onPress={() => addCrew(projectEvent, opening.role)}
          />
        ))}
        {crew.length + requests.length + openings.length === 0 && (
          <Row icon="people" title={t("projects.crew.empty")} />
        )}
      </RowGroup>
    </Section>
  );
}
