import { translateErrorCode } from "@/locales/errors";

export interface FieldError {
  field: string;
  code: string;
  limit?: number | null;
}

interface ErrorBody {
  code: string;
  message: string;
  fields?: FieldError[] | null;
  details?: unknown;
}

const CODES_BY_STATUS: Record<number, string> = {
  404: "not_found",
  413: "payload_too_large",
  429: "rate_limited",
};

/** A failed request. `status` is 0 and `code` is "network" when no response arrived. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: FieldError[];
  readonly details: unknown;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = "ApiError";
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? [];
    this.details = body.details;
  }
}

/** Ends an action without a message, after the user declined one of its steps. */
export class UserCancelledError extends Error {}

export function createNetworkError(cause: unknown): ApiError {
  return new ApiError(0, { code: "network", message: `No response: ${String(cause)}` });
}

/** A proxy in front of the server may answer with a body that is not the server's error shape. */
export function parseErrorResponse(status: number, text: string): ApiError {
  try {
    const body: ErrorBody = JSON.parse(text);
    if (typeof body.code === "string") return new ApiError(status, body);
  } catch {
    // Not JSON: the status alone decides the code.
  }
  const code = CODES_BY_STATUS[status] ?? "internal";
  return new ApiError(status, { code, message: `Status ${status}: ${text.slice(0, 200)}` });
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Whether the same request may succeed later. */
export function isRetryableError(error: unknown): boolean {
  return error instanceof ApiError && ([0, 408, 429].includes(error.status) || error.status >= 500);
}

/** Returns a sentence in the user's language. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return translateErrorCode("unknown");
  const [fieldError] = error.fields;
  return fieldError ? translateErrorCode(fieldError.code, fieldError.limit) : translateErrorCode(error.code);
}
