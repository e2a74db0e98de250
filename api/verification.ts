import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import { api, apiClient } from "@/api/client";
import type { Schemas } from "@/api/types";

export type Verification = Schemas["Verification"];
export type VerificationKind = Schemas["VerificationKind"];

export function useVerifications(): UseQueryResult<Verification[], unknown> {
  return api.useQuery("get", "/me/verifications");
}

export function useSubmitVerification(): UseMutationResult<unknown, Error, Schemas["VerificationInput"]> {
  return useMutation({ mutationFn: (body) => apiClient.POST("/me/verifications", { body }) });
}
