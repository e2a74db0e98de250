import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { JobDetail } from "@/api/jobs";
import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { EventRow } from "@/components/bookings/EventRow";
import { Card } from "@/components/Card";
import { JobStatusPill } from "@/components/jobs/JobPills";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { UserName } from "@/components/UserName";
import { useAccount } from "@/hooks/useAccount";
import { useLanguage } from "@/hooks/useLanguage";
import { getCity, getCityName } from "@/utils/cities";
import { computeDistanceKm } from "@/utils/distance";

/** A job's studio, events, roles and description. */
export function JobSections({ detail }: { detail: JobDetail }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const account = useAccount();
  const { job, events, description, application, availability } = detail;
  const cityName = getCityName(job.cityId, useLanguage());
  const city = getCity(job.cityId);
  const baseLocation = account.location ?? getCity(account.cityId);
  const distanceKm = city && baseLocation ? Math.round(computeDistanceKm(baseLocation, city)) : 0;

  return (
    <>
      <RowGroup>
        <Row
          leading={<Avatar name={job.studio.name} logoId={job.studio.logoId} />}
          title={<UserName user={job.studio} />}
          onPress={() => navigate("PublicProfile", { userId: job.studio.id })}
        />
        <Row
          icon="location"
          title={cityName}
          subtitle={distanceKm > 0 && t("jobs.distance", { number: distanceKm })}
        />
      </RowGroup>
      {availability && account.role === "freelancer" && !application && (
        <Notice
          tone={availability === "free" ? "success" : "warning"}
          message={t(`jobs.availability.notice.${availability}`)}
        />
      )}
      <Section title={t("jobs.form.events")}>
        <RowGroup>
          {events.map(({ id, event }) => (
            <EventRow key={id} event={event} />
          ))}
        </RowGroup>
      </Section>
      <Section title={t("jobs.form.roles")}>
        <RowGroup>
          {job.roles.map(({ role, headcount, filledCount }) => (
            <Row
              key={role}
              icon="person"
              title={t(`common.roles.${role}`)}
              subtitle={t("jobs.filledCount", { filled: filledCount, headcount })}
              trailing={filledCount >= headcount && <JobStatusPill status="filled" />}
            />
          ))}
        </RowGroup>
      </Section>
      {description !== "" && (
        <Section title={t("jobs.form.description")}>
          <Card>
            <AppText align="script">{description}</AppText>
          </Card>
        </Section>
      )}
    </>
  );
}
