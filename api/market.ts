import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { api, apiClient, pagingOptions, readData } from "@/api/client";
import type { paths } from "@/api/schema";
import type { Page, Schemas } from "@/api/types";

export type Listing = Schemas["Listing"];
export type ListingSummary = Schemas["ListingSummary"];
export type ListingInput = Schemas["ListingInput"] & { id: string };
export type ListingKind = Schemas["ListingKind"];
export type ListingCategory = Schemas["ListingCategory"];
export type ListingStatus = Schemas["ListingStatus"];
export type ListingReview = Schemas["ListingReview"];
export type ListingFilter = paths["/listings"]["get"]["parameters"]["query"];

type PagedResult<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;

export function useListings(query: ListingFilter): PagedResult<ListingSummary> {
  return api.useInfiniteQuery("get", "/listings", { params: { query } }, pagingOptions);
}

export function useOwnListings(status?: ListingStatus): PagedResult<ListingSummary> {
  return api.useInfiniteQuery("get", "/me/listings", { params: { query: { status } } }, pagingOptions);
}

export function useListing(id: string): UseQueryResult<Listing, unknown> {
  return api.useQuery("get", "/listings/{id}", { params: { path: { id } } });
}

export function useSaveListing(): UseMutationResult<Listing, Error, ListingInput> {
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      readData(apiClient.PUT("/listings/{id}", { params: { path: { id } }, body })),
  });
}

export function useSetListingStatus(id: string): UseMutationResult<unknown, Error, ListingStatus> {
  return useMutation({
    mutationFn: (status) =>
      apiClient.PUT("/listings/{id}/status", { params: { path: { id } }, body: { status } }),
  });
}

export function useDeleteListing(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => apiClient.DELETE("/listings/{id}", { params: { path: { id } } }) });
}

export function useSellerReviews(id: string): PagedResult<ListingReview> {
  return api.useInfiniteQuery("get", "/sellers/{id}/reviews", { params: { path: { id } } }, pagingOptions);
}

export function useCreateListingReview(
  id: string,
): UseMutationResult<unknown, Error, Schemas["ListingReviewInput"]> {
  return useMutation({
    mutationFn: (body) => apiClient.POST("/listings/{id}/reviews", { params: { path: { id } }, body }),
  });
}
