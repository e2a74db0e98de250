import {
  type InfiniteData,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { api, apiClient, pagingOptions } from "@/api/client";
import type { Page, Schemas } from "@/api/types";

export type BookingRequest = Schemas["BookingRequest"];
export type BookingRequestStatus = Schemas["BookingRequestStatus"];

export function useBookingRequests(
  status: BookingRequestStatus | null,
): UseInfiniteQueryResult<InfiniteData<Page<BookingRequest>>, unknown> {
  const query = { status: status ?? undefined };
  return api.useInfiniteQuery("get", "/booking-requests", { params: { query } }, pagingOptions);
}

export function useBookingRequest(id: string): UseQueryResult<BookingRequest, unknown> {
  return api.useQuery("get", "/booking-requests/{id}", { params: { path: { id } } });
}

/** Zero while it is unknown, as when offline. */
export function useNewBookingRequestCount(): number {
  return api.useQuery("get", "/booking-requests/new-count").data?.count ?? 0;
}

/** The mutation's argument is `saveAnyway`. */
export function useAcceptBookingRequest(id: string): UseMutationResult<unknown, Error, boolean> {
  return useMutation({
    mutationFn: (saveAnyway: boolean) =>
      apiClient.POST("/booking-requests/{id}/accept", { params: { path: { id } }, body: { saveAnyway } }),
  });
}

export function useDeclineBookingRequest(
  id: string,
): UseMutationResult<unknown, Error, Schemas["BookingRequestRefusal"]> {
  return useMutation({
    mutationFn: (body: Schemas["BookingRequestRefusal"]) =>
      apiClient.POST("/booking-requests/{id}/decline", { params: { path: { id } }, body }),
  });
}
