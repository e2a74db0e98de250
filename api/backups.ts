import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import { api, apiClient, readData } from "@/api/client";
import { ApiError } from "@/api/errors";
import { downloadFile, uploadFile } from "@/api/media";
import type { Schemas } from "@/api/types";
import { writeThenPull } from "@/api/writeThenPull";
import { limits } from "@/constants/limits";
import { getServices } from "@/services/registry";
import type { PickedDocument } from "@/services/types";
import { useAuth } from "@/stores/auth";
import { syncNow } from "@/sync/session";
import { getToday } from "@/utils/dates";

export type RestorePreview = Schemas["RestorePreview"];
export type RestoreChange = Schemas["RestoreChange"];
export type RestoreStatus = Schemas["RestoreStatus"];

const BACKUP_MIME_TYPE = "application/gzip";

/** Sends the device's unsynced changes, downloads a backup and opens the share sheet. */
export async function shareBackup(): Promise<void> {
  await syncNow();
  const today = getToday(useAuth.getState().session?.user.timeZone ?? "UTC");
  const fileUri = await downloadFile("/backup", `lamha-backup-${today}.jsonl.gz`);
  await getServices().share.shareFile(fileUri, BACKUP_MIME_TYPE);
}

export function useRestoreStatus(): UseQueryResult<RestoreStatus, unknown> {
  return api.useQuery("get", "/restore-status");
}

/** Syncs first, so that the preview counts the device's unsynced changes. */
export async function uploadBackup(
  document: PickedDocument,
  onProgress: (fraction: number) => void,
): Promise<RestorePreview> {
  if (document.byteCount > limits.backupByteCount) {
    throw new ApiError(413, { code: "backup_too_large", message: `byteCount is ${document.byteCount}` });
  }
  await syncNow();
  return uploadFile("/restore-files", { fileUri: document.uri, mimeType: BACKUP_MIME_TYPE, onProgress });
}

export async function fetchRestorePreview(fileId: string): Promise<RestorePreview> {
  await syncNow();
  return readData(apiClient.GET("/restore-files/{id}/preview", { params: { path: { id: fileId } } }));
}

export function useRestoreBackup(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (fileId) =>
      writeThenPull(apiClient.POST("/restore-files/{id}/restore", { params: { path: { id: fileId } } })),
  });
}
