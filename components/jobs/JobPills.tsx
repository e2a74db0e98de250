import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Application, JobCardData } from "@/api/jobs";
import type { Schemas } from "@/api/types";
import { StatusPill } from "@/components/StatusPill";

const APPLICATION_TONES = {
  pending: "info",
  accepted: "success",
  rejected: "neutral",
  withdrawn: "neutral",
} as const;
const JOB_TONES = { open: "info", filled: "success", closed: "neutral", cancelled: "error" } as const;

export function ApplicationStatusPill({ status }: { status: Application["status"] }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill tone={APPLICATION_TONES[status]} label={t(`jobs.applicationStatus.${status}`)} />;
}

export function JobStatusPill({ status }: { status: JobCardData["status"] }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill tone={JOB_TONES[status]} label={t(`jobs.status.${status}`)} />;
}

interface AvailabilityPillProps {
  availability: Schemas["JobAvailability"];
  subject: "viewer" | "applicant";
}

export function AvailabilityPill({ availability, subject }: AvailabilityPillProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPill
      tone={availability === "free" ? "success" : "warning"}
      label={t(`jobs.availability.${subject}.${availability}`)}
    />
  );
}
