import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { DateTile } from "@/components/DateTile";
import { Inline, Stack } from "@/components/layout/Stack";
import { ProgressBar } from "@/components/ProgressBar";
import { StatusPill, type Tone } from "@/components/StatusPill";
import { useToday } from "@/hooks/useAccount";
import {
  computeProgress,
  getLeadingDate,
  hasEnded,
  listUnfilledRoles,
  type ProjectStatus,
  type ProjectSummary,
} from "@/utils/projects";
import { joinParts } from "@/utils/text";

const STATUS_TONES: Record<ProjectStatus, Tone> = {
  planning: "info",
  shooting: "warning",
  editing: "info",
  delivered: "success",
  closed: "neutral",
};

export function ProjectCard({ project, now }: { project: ProjectSummary; now: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = getLeadingDate(project, useToday());
  const progress = computeProgress(project.events, project, now);
  const progressLabel = t("projects.progress", { percent: progress });
  const unfilledCount = project.events
    .filter((event) => !hasEnded(event, now))
    .flatMap(listUnfilledRoles).length;

  return (
    <Card onPress={() => navigation.navigate("Project", { projectId: project.id })}>
      <Stack>
        <Inline gap="md">
          {date && <DateTile date={date} />}
          <Stack gap="xs" isFlexible>
            <Inline isSpread isWrapping>
              <AppText variant="heading" numberOfLines={2}>
                {project.title}
              </AppText>
              <StatusPill
                label={t(`projects.statuses.${project.status}`)}
                tone={STATUS_TONES[project.status]}
              />
            </Inline>
            <AppText variant="secondary" color="secondary" numberOfLines={2}>
              {joinParts(...project.events.map(({ event }) => event.name)) || project.clientName}
            </AppText>
          </Stack>
        </Inline>
        <ProgressBar fraction={progress / 100} label={progressLabel} />
        <Inline isSpread isWrapping>
          <AppText variant="secondary" color="secondary">
            {progressLabel}
          </AppText>
          {unfilledCount > 0 && (
            <AppText variant="caption" color="warning">
              {t("projects.crew.neededCount", { count: unfilledCount })}
            </AppText>
          )}
        </Inline>
      </Stack>
    </Card>
  );
}
