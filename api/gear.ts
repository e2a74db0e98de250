import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import { api, apiClient } from "@/api/client";
import type { Schemas } from "@/api/types";

export type Gear = Schemas["Gear"];
export type GearCategory = Schemas["GearCategory"];
export type GearInput = Schemas["GearInput"] & { id: string };

export function useGear(): UseQueryResult<Gear[], unknown> {
  return api.useQuery("get", "/me/gear");
}

/** The data is null when the inventory has no item `id`. */
export function useGearItem(id: string): UseQueryResult<Gear | null, unknown> {
  return api.useQuery("get", "/me/gear", undefined, {
    select: (items) => items.find((item) => item.id === id) ?? null,
  });
}

export function useSaveGear(): UseMutationResult<unknown, Error, GearInput> {
  return useMutation({
    mutationFn: ({ id, ...body }) => apiClient.PUT("/me/gear/{id}", { params: { path: { id } }, body }),
  });
}

export function useDeleteGear(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => apiClient.DELETE("/me/gear/{id}", { params: { path: { id } } }) });
}
