import type { Schemas } from "@/api/types";
import type { IsoDate } from "@/utils/dates";
import { compareText } from "@/utils/ledger";

export type Deliverable = Schemas["DeliverableRecord"];
export type DeliverableStatus = Schemas["DeliverableStatus"];
export type DeliverableType = Schemas["DeliverableType"];

export interface DeliverableSummary extends Deliverable {
  projectTitle: string;
}

export const deliverableStatuses = ["pending", "in_progress", "review", "handed_over"] as const;
export const deliverableTypes = ["album", "film", "edit", "other"] as const;

const GROUPS = ["overdue", "upcoming", "handedOver"] as const;

export function getDeliverableGroup(deliverable: Deliverable, today: IsoDate): (typeof GROUPS)[number] {
  if (deliverable.status === "handed_over") return "handedOver";
  return deliverable.dueDate < today ? "overdue" : "upcoming";
}

/** Overdue, then upcoming, each by due date. Handed-over ones follow, latest first. */
export function sortDeliverables<Item extends Deliverable>(
  deliverables: readonly Item[],
  today: IsoDate,
): Item[] {
  const getRank = (deliverable: Item): number => GROUPS.indexOf(getDeliverableGroup(deliverable, today));
  return [...deliverables].sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      compareText(second.handedOverAt ?? "", first.handedOverAt ?? "") ||
      compareText(first.dueDate, second.dueDate),
  );
}
