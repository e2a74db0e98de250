import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { useRecord } from "@/sync/hooks";
import type { Booking } from "@/utils/calendar";

/** The booking's venue and role, and the records that it belongs to. */
export function BookingLinks({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { event, eventId, projectId, role, source, sourceId, isOwner } = booking;
  const { data: project } = useRecord("project", projectId);
  const { data: callSheet } = useRecord("callSheet", eventId);

  return (
    <Section title={t("bookings.detail.details")}>
      <RowGroup>
        {event.venue !== "" && (
          <Row icon="location" title={event.venue} subtitle={t("bookings.event.venue")} />
        )}
        {role && !isOwner && (
          <Row icon="camera" title={t(`common.roles.${role}`)} subtitle={t("bookings.detail.myRole")} />
        )}
        {callSheet && (
          <Row
            icon="clipboard"
            title={t("bookings.detail.viewCallSheet")}
            onPress={() => navigate("CallSheet", { eventId })}
          />
        )}
        {project && (
          <Row
            icon="albums"
            title={t("bookings.detail.viewProject")}
            onPress={() => navigate("Project", { projectId: project.id })}
          />
        )}
        {sourceId && source === "job" && (
          <Row
            icon="briefcase"
            title={t("bookings.detail.viewJob")}
            onPress={() => navigate("Job", { jobId: sourceId })}
          />
        )}
        {sourceId && source === "hire" && (
          <Row
            icon="paper-plane"
            title={t("bookings.detail.viewHireRequest")}
            onPress={() => navigate("HireRequest", { hireRequestId: sourceId })}
          />
        )}
        <Row
          icon="calendar"
          title={t("bookings.detail.viewCalendar")}
          onPress={() => navigate("Calendar", { date: event.date })}
        />
      </RowGroup>
    </Section>
  );
}
