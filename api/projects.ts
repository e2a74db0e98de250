import type { UseQueryResult } from "@tanstack/react-query";

import { api, apiClient } from "@/api/client";
import type { Schemas } from "@/api/types";
import { writeThenPull } from "@/api/writeThenPull";
import { syncNow } from "@/sync/session";

export type WeddingTemplate = Schemas["WeddingTemplate"];

export function useWeddingTemplates(): UseQueryResult<WeddingTemplate[], unknown> {
  return api.useQuery("get", "/wedding-templates");
}

export async function createProject(body: Schemas["NewProject"]): Promise<void> {
  // The client may still be in the outbox.
  await syncNow();
  await writeThenPull(apiClient.POST("/projects", { body }));
}

export async function updateProject(id: string, body: Schemas["ProjectChanges"]): Promise<void> {
  await syncNow();
  await writeThenPull(apiClient.PUT("/projects/{id}", { params: { path: { id } }, body }));
}

export function deleteProject(id: string): Promise<void> {
  return writeThenPull(apiClient.DELETE("/projects/{id}", { params: { path: { id } } }));
}

export function saveProjectEvent(
  id: string,
  eventId: string,
  body: Schemas["ProjectEventInput"],
): Promise<void> {
  return writeThenPull(
    apiClient.PUT("/projects/{id}/events/{eventId}", { params: { path: { id, eventId } }, body }),
  );
}

export function deleteProjectEvent(id: string, eventId: string): Promise<void> {
  return writeThenPull(
    apiClient.DELETE("/projects/{id}/events/{eventId}", { params: { path: { id, eventId } } }),
  );
}

export function updateCallSheet(eventId: string, body: Schemas["CallSheetInput"]): Promise<void> {
  return writeThenPull(apiClient.PUT("/call-sheets/{eventId}", { params: { path: { eventId } }, body }));
}

export function saveNamedCrew(eventId: string, id: string, body: Schemas["NamedCrewInput"]): Promise<void> {
  return writeThenPull(
    apiClient.PUT("/call-sheets/{eventId}/crew/{id}", { params: { path: { eventId, id } }, body }),
  );
}

export function deleteNamedCrew(eventId: string, id: string): Promise<void> {
  return writeThenPull(
    apiClient.DELETE("/call-sheets/{eventId}/crew/{id}", { params: { path: { eventId, id } } }),
  );
}
