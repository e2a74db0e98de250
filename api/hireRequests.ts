import {
  type InfiniteData,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { api, apiClient, pagingOptions, readData } from "@/api/client";
import type { Page, Schemas } from "@/api/types";

export type HireRequest = Schemas["HireRequest"];
export type HireDirection = "sent" | "received";

export function useHireRequests(
  direction: HireDirection,
): UseInfiniteQueryResult<InfiniteData<Page<HireRequest>>, unknown> {
  return api.useInfiniteQuery("get", "/hire-requests", { params: { query: { direction } } }, pagingOptions);
}

export function useHireRequest(id: string): UseQueryResult<HireRequest, unknown> {
  return api.useQuery("get", "/hire-requests/{id}", { params: { path: { id } } });
}

export function useUnansweredHireRequestCount(): number {
  return api.useQuery("get", "/hire-requests/unanswered-count").data?.count ?? 0;
}

export function useSendHireRequest(): UseMutationResult<HireRequest, Error, Schemas["HireRequestInput"]> {
  return useMutation({
    mutationFn: (body: Schemas["HireRequestInput"]) => readData(apiClient.POST("/hire-requests", { body })),
  });
}

/** The mutation's argument is `saveAnyway`. */
export function useAcceptHireRequest(id: string): UseMutationResult<unknown, Error, boolean> {
  return useMutation({
    mutationFn: (saveAnyway: boolean) =>
      apiClient.POST("/hire-requests/{id}/accept", { params: { path: { id } }, body: { saveAnyway } }),
  });
}

export function useCloseHireRequest(id: string): UseMutationResult<unknown, Error, "decline" | "cancel"> {
  return useMutation({
    mutationFn: (action: "decline" | "cancel") =>
      apiClient.POST(`/hire-requests/{id}/${action}`, { params: { path: { id } } }),
  });
}
