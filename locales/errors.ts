import type { ParseKeys } from "i18next";

import { i18n, loadTranslation } from "@/locales/i18n";
import { groupDigits } from "@/utils/money";

/** Translates an error or field code, from the `errors` section of whichever feature has it. */
export function translateErrorCode(code: string, limit?: number | null): string {
  const [feature] = Object.entries(loadTranslation("en")).find(([, texts]) => code in texts.errors) ?? [];
  if (!feature) return i18n.t("common.errors.unknown");
  return i18n.t(`${feature}.errors.${code}` as ParseKeys, { limit: groupDigits(limit ?? 0, "INR") });
}
