import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from "@tanstack/react-query";

import { api, apiClient, pagingOptions } from "@/api/client";
import type { Page, Schemas } from "@/api/types";

export type Notification = Schemas["Notification"];
export type NotificationCategory = Schemas["NotificationCategory"];
export type NotificationTarget = Schemas["NotificationTarget"];

export function useNotifications(): UseInfiniteQueryResult<InfiniteData<Page<Notification>>, unknown> {
  return api.useInfiniteQuery("get", "/notifications", {}, pagingOptions);
}

export function useMarkNotificationRead(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => apiClient.POST("/notifications/{id}/read", { params: { path: { id } } }),
  });
}

export function useMarkAllNotificationsRead(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => apiClient.POST("/notifications/read") });
}
