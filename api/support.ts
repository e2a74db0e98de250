import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { api, apiClient, pagingOptions, readData } from "@/api/client";
import type { Page, Schemas } from "@/api/types";

export type Ticket = Schemas["Ticket"];
export type TicketDetail = Schemas["TicketDetail"];

export function useTickets(): UseInfiniteQueryResult<InfiniteData<Page<Ticket>>, unknown> {
  return api.useInfiniteQuery("get", "/tickets", {}, pagingOptions);
}

export function useTicket(id: string): UseQueryResult<TicketDetail, unknown> {
  return api.useQuery("get", "/tickets/{id}", { params: { path: { id } } });
}

export function useCreateTicket(): UseMutationResult<Ticket, Error, Schemas["TicketInput"]> {
  return useMutation({ mutationFn: (body) => readData(apiClient.POST("/tickets", { body })) });
}

export function useAddTicketMessage(
  id: string,
): UseMutationResult<unknown, Error, Schemas["TicketMessageInput"]> {
  return useMutation({
    mutationFn: (body) => apiClient.POST("/tickets/{id}/messages", { params: { path: { id } }, body }),
  });
}

export function useCloseTicket(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => apiClient.POST("/tickets/{id}/close", { params: { path: { id } } }),
  });
}
