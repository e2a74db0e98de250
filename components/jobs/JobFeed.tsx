import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { type FeedJob, useJobFeed } from "@/api/jobs";
import { FilterChips } from "@/components/ChipRow";
import { FloatingButton } from "@/components/FloatingButton";
import { AvailabilityPrompt } from "@/components/hire/AvailabilityPrompt";
import { JobCard } from "@/components/jobs/JobCard";
import { ApplicationStatusPill, AvailabilityPill } from "@/components/jobs/JobPills";
import { PagedList } from "@/components/layout/PagedList";
import { Stack } from "@/components/layout/Stack";
import { SectionHeader } from "@/components/Section";
import { EmptyState, NoMatchesState } from "@/components/states/EmptyState";
import { StatusPill } from "@/components/StatusPill";
import type { CrewRole } from "@/constants/crewRoles";
import { useAccount } from "@/hooks/useAccount";
import { useLanguage } from "@/hooks/useLanguage";
import { useRoleOptions } from "@/hooks/useRoleOptions";
import { getCityName } from "@/utils/cities";

interface JobFeedProps {
  cityId: string;
  onChangeCity: () => void;
}

export function JobFeed({ cityId, onChangeCity }: JobFeedProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const account = useAccount();
  const roleOptions = useRoleOptions();
  const cityName = getCityName(cityId, useLanguage());
  const [role, setRole] = useState<CrewRole>();
  const feed = useJobFeed(cityId, role);

  const isStudio = account.role === "studio";
  const isCityEmpty = role === undefined && feed.data?.pages[0]?.items.length === 0;
  const postJob = { label: t("jobs.post"), onPress: () => navigate("JobForm") };
  const markDates = { label: t("jobs.feed.markDates"), onPress: () => navigate("Availability") };
  const openOwnList = isStudio
    ? { label: t("jobs.myJobs"), onPress: () => navigate("MyJobs") }
    : { label: t("jobs.myApplications"), onPress: () => navigate("MyApplications") };

  function renderStatus({ job, applicationStatus, availability }: FeedJob): ReactNode {
    if (job.studio.id === account.id) return <StatusPill label={t("jobs.feed.ownJob")} />;
    if (applicationStatus) return <ApplicationStatusPill status={applicationStatus} />;
    return availability && !isStudio ? (
      <AvailabilityPill availability={availability} subject="viewer" />
    ) : null;
  }

  const header = (
    <Stack gap="xs">
      <FilterChips
        options={[{ value: undefined, label: t("common.allRoles") }, ...roleOptions]}
        value={role}
        onChange={setRole}
      />
      <AvailabilityPrompt />
      <SectionHeader title={t("jobs.feed.newestFirst")} action={openOwnList} />
    </Stack>
  );
  const cityEmptyState = (
    <EmptyState
      icon="camera"
      title={t("jobs.feed.emptyTitle", { city: cityName })}
      message={t(isStudio ? "jobs.feed.emptyForStudio" : "jobs.feed.emptyForFreelancer")}
      action={isStudio ? postJob : markDates}
      secondaryAction={isStudio ? openOwnList : { label: t("jobs.feed.otherCity"), onPress: onChangeCity }}
    />
  );
  return (
    <>
      <PagedList
        query={feed}
        getKey={({ job }) => job.id}
        renderItem={(item) => <JobCard job={item.job} status={renderStatus(item)} />}
        header={!isCityEmpty && header}
        empty={role ? <NoMatchesState onClear={() => setRole(undefined)} /> : cityEmptyState}
      />
      {isStudio && !isCityEmpty && <FloatingButton {...postJob} />}
    </>
  );
}
