import createFetchClient from "openapi-fetch";
import createQueryHooks from "openapi-react-query";

import { createNetworkError, parseErrorResponse } from "@/api/errors";
import type { paths } from "@/api/schema";
import { getApiUrl, getServices } from "@/services/registry";
import { endSession, getAuthHeaders } from "@/stores/auth";

const REQUEST_TIMEOUT_MS = 30_000;

/** Replaced per request, because the server's address is not known when this module loads. */
const PLACEHOLDER_ORIGIN = "http://api.invalid";

async function sendRequest(request: Request): Promise<Response> {
  const authHeaders = getAuthHeaders();
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const outgoingRequest = new Request(request.url.replace(PLACEHOLDER_ORIGIN, getApiUrl()), {
    method: request.method,
    headers: { ...Object.fromEntries(request.headers), ...authHeaders },
    body: (await request.text()) || undefined,
    signal: controller.signal,
  });

  const response = await getServices()
    .fetch(outgoingRequest)
    .catch((cause: unknown) => Promise.reject(createNetworkError(cause)))
    .finally(() => clearTimeout(timeout));
  if (response.ok) return response;

  const error = parseErrorResponse(response.status, await response.text());
  const isCurrentToken = authHeaders.Authorization === getAuthHeaders().Authorization;
  if (error.code === "unauthenticated" && isCurrentToken) await endSession();
  throw error;
}

/** Typed requests. Every failure rejects with an `ApiError`. */
export const apiClient = createFetchClient<paths>({ baseUrl: PLACEHOLDER_ORIGIN, fetch: sendRequest });

/** Typed TanStack Query hooks over `apiClient`. */
export const api = createQueryHooks(apiClient);

/** Unwraps a result of `apiClient`, whose `data` is absent only for failures, which reject instead. */
export async function readData<Data>(result: Promise<{ data?: Data }>): Promise<Data> {
  return (await result).data as Data;
}

/** Options of `api.useInfiniteQuery` for any route that returns a page. */
export const pagingOptions = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor?: string | null }): string | null => page.nextCursor ?? null,
};
