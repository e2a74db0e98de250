import { apiClient } from "@/api/client";
import type { Schemas } from "@/api/types";
import { writeThenPull } from "@/api/writeThenPull";

export function saveDeliverable(id: string, body: Schemas["DeliverableInput"]): Promise<void> {
  return writeThenPull(apiClient.PUT("/deliverables/{id}", { params: { path: { id } }, body }));
}

export function deleteDeliverable(id: string): Promise<void> {
  return writeThenPull(apiClient.DELETE("/deliverables/{id}", { params: { path: { id } } }));
}
