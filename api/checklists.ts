import type { UseQueryResult } from "@tanstack/react-query";

import { api, apiClient } from "@/api/client";
import { queryClient } from "@/api/queryClient";
import type { Schemas } from "@/api/types";
import { writeThenPull } from "@/api/writeThenPull";

export type ChecklistTemplate = Schemas["ChecklistTemplate"];

export function createChecklist(body: Schemas["NewChecklist"]): Promise<void> {
  return writeThenPull(apiClient.POST("/checklists", { body }));
}

export function updateChecklist(id: string, body: Schemas["ChecklistChanges"]): Promise<void> {
  return writeThenPull(apiClient.PUT("/checklists/{id}", { params: { path: { id } }, body }));
}

export function deleteChecklist(id: string): Promise<void> {
  return writeThenPull(apiClient.DELETE("/checklists/{id}", { params: { path: { id } } }));
}

export function reorderChecklist(id: string, itemIds: string[]): Promise<void> {
  return writeThenPull(
    apiClient.PUT("/checklists/{id}/order", { params: { path: { id } }, body: { itemIds } }),
  );
}

export function saveChecklistItem(
  id: string,
  itemId: string,
  body: Schemas["ChecklistItemInput"],
): Promise<void> {
  return writeThenPull(
    apiClient.PUT("/checklists/{id}/items/{itemId}", { params: { path: { id, itemId } }, body }),
  );
}

export function deleteChecklistItem(id: string, itemId: string): Promise<void> {
  return writeThenPull(
    apiClient.DELETE("/checklists/{id}/items/{itemId}", { params: { path: { id, itemId } } }),
  );
}

/** The user's own templates, then the built-in ones, whose `id` is null. */
export function useChecklistTemplates(): UseQueryResult<ChecklistTemplate[], unknown> {
  return api.useQuery("get", "/checklist-templates");
}

export async function saveChecklistTemplate(checklistId: string): Promise<void> {
  await apiClient.POST("/checklist-templates", { body: { checklistId } });
  await refreshTemplates();
}

export async function deleteChecklistTemplate(id: string): Promise<void> {
  await apiClient.DELETE("/checklist-templates/{id}", { params: { path: { id } } });
  await refreshTemplates();
}

function refreshTemplates(): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: api.queryOptions("get", "/checklist-templates").queryKey,
  });
}
