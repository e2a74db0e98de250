import {
  type InfiniteData,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { api, apiClient, pagingOptions } from "@/api/client";
import type { paths } from "@/api/schema";
import type { Page, Schemas } from "@/api/types";

export type CrewMember = Schemas["CrewMember"];
export type DirectoryStudio = Schemas["DirectoryStudio"];
export type PublicProfile = Schemas["PublicProfile"];

export function useCrewSearch(
  query: paths["/crew"]["get"]["parameters"]["query"],
): UseInfiniteQueryResult<InfiniteData<Page<CrewMember>>, unknown> {
  return api.useInfiniteQuery("get", "/crew", { params: { query } }, pagingOptions);
}

export function useStudios(
  query: paths["/studios"]["get"]["parameters"]["query"],
): UseInfiniteQueryResult<InfiniteData<Page<DirectoryStudio>>, unknown> {
  return api.useInfiniteQuery("get", "/studios", { params: { query } }, pagingOptions);
}

export function usePublicProfile(id: string): UseQueryResult<PublicProfile, unknown> {
  return api.useQuery("get", "/users/{id}/profile", { params: { path: { id } } });
}

export function useSetCrewSaved(id: string): UseMutationResult<unknown, Error, boolean> {
  const init = { params: { path: { id } } };
  return useMutation({
    mutationFn: (isSaved: boolean) =>
      isSaved ? apiClient.PUT("/me/saved-crew/{id}", init) : apiClient.DELETE("/me/saved-crew/{id}", init),
  });
}
