import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { TextField } from "@/components/form/TextField";
import { spacing } from "@/constants/theme";
import type { FieldProps } from "@/hooks/useAppForm";
import { toAsciiDigits } from "@/utils/digits";
import { withErrorCode } from "@/utils/validation";

const CODE_LENGTH = 6;

export const codeSchema = z
  .string()
  .refine((code) => code.length === CODE_LENGTH, withErrorCode("incomplete_code"));

/** A one-time code, with autofill. `onComplete` runs after the sixth digit. */
export function CodeField({
  onChange,
  onComplete,
  ...field
}: FieldProps<string> & { onComplete?: () => void }): ReactElement {
  const { t } = useTranslation();
  function changeCode(text: string): void {
    const code = toAsciiDigits(text).replace(/\D/g, "").slice(0, CODE_LENGTH);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== field.value) onComplete?.();
  }
  return (
    <TextField
      {...field}
      label={t("auth.code")}
      onChange={changeCode}
      variant="amount"
      isLeftToRight
      autoFocus
      inputMode="numeric"
      autoComplete="one-time-code"
      style={styles.code}
    />
  );
}

const styles = StyleSheet.create({ code: { textAlign: "center", letterSpacing: spacing.md } });
