import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { TextField } from "@/components/form/TextField";
import { Stack } from "@/components/layout/Stack";
import type { FieldProps } from "@/hooks/useAppForm";
import { getFieldLabel, KNOWN_FIELDS } from "@/utils/agreements/fields";
import { formatPlaceholder } from "@/utils/agreements/text";
import { isolateLeftToRight } from "@/utils/text";

const EDITOR_HEIGHT = 320;

/** A template's text, with chips that insert a placeholder at the cursor. */
export function WordingField(field: FieldProps<string>): ReactElement {
  const { t } = useTranslation();
  const cursorIndex = useRef(field.value.length);

  function insertPlaceholder(name: string): void {
    const placeholder = formatPlaceholder(name);
    field.onChange(
      field.value.slice(0, cursorIndex.current) + placeholder + field.value.slice(cursorIndex.current),
    );
    cursorIndex.current += placeholder.length;
  }

  return (
    <Stack gap="sm">
      <TextField
        {...field}
        label={t("agreements.form.wording")}
        hint={t("agreements.form.wordingHint", { example: isolateLeftToRight(formatPlaceholder("venue")) })}
        multiline
        onSelectionChange={({ nativeEvent }) => {
          cursorIndex.current = nativeEvent.selection.end;
        }}
        style={styles.editor}
      />
      <ChipRow>
        {KNOWN_FIELDS.map((name) => (
          <Chip key={name} icon="add" label={getFieldLabel(name)} onPress={() => insertPlaceholder(name)} />
        ))}
      </ChipRow>
    </Stack>
  );
}

const styles = StyleSheet.create({ editor: { height: EDITOR_HEIGHT } });
