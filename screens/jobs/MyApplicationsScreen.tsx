import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMyApplications } from "@/api/jobs";
import type { Schemas } from "@/api/types";
import { JobCard } from "@/components/jobs/JobCard";
import { ApplicationStatusPill, JobStatusPill } from "@/components/jobs/JobPills";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import type { ScreenProps } from "@/navigation/types";

function renderStatus({ job, application }: Schemas["SentApplication"]): ReactElement {
  const showsJobStatus =
    job.status === "cancelled" || (application.status === "pending" && job.status !== "open");
  return showsJobStatus ? (
    <JobStatusPill status={job.status} />
  ) : (
    <ApplicationStatusPill status={application.status} />
  );
}

export default function MyApplicationsScreen({ navigation }: ScreenProps<"MyApplications">): ReactElement {
  const { t } = useTranslation();
  const applications = useMyApplications();
  const browseJobs = (): void => navigation.popTo("Tabs", { screen: "Home", params: { segment: "jobs" } });

  return (
    <Screen title={t("jobs.myApplications")}>
      <PagedList
        query={applications}
        getKey={({ application }) => application.id}
        renderItem={(item) => <JobCard job={item.job} status={renderStatus(item)} />}
        empty={
          <EmptyState
            icon="paper-plane"
            title={t("jobs.noApplications.title")}
            message={t("jobs.noApplications.message")}
            action={{ label: t("jobs.noApplications.browse"), onPress: browseJobs }}
          />
        }
      />
    </Screen>
  );
}
