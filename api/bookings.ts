import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { apiClient } from "@/api/client";
import type { Schemas } from "@/api/types";

type Mutation<Body> = UseMutationResult<unknown, Error, Body>;

export function useSaveBooking(id: string): Mutation<Schemas["ManualBookingInput"]> {
  return useMutation({
    mutationFn: (body) => apiClient.PUT("/bookings/{id}", { params: { path: { id } }, body }),
  });
}

export function useRescheduleBooking(id: string): Mutation<Schemas["RescheduleInput"]> {
  return useMutation({
    mutationFn: (body) => apiClient.PUT("/bookings/{id}/event", { params: { path: { id } }, body }),
  });
}

export function useCancelBooking(id: string): Mutation<Schemas["CancellationInput"]> {
  return useMutation({
    mutationFn: (body) => apiClient.POST("/bookings/{id}/cancel", { params: { path: { id } }, body }),
  });
}

export function useCompleteBooking(id: string): Mutation<void> {
  return useMutation({
    mutationFn: () => apiClient.POST("/bookings/{id}/complete", { params: { path: { id } } }),
  });
}
