import { createNetworkError, parseErrorResponse } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { getApiUrl, getServices } from "@/services/registry";
import type { UploadRequest } from "@/services/types";
import { getAuthHeaders } from "@/stores/auth";

export type MediaPurpose = Schemas["MediaPurpose"];
export type MediaSize = "thumbnail" | "full";

export interface UploadedMedia {
  id: string;
  width: number;
  height: number;
}

export function getMediaUrl(mediaId: string, size: MediaSize): string {
  return `${getApiUrl()}/media/${mediaId}${size === "thumbnail" ? "/thumbnail" : ""}`;
}

/** Posts a file to `path` and parses the JSON response. Every failure rejects with an `ApiError`. */
export async function uploadFile<Result>(
  path: string,
  request: Omit<UploadRequest, "url" | "headers">,
): Promise<Result> {
  const { status, body } = await getServices()
    .files.upload({ ...request, url: `${getApiUrl()}${path}`, headers: getAuthHeaders() })
    .catch((cause: unknown) => Promise.reject(createNetworkError(cause)));
  if (status >= 300) throw parseErrorResponse(status, body);
  return JSON.parse(body);
}

export function uploadImage(
  fileUri: string,
  purpose: MediaPurpose,
  onProgress?: (fraction: number) => void,
): Promise<UploadedMedia> {
  return uploadFile("/media", { fileUri, mimeType: "image/jpeg", formFields: { purpose }, onProgress });
}

/** Downloads `path` to a cache file and resolves to its URI. */
export function downloadFile(path: string, fileName: string): Promise<string> {
  return getServices()
    .files.download(`${getApiUrl()}${path}`, fileName, getAuthHeaders())
    .catch((cause: unknown) => {
      // expo-file-system reports a refused download's status only in its error message.
      const status = /response has status:? (\d{3})/.exec(String(cause))?.[1];
      throw status ? parseErrorResponse(Number(status), "") : createNetworkError(cause);
    });
}
