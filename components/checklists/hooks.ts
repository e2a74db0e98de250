import type { UseQueryResult } from "@tanstack/react-query";

import { useCacheQuery } from "@/sync/hooks";
import { listChecklistSummaries } from "@/sync/projectQueries";
import { listRecords } from "@/sync/records";
import { type ChecklistItem, type ChecklistSummary, groupBySection } from "@/utils/checklists";

export function useChecklistSummaries(projectId?: string): UseQueryResult<ChecklistSummary[]> {
  return useCacheQuery({
    key: ["checklistSummaries", projectId],
    tables: ["checklist", "checklistItem", "callSheet"],
    read: (connection) => listChecklistSummaries(connection, projectId),
  });
}

/**
 * Selects from a checklist's items, which are in display order. All callers share one read, and each
 * renders again only when its own selection changes.
 */
export function useChecklistItems<Selection = ChecklistItem[]>(
  checklistId: string,
  select?: (items: ChecklistItem[]) => Selection,
): UseQueryResult<Selection> {
  return useCacheQuery({
    key: ["checklistItems", checklistId],
    tables: ["checklistItem"],
    read: async (connection) => {
      const items = await listRecords(connection, "checklistItem", {
        where: { checklistId },
        orderBy: "position",
      });
      return groupBySection(items).flat();
    },
    select,
  });
}
