import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { CrewRole } from "@/constants/crewRoles";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { chooseAction, type DialogAction } from "@/stores/dialog";
import { readCache } from "@/sync/session";
import type { Connection } from "@/sync/types";
import { hasEnded, type Project, type ProjectEvent } from "@/utils/projects";
import { joinParts } from "@/utils/text";

const MAX_PREVIOUS_CREW = 6;

type CrewSource = "freeCrew" | "previous" | "job" | "name";

/** Lists the people whom the user has booked most often, in `role` if it is given. */
function listPreviousCrew(connection: Connection, role?: CrewRole): Promise<{ id: string; name: string }[]> {
  return connection.getAllAsync(
    `SELECT data ->> '$.counterpart.id' AS id, data ->> '$.counterpart.name' AS name FROM booking
     WHERE data ->> 'isOwner' AND data ->> '$.counterpart.name' <> '' AND data ->> 'role' = coalesce(?, data ->> 'role')
     GROUP BY 1 ORDER BY count(*) DESC, name`,
    [role ?? null],
  );
}

/** Returns a function that asks how to fill a role at an event, and opens that screen. */
export function useAddCrew(project: Project): (projectEvent: ProjectEvent, role?: CrewRole) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStudio = useAccount().role === "studio";

  function listSources(hasPreviousCrew: boolean): DialogAction<CrewSource>[] {
    const sources = [
      { value: "freeCrew", icon: "search", isOffered: true },
      { value: "previous", icon: "people", isOffered: hasPreviousCrew },
      { value: "job", icon: "megaphone", isOffered: isStudio },
      { value: "name", icon: "create", isOffered: true },
    ] as const;
    return sources
      .filter((source) => source.isOffered)
      .map(({ value, icon }) => ({ value, icon, label: t(`projects.crew.sources.${value}`) }));
  }

  return useAction(async (projectEvent: ProjectEvent, role?: CrewRole) => {
    const event = { ...projectEvent.event, projectEventId: projectEvent.id };
    const title = joinParts(role && t(`common.roles.${role}`), event.name);
    const previousCrew = (await readCache((connection) => listPreviousCrew(connection, role)))
      .filter(({ id }) => !projectEvent.crew.some((member) => member.userId === id))
      .slice(0, MAX_PREVIOUS_CREW);

    const source = hasEnded(projectEvent, Date.now())
      ? "name"
      : await chooseAction({ title, actions: listSources(previousCrew.length > 0) });
    if (source === "freeCrew") navigation.navigate("FreeCrew", { role, event });
    if (source === "job")
      navigation.navigate("JobForm", {
        prefill: { title: project.title, role: role ?? "photographer", event },
      });
    if (source === "name")
      navigation.navigate("NamedCrewForm", { projectId: project.id, eventId: projectEvent.id, role });
    if (source === "previous") {
      const actions = previousCrew.map(({ id, name }) => ({
        value: id,
        label: name,
        icon: "person" as const,
      }));
      const userId = await chooseAction({ title, actions });
      if (userId) navigation.navigate("HireRequestForm", { userId, role, event });
    }
  }).run;
}
