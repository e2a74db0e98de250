import {
  type InfiniteData,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { api, apiClient, pagingOptions, readData } from "@/api/client";
import type { Page, Schemas } from "@/api/types";

export type Agreement = Schemas["Agreement"];
export type AgreementStatus = Schemas["AgreementStatus"];
export type AgreementSummary = Schemas["AgreementSummary"];
export type AgreementTemplate = Schemas["AgreementTemplate"];

export function useAgreements(
  status: AgreementStatus | null,
): UseInfiniteQueryResult<InfiniteData<Page<AgreementSummary>>, unknown> {
  const query = { status: status ?? undefined };
  return api.useInfiniteQuery("get", "/agreements", { params: { query } }, pagingOptions);
}

export function useAgreement(id: string): UseQueryResult<Agreement, unknown> {
  return api.useQuery("get", "/agreements/{id}", { params: { path: { id } } });
}

export function useSaveAgreement(): UseMutationResult<
  Agreement,
  Error,
  Schemas["AgreementInput"] & { id: string }
> {
  return useMutation({
    mutationFn: ({ id, ...body }: Schemas["AgreementInput"] & { id: string }) =>
      readData(apiClient.PUT("/agreements/{id}", { params: { path: { id } }, body })),
  });
}

export function useDeleteAgreement(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => apiClient.DELETE("/agreements/{id}", { params: { path: { id } } }),
  });
}

export function useSendAgreement(id: string): UseMutationResult<Agreement, Error, void> {
  return useMutation({
    mutationFn: () => readData(apiClient.POST("/agreements/{id}/link", { params: { path: { id } } })),
  });
}

export function useRevokeAgreementLink(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => apiClient.DELETE("/agreements/{id}/link", { params: { path: { id } } }),
  });
}

export function useSignAgreement(
  id: string,
): UseMutationResult<unknown, Error, Schemas["InPersonSignature"]> {
  return useMutation({
    mutationFn: (body: Schemas["InPersonSignature"]) =>
      apiClient.POST("/agreements/{id}/signature", { params: { path: { id } }, body }),
  });
}

export function useAgreementTemplates(): UseQueryResult<AgreementTemplate[], unknown> {
  return api.useQuery("get", "/agreement-templates");
}

/** The data is null for a template that no longer exists. */
export function useAgreementTemplate(id: string): UseQueryResult<AgreementTemplate | null, unknown> {
  const select = (templates: AgreementTemplate[]): AgreementTemplate | null =>
    templates.find((template) => template.id === id) ?? null;
  return api.useQuery("get", "/agreement-templates", undefined, { select });
}

export function useSaveAgreementTemplate(): UseMutationResult<unknown, Error, AgreementTemplate> {
  return useMutation({
    mutationFn: ({ id, ...body }: AgreementTemplate) =>
      apiClient.PUT("/agreement-templates/{id}", { params: { path: { id } }, body }),
  });
}

export function useDeleteAgreementTemplate(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id: string) => apiClient.DELETE("/agreement-templates/{id}", { params: { path: { id } } }),
  });
}
