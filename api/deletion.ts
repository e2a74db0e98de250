import type { CodeRequest } from "@/api/auth";
import { apiClient, readData } from "@/api/client";
import { endSession } from "@/stores/auth";
import { usePreferences } from "@/stores/preferences";
import { eraseLocalData } from "@/sync/session";

export function requestDeletionCode(identifier: string): Promise<CodeRequest> {
  const { language } = usePreferences.getState();
  return readData(apiClient.POST("/me/deletion/request", { body: { identifier, language } }));
}

/** Deletes the account on the server, then everything that the device holds of it. */
export async function deleteAccount(userId: string, identifier: string, code: string): Promise<void> {
  await apiClient.POST("/me/deletion/confirm", { body: { identifier, code } });
  await endSession();
  await eraseLocalData(userId);
}
