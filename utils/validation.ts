import { z } from "zod";

import type { Country } from "@/constants/countries";
import { limits } from "@/constants/limits";
import { translateErrorCode } from "@/locales/errors";
import { parseAmount } from "@/utils/money";
import { parsePhone } from "@/utils/phone";

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === null || issue.input === undefined || issue.input === "")
    return translateErrorCode("required");
  if (issue.code === "too_small") {
    if (issue.origin === "array") return translateErrorCode("choose_one");
    return translateErrorCode(issue.origin === "string" ? "too_short" : "too_small", Number(issue.minimum));
  }
  if (issue.code === "too_big") {
    if (issue.origin === "array") return translateErrorCode("too_many", Number(issue.maximum));
    return translateErrorCode(issue.origin === "string" ? "too_long" : "too_large", Number(issue.maximum));
  }
  return translateErrorCode("invalid");
}

/** Parses `values`. Errors are translated, and keyed by dotted path as the server's are: `events.0.date`. */
export function validateValues<Output>(
  schema: z.ZodType<Output>,
  values: unknown,
): { output: Output; errors?: undefined } | { output?: undefined; errors: Record<string, string> } {
  const result = schema.safeParse(values, { error: describeIssue });
  if (result.success) return { output: result.data };
  const errors: Record<string, string> = {};
  for (const issue of result.error.issues) errors[issue.path.join(".")] ??= issue.message;
  return { errors };
}

/** Options of `refine` that show the translation of the error `code`. */
export function withErrorCode(code: string, path?: string[]): { error: () => string; path?: string[] } {
  return { error: () => translateErrorCode(code), path };
}

/** Trimmed text that may be empty. The length counts code points, as the server does. */
export function optionalText(maxLength: number = limits.nameLength): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, {
      error: () => translateErrorCode("too_long", maxLength),
    });
}

export function requiredText(maxLength: number = limits.nameLength): z.ZodString {
  return optionalText(maxLength).min(1);
}

/** The text of an amount field, parsed to whole units. Empty text gives null. */
export function optionalAmount(minimum = 0): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .refine((text) => text === "" || parseAmount(text) !== null, withErrorCode("invalid_amount"))
    .transform(parseAmount)
    .pipe(z.number().min(minimum).max(limits.amount).nullable());
}

export function requiredAmount(minimum = 1): z.ZodType<number, string> {
  return optionalAmount(minimum).pipe(z.number());
}

/** A picker's value, which is null until one is chosen. */
export function requiredChoice<Value extends string | number = string>(): z.ZodType<Value, Value | null> {
  return z.custom<Value>((value) => value !== null && value !== undefined, withErrorCode("required"));
}

/** A number as dialled in `country`, parsed to E.164 form. Empty text gives null. */
export function optionalPhone(country: Country): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .refine(
      (text) => text === "" || parsePhone(text, country) !== null,
      withErrorCode("invalid_client_phone"),
    )
    .transform((text) => parsePhone(text, country));
}
