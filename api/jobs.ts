import {
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { api, apiClient, pagingOptions } from "@/api/client";
import type { Page, Schemas } from "@/api/types";
import type { CrewRole } from "@/constants/crewRoles";

export type JobCardData = Schemas["JobCard"];
export type JobDetail = Schemas["JobDetail"];
export type FeedJob = Schemas["FeedJob"];
export type Applicant = Schemas["Applicant"];
export type Application = Schemas["Application"];

type Mutation<Body> = UseMutationResult<unknown, Error, Body>;
type PagedResult<Item> = UseInfiniteQueryResult<{ pages: Page<Item>[] }, unknown>;

function buildPathParams(id: string): { params: { path: { id: string } } } {
  return { params: { path: { id } } };
}

export function useJobFeed(cityId: string, role: CrewRole | undefined): PagedResult<FeedJob> {
  return api.useInfiniteQuery("get", "/jobs", { params: { query: { cityId, role } } }, pagingOptions);
}

export function useMyJobs(): PagedResult<Schemas["PostedJob"]> {
  return api.useInfiniteQuery("get", "/me/jobs", {}, pagingOptions);
}

export function useJob(id: string): UseQueryResult<JobDetail, unknown> {
  return api.useQuery("get", "/jobs/{id}", buildPathParams(id));
}

export function useSaveJob(id: string): Mutation<Schemas["JobInput"]> {
  return useMutation({ mutationFn: (body) => apiClient.PUT("/jobs/{id}", { ...buildPathParams(id), body }) });
}

export function useSetJobOpen(id: string): Mutation<boolean> {
  return useMutation({
    mutationFn: (isOpen) =>
      apiClient.POST(isOpen ? "/jobs/{id}/reopen" : "/jobs/{id}/close", buildPathParams(id)),
  });
}

export function useCancelJob(id: string): Mutation<Schemas["CancellationInput"]> {
  return useMutation({
    mutationFn: (body) => apiClient.POST("/jobs/{id}/cancel", { ...buildPathParams(id), body }),
  });
}

export function useApplicants(jobId: string): PagedResult<Applicant> {
  return api.useInfiniteQuery("get", "/jobs/{id}/applications", buildPathParams(jobId), pagingOptions);
}

export function useMyApplications(): PagedResult<Schemas["SentApplication"]> {
  return api.useInfiniteQuery("get", "/me/applications", {}, pagingOptions);
}

export function useApplyToJob(jobId: string): Mutation<Schemas["ApplicationInput"]> {
  return useMutation({
    mutationFn: (body) => apiClient.POST("/jobs/{id}/applications", { ...buildPathParams(jobId), body }),
  });
}

export function useAcceptApplication(id: string): Mutation<Schemas["ApplicationAcceptance"]> {
  return useMutation({
    mutationFn: (body) => apiClient.POST("/applications/{id}/accept", { ...buildPathParams(id), body }),
  });
}

export function useRejectApplication(id: string): Mutation<void> {
  return useMutation({ mutationFn: () => apiClient.POST("/applications/{id}/reject", buildPathParams(id)) });
}

export function useWithdrawApplication(id: string): Mutation<void> {
  return useMutation({
    mutationFn: () => apiClient.POST("/applications/{id}/withdraw", buildPathParams(id)),
  });
}
