import type { Schemas } from "@/api/types";
import type { CrewRole } from "@/constants/crewRoles";
import type { ChecklistSummary } from "@/utils/checklists";
import type { IsoDate } from "@/utils/dates";
import type { Deliverable } from "@/utils/deliverables";
import { type Client, compareText, computeTotals, type LedgerEntry } from "@/utils/ledger";

export type Project = Schemas["ProjectRecord"];
export type ProjectEvent = Schemas["ProjectEvent"];
export type ProjectStatus = Schemas["ProjectStatus"];

export const projectStatuses = ["planning", "shooting", "editing", "delivered", "closed"] as const;

interface ProgressCounts {
  itemCount: number;
  doneCount: number;
  deliverableCount: number;
  handedOverCount: number;
}

export interface ProjectSummary extends Project, ProgressCounts {
  clientName: string | null;
}

export interface ProjectDetails {
  project: Project;
  client: Client | null;
  /** All of the client's entries, in this project or not. */
  clientEntries: LedgerEntry[];
  checklists: ChecklistSummary[];
  deliverables: Deliverable[];
}

export interface ProjectMoney {
  charged: number;
  received: number;
  pending: number;
  crewCost: number;
  margin: number;
}

export function hasEnded(event: ProjectEvent, now: number): boolean {
  return Date.parse(event.endsAt) <= now;
}

/** From 0 to 100: the mean of the shares of ended events, ticks and handovers. An empty kind is omitted. */
export function computeProgress(
  events: readonly ProjectEvent[],
  counts: ProgressCounts,
  now: number,
): number {
  const shares = [
    events.filter((event) => hasEnded(event, now)).length / events.length,
    counts.doneCount / counts.itemCount,
    counts.handedOverCount / counts.deliverableCount,
  ].filter(Number.isFinite);
  return shares.length === 0 ? 0 : Math.floor((100 * sum(shares)) / shares.length);
}

export function countProgress({ checklists, deliverables }: ProjectDetails): ProgressCounts {
  return {
    itemCount: sum(checklists.map((checklist) => checklist.itemCount)),
    doneCount: sum(checklists.map((checklist) => checklist.doneCount)),
    deliverableCount: deliverables.length,
    handedOverCount: deliverables.filter(({ status }) => status === "handed_over").length,
  };
}

/** The needed roles that no crew member fills, one entry per person. */
export function listUnfilledRoles({
  neededRoles,
  crew,
}: Pick<ProjectEvent, "neededRoles" | "crew">): CrewRole[] {
  const unfilledRoles = [...neededRoles];
  for (const { role } of crew) {
    const index = unfilledRoles.findIndex((neededRole) => neededRole === role);
    if (index >= 0) unfilledRoles.splice(index, 1);
  }
  return unfilledRoles;
}

/** Amounts in the project's currency. Other currencies are left out, never converted. */
export function computeProjectMoney({
  project,
  clientEntries,
}: Pick<ProjectDetails, "project" | "clientEntries">): ProjectMoney {
  const { currency } = project;
  const entries = clientEntries.filter((entry) => entry.currency === currency);
  const [clientTotals] = computeTotals(entries, currency);
  const [projectTotals] = computeTotals(
    entries.filter((entry) => entry.projectId === project.id),
    currency,
  );
  const { charged = 0, received = 0, balance = 0 } = projectTotals ?? {};

  // A payment that was entered in the Khata without a project still lowers what is pending.
  const pending = Math.max(0, Math.min(balance, clientTotals?.balance ?? 0));
  const crew = project.events.flatMap((event) => event.crew);
  const crewCost = sum(crew.map((member) => (member.currency === currency ? (member.fee ?? 0) : 0)));
  return {
    charged,
    received: Math.max(received, charged - pending),
    pending,
    crewCost,
    margin: charged - crewCost,
  };
}

/** Returns the date of the first event from `today` on, or else that of the last event. */
export function getLeadingDate({ events }: Project, today: IsoDate): IsoDate | null {
  return (events.find(({ event }) => event.date >= today) ?? events.at(-1))?.event.date ?? null;
}

/** Upcoming and undated items come first, soonest first. Past ones follow, latest first. */
export function compareByUpcomingDate(first: IsoDate | null, second: IsoDate | null, today: IsoDate): number {
  const [firstDate, secondDate] = [first ?? today, second ?? today];
  const isEitherPast = firstDate < today || secondDate < today;
  return isEitherPast ? compareText(secondDate, firstDate) : compareText(firstDate, secondDate);
}

export function sortProjects<Item extends Project>(projects: readonly Item[], today: IsoDate): Item[] {
  return [...projects].sort((first, second) =>
    compareByUpcomingDate(getLeadingDate(first, today), getLeadingDate(second, today), today),
  );
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
