import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMyJobs } from "@/api/jobs";
import type { Schemas } from "@/api/types";
import { JobCard } from "@/components/jobs/JobCard";
import { JobStatusPill } from "@/components/jobs/JobPills";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { StatusPill } from "@/components/StatusPill";
import type { ScreenProps } from "@/navigation/types";

export default function MyJobsScreen({ navigation }: ScreenProps<"MyJobs">): ReactElement {
  const { t } = useTranslation();
  const jobs = useMyJobs();
  const postJob = { label: t("jobs.post"), onPress: () => navigation.navigate("JobForm") };

  function renderStatus({ job, pendingCount }: Schemas["PostedJob"]): ReactElement {
    if (job.status !== "open" || pendingCount === 0) return <JobStatusPill status={job.status} />;
    return <StatusPill tone="warning" label={t("jobs.applicants.waitingCount", { number: pendingCount })} />;
  }

  return (
    <Screen title={t("jobs.myJobs")} action={{ icon: "add", ...postJob }}>
      <PagedList
        query={jobs}
        getKey={({ job }) => job.id}
        renderItem={(item) => <JobCard job={item.job} status={renderStatus(item)} />}
        empty={
          <EmptyState
            icon="briefcase"
            title={t("jobs.noJobs.title")}
            message={t("jobs.feed.emptyForStudio")}
            action={postJob}
          />
        }
      />
    </Screen>
  );
}
