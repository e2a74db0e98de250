import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { FilterChips } from "@/components/ChipRow";
import { FloatingButton } from "@/components/FloatingButton";
import { List } from "@/components/layout/List";
import { Screen } from "@/components/layout/Screen";
import { Toolbar } from "@/components/layout/Toolbar";
import { ProjectCard } from "@/components/projects/ProjectCard";
import { SearchField } from "@/components/SearchField";
import { EmptyState, NoMatchesState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import { ListSkeleton } from "@/components/states/Skeleton";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { useToday } from "@/hooks/useAccount";
import { useNow } from "@/hooks/useNow";
import type { ScreenProps } from "@/navigation/types";
import { useCacheQuery } from "@/sync/hooks";
import { listProjectSummaries } from "@/sync/projectQueries";
import { syncNow } from "@/sync/session";
import { type ProjectStatus, projectStatuses, type ProjectSummary, sortProjects } from "@/utils/projects";
import { normalizeSearchText } from "@/utils/searchText";

function matchesSearch({ title, clientName }: ProjectSummary, search: string): boolean {
  return search === "" || normalizeSearchText(`${title} ${clientName ?? ""}`).includes(search);
}

export default function ProjectsScreen({ navigation }: ScreenProps<"Projects">): ReactElement {
  const { t } = useTranslation();
  const [today, now] = [useToday(), useNow()];
  const [status, setStatus] = useState<ProjectStatus | null>(null);
  const [searchText, setSearchText] = useState("");
  const query = useCacheQuery({
    key: ["projectSummaries"],
    tables: ["project", "client", "checklist", "checklistItem", "deliverable"],
    read: listProjectSummaries,
  });
  const projects = useMemo(() => sortProjects(query.data ?? [], today), [query.data, today]);
  const search = normalizeSearchText(searchText);
  const matches = projects.filter(
    (project) => (status === null || project.status === status) && matchesSearch(project, search),
  );
  const create = { label: t("projects.create"), onPress: () => navigation.navigate("ProjectForm") };
  const hasProjects = projects.length > 0;

  function clearFilters(): void {
    setStatus(null);
    setSearchText("");
  }

  return (
    <Screen title={t("projects.title")}>
      {hasProjects && (
        <Toolbar>
          <SearchField value={searchText} onChange={setSearchText} placeholder={t("projects.search")} />
          <FilterChips<ProjectStatus | null>
            options={[
              { value: null, label: t("common.all") },
              ...projectStatuses.map((value) => ({ value, label: t(`projects.statuses.${value}`) })),
            ]}
            value={status}
            onChange={setStatus}
          />
        </Toolbar>
      )}
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {() => (
          <List
            items={matches}
            getKey={(project) => project.id}
            renderItem={(project) => <ProjectCard project={project} now={now} />}
            header={<SyncNotice />}
            onRefresh={syncNow}
            empty={
              hasProjects ? (
                <NoMatchesState onClear={clearFilters} />
              ) : (
                <EmptyState
                  icon="albums"
                  title={t("projects.emptyTitle")}
                  message={t("projects.emptyMessage")}
                  action={create}
                />
              )
            }
          />
        )}
      </QueryView>
      {hasProjects && <FloatingButton {...create} />}
    </Screen>
  );
}
