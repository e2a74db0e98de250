import type { Schemas } from "@/api/types";
import type { IsoDate } from "@/utils/dates";
import { compareByUpcomingDate } from "@/utils/projects";

export type Checklist = Schemas["ChecklistRecord"];
export type ChecklistItem = Schemas["ChecklistItemRecord"];
export type ChecklistKind = Schemas["ChecklistKind"];
export type ItemFilter = "all" | "toDo" | "mustHave";

export interface ChecklistSummary extends Checklist {
  itemCount: number;
  doneCount: number;
  eventDate: IsoDate | null;
}

type SectionedItem = Pick<ChecklistItem, "id" | "section">;

function groupBy<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return [...groups.values()];
}

/** Brings each section's items together. Sections keep the order of their first items. */
export function groupBySection<Item extends SectionedItem>(items: readonly Item[]): Item[][] {
  return groupBy(items, (item) => item.section);
}

export function matchesFilter(item: ChecklistItem, filter: ItemFilter): boolean {
  if (filter === "toDo") return !item.isDone;
  return filter === "all" || item.isMustHave;
}

/** Moves an item one step within its section. At the section's edge, the whole section moves instead. */
export function moveItem<Item extends SectionedItem>(
  items: readonly Item[],
  id: string,
  step: 1 | -1,
): Item[] {
  const sections = groupBySection(items);
  const sectionIndex = sections.findIndex((section) => section.some((item) => item.id === id));
  const section = sections[sectionIndex] ?? [];
  const itemIndex = section.findIndex((item) => item.id === id);
  if (!swapWithNeighbour(section, itemIndex, step)) swapWithNeighbour(sections, sectionIndex, step);
  return sections.flat();
}

/** Returns false if there is no element at `index + step`. */
function swapWithNeighbour<Element>(elements: Element[], index: number, step: 1 | -1): boolean {
  const [element, neighbour] = [elements[index], elements[index + step]];
  if (element === undefined || neighbour === undefined) return false;
  [elements[index], elements[index + step]] = [neighbour, element];
  return true;
}

/** Brings each project's checklists together, with the project of the next event first. */
export function sortByProject(checklists: readonly ChecklistSummary[], today: IsoDate): ChecklistSummary[] {
  const projects = groupBy(checklists, (checklist) => checklist.projectId).map((lists) => {
    const dates = lists.flatMap((list) => list.eventDate ?? []);
    return { lists, date: dates.find((date) => date >= today) ?? dates.at(-1) ?? null };
  });
  return projects
    .sort((first, second) => compareByUpcomingDate(first.date, second.date, today))
    .flatMap((project) => project.lists);
}
