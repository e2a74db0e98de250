import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type JobDetail, useJob } from "@/api/jobs";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { JobSections } from "@/components/jobs/JobSections";
import { OwnApplication } from "@/components/jobs/OwnApplication";
import { useJobMenu } from "@/components/jobs/useJobMenu";
import { Body } from "@/components/layout/Body";
import { Columns } from "@/components/layout/Columns";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { QueryView } from "@/components/states/QueryView";
import { SummaryCard } from "@/components/SummaryCard";
import { useAccount } from "@/hooks/useAccount";
import type { ScreenProps } from "@/navigation/types";
import { formatTimeAgo } from "@/utils/dateFormat";
import { formatMoney } from "@/utils/money";
import { joinParts } from "@/utils/text";

export default function JobScreen({ route }: ScreenProps<"Job">): ReactElement {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const query = useJob(jobId);
  return (
    <Screen title={t("jobs.job")} action={useJobMenu(jobId, query.data)}>
      <QueryView query={query}>
        {(detail) => (
          <>
            <Body onRefresh={query.refetch}>
              <JobSummary detail={detail} />
              {detail.application && <OwnApplication application={detail.application} job={detail.job} />}
              <JobSections detail={detail} />
            </Body>
            <JobFooter detail={detail} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function JobSummary({ detail: { job, hasFutureEvent } }: { detail: JobDetail }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const status = job.status === "open" && !hasFutureEvent ? "closed" : job.status;
  return (
    <SummaryCard
      status={joinParts(t(`jobs.status.${status}`), formatTimeAgo(job.createdAt, timeZone))}
      title={job.title}
      amount={formatMoney(job.pay, job.currency)}
    >
      <AppText color="cream">{t("jobs.payUnit")}</AppText>
      {job.eventCount > 1 && (
        <AppText color="cream">
          {t("jobs.payTotal", {
            total: formatMoney(job.pay * job.eventCount, job.currency),
            number: job.eventCount,
          })}
        </AppText>
      )}
    </SummaryCard>
  );
}

function JobFooter({ detail }: { detail: JobDetail }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const account = useAccount();
  const { job, application, pendingCount } = detail;
  const jobId = job.id;

  if (job.studio.id === account.id) {
    const label = pendingCount
      ? t("jobs.applicants.review", { number: pendingCount })
      : t("jobs.applicants.title");
    return (
      <Footer>
        <Button label={label} onPress={() => navigate("Applicants", { jobId })} />
      </Footer>
    );
  }
  const canApply =
    account.role === "freelancer" && job.status === "open" && detail.hasFutureEvent && !application;
  return (
    <Footer>
      <Columns>
        <Button
          variant="secondary"
          label={t("common.message")}
          onPress={() => navigate("Thread", { userId: job.studio.id, jobId })}
        />
        {canApply && <Button label={t("jobs.apply.title")} onPress={() => navigate("Apply", { jobId })} />}
        {application?.status === "accepted" && (
          <Button label={t("jobs.viewBookings")} onPress={() => navigate("Bookings")} />
        )}
      </Columns>
    </Footer>
  );
}
