// The wording of an agreement that its screen and its PDF share.
import type { Schemas } from "@/api/types";
import type { Language } from "@/constants/languages";
import { getFieldLabel } from "@/utils/agreements/fields";
import { type Clause, formatPlaceholder, replacePlaceholders, splitClauses } from "@/utils/agreements/text";
import { formatDate } from "@/utils/dateFormat";
import { isolateLeftToRight, joinParts } from "@/utils/text";

/** The agreement's text, with each unfilled placeholder as its label in brackets. */
export function listClauses({ body, unfilledPlaceholders, language }: Schemas["Agreement"]): Clause[] {
  if (unfilledPlaceholders.length === 0) return splitClauses(body);
  const describeBlank = (name: string): string =>
    unfilledPlaceholders.includes(name) ? `[${getFieldLabel(name, language)}]` : formatPlaceholder(name);
  return splitClauses(replacePlaceholders(body, describeBlank));
}

/** Formats like "11 March 2027 · 00:30 IST". */
export function formatHistoryTime({ date, time }: Schemas["AgreementEvent"], language?: Language): string {
  return joinParts(formatDate(date, "long", language), isolateLeftToRight(time));
}
