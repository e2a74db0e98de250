import {
  type InfiniteData,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";

import { api, apiClient, pagingOptions } from "@/api/client";
import type { Page, Schemas } from "@/api/types";

export function useBlockedUsers(): UseInfiniteQueryResult<
  InfiniteData<Page<Schemas["BlockedUser"]>>,
  unknown
> {
  return api.useInfiniteQuery("get", "/me/blocks", {}, pagingOptions);
}

export function useSetBlocked(): UseMutationResult<unknown, Error, { userId: string; isBlocked: boolean }> {
  return useMutation({
    mutationFn: ({ userId, isBlocked }) => {
      const request = { params: { path: { id: userId } } };
      return isBlocked
        ? apiClient.PUT("/me/blocks/{id}", request)
        : apiClient.DELETE("/me/blocks/{id}", request);
    },
  });
}

export function useCreateReport(): UseMutationResult<unknown, Error, Schemas["ReportInput"]> {
  return useMutation({ mutationFn: (body) => apiClient.POST("/reports", { body }) });
}
