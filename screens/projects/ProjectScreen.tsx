import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FilterChips } from "@/components/ChipRow";
import { Body } from "@/components/layout/Body";
import { Screen } from "@/components/layout/Screen";
import { CrewTab } from "@/components/projects/CrewTab";
import { DeliverablesTab } from "@/components/projects/DeliverablesTab";
import { EventsTab } from "@/components/projects/EventsTab";
import { MoneyTab } from "@/components/projects/MoneyTab";
import { ShareCallSheetFooter } from "@/components/projects/ShareCallSheetFooter";
import { ShotsTab } from "@/components/projects/ShotsTab";
import { useProjectMenu } from "@/components/projects/useProjectMenu";
import { ProjectQuotations } from "@/components/quotations/ProjectQuotations";
import { NotificationPrompt } from "@/components/reminders/NotificationPrompt";
import { QueryView } from "@/components/states/QueryView";
import { SummaryCard } from "@/components/SummaryCard";
import { useNow } from "@/hooks/useNow";
import type { ProjectTab } from "@/navigation/routes/projects";
import type { ScreenProps } from "@/navigation/types";
import { useCacheQuery } from "@/sync/hooks";
import { readProjectDetails } from "@/sync/projectQueries";
import { syncNow } from "@/sync/session";
import { formatMoney } from "@/utils/money";
import {
  computeProgress,
  computeProjectMoney,
  countProgress,
  hasEnded,
  type ProjectDetails,
} from "@/utils/projects";

const TABS: ProjectTab[] = ["events", "crew", "shots", "deliverables", "money", "quotations"];

export default function ProjectScreen({ route, navigation }: ScreenProps<"Project">): ReactElement {
  const { t } = useTranslation();
  const { projectId, tab = "events" } = route.params;
  const now = useNow();
  const openMenu = useProjectMenu();
  const query = useCacheQuery({
    key: ["projectDetails", projectId],
    tables: ["project", "client", "ledgerEntry", "checklist", "checklistItem", "callSheet", "deliverable"],
    read: (connection) => readProjectDetails(connection, projectId),
  });
  const project = query.data?.project;
  const upcomingEvents = project?.events.filter((event) => !hasEnded(event, now)) ?? [];

  return (
    <Screen
      title={t("projects.project")}
      action={
        project && { icon: "ellipsis-horizontal", label: t("common.more"), onPress: () => openMenu(project) }
      }
    >
      <QueryView query={query}>
        {(details) => (
          <Body onRefresh={syncNow}>
            <ProjectSummaryCard details={details} now={now} />
            <FilterChips
              options={TABS.map((value) => ({ value, label: t(`projects.tabs.${value}`) }))}
              value={tab}
              onChange={(value) => navigation.setParams({ tab: value })}
            />
            {tab === "events" && <EventsTab project={details.project} now={now} />}
            {tab === "events" && upcomingEvents.length > 0 && <NotificationPrompt isFirstRequestOnly />}
            {tab === "crew" && <CrewTab project={details.project} now={now} />}
            {tab === "shots" && <ShotsTab details={details} />}
            {tab === "deliverables" && <DeliverablesTab details={details} />}
            {tab === "money" && <MoneyTab details={details} />}
            {tab === "quotations" && (
              <ProjectQuotations projectId={projectId} clientId={details.project.clientId} />
            )}
          </Body>
        )}
      </QueryView>
      {(tab === "events" || tab === "crew") && upcomingEvents.length > 0 && (
        <ShareCallSheetFooter events={upcomingEvents} />
      )}
    </Screen>
  );
}

function ProjectSummaryCard({ details, now }: { details: ProjectDetails; now: number }): ReactElement {
  const { t } = useTranslation();
  const { project, client } = details;
  const percent = computeProgress(project.events, countProgress(details), now);
  const { charged, pending } = computeProjectMoney(details);
  const balance =
    pending > 0
      ? t("projects.money.amountPending", { amount: formatMoney(pending, project.currency) })
      : t("projects.money.paid");
  return (
    <SummaryCard
      status={t(`projects.statuses.${project.status}`)}
      title={project.title}
      progress={percent / 100}
      footer={[t("projects.progress", { percent }), charged > 0 ? balance : (client?.name ?? "")]}
    />
  );
}
