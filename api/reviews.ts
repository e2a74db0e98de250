import {
  type InfiniteData,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { api, apiClient, pagingOptions } from "@/api/client";
import type { Page, Schemas } from "@/api/types";

export type Review = Schemas["Review"];

export function useBookingReviews(id: string): UseQueryResult<Schemas["BookingReviews"], unknown> {
  return api.useQuery("get", "/bookings/{id}/reviews", { params: { path: { id } } });
}

export function useUserReviews(id: string): UseInfiniteQueryResult<InfiniteData<Page<Review>>, unknown> {
  return api.useInfiniteQuery("get", "/users/{id}/reviews", { params: { path: { id } } }, pagingOptions);
}

export function useReviewBooking(id: string): UseMutationResult<unknown, Error, Schemas["ReviewInput"]> {
  return useMutation({
    mutationFn: (body: Schemas["ReviewInput"]) =>
      apiClient.POST("/bookings/{id}/reviews", { params: { path: { id } }, body }),
  });
}
