import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type JobDetail, useApplicants, useJob } from "@/api/jobs";
import { ApplicantCard } from "@/components/jobs/ApplicantCard";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import { ListSkeleton } from "@/components/states/Skeleton";
import { SummaryCard } from "@/components/SummaryCard";
import type { ScreenProps } from "@/navigation/types";
import { listOpenRoles } from "@/utils/jobs";
import { formatMoney } from "@/utils/money";

export default function ApplicantsScreen({ route, navigation }: ScreenProps<"Applicants">): ReactElement {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const job = useJob(jobId);
  const applicants = useApplicants(jobId);

  function renderList({
    job: { title, roles, firstEvent, pay, currency },
    events,
    hasFutureEvent,
  }: JobDetail): ReactElement {
    const openRoles = hasFutureEvent ? listOpenRoles(roles).map(({ role }) => role) : [];
    const headcount = roles.reduce((sum, role) => sum + role.headcount, 0);
    const filled = roles.reduce((sum, role) => sum + role.filledCount, 0);
    const event = { ...firstEvent, projectEventId: events[0]?.isProjectEvent ? events[0].id : undefined };
    const findCrew = {
      label: t("calendar.findFreeCrew"),
      onPress: () => navigation.navigate("FreeCrew", { role: openRoles[0], event }),
    };
    return (
      <PagedList
        query={applicants}
        getKey={({ application }) => application.id}
        getSectionTitle={({ application }) =>
          t(application.status === "pending" ? "jobs.applicants.waiting" : "jobs.applicants.decided")
        }
        renderItem={(applicant) => (
          <ApplicantCard
            applicant={applicant}
            jobId={jobId}
            canAccept={openRoles.includes(applicant.application.role)}
          />
        )}
        header={
          <SummaryCard
            status={t("jobs.filledCount", { filled, headcount })}
            title={title}
            detail={t("jobs.payPerEvent", { pay: formatMoney(pay, currency) })}
            progress={filled / headcount}
            onPress={() => navigation.navigate("Job", { jobId }, { pop: true })}
          />
        }
        empty={
          <EmptyState
            icon="people"
            title={t("jobs.applicants.emptyTitle")}
            message={t("jobs.applicants.emptyMessage")}
            action={openRoles.length > 0 ? findCrew : undefined}
          />
        }
      />
    );
  }

  return (
    <Screen title={t("jobs.applicants.title")}>
      <QueryView query={job} skeleton={<ListSkeleton />}>
        {renderList}
      </QueryView>
    </Screen>
  );
}
