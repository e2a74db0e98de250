import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { Inline, Stack } from "@/components/layout/Stack";
import { spacing } from "@/constants/theme";

interface CollapsibleRowProps {
  /** Such as "Item 2". */
  title: string;
  /** A row that lacks a value, or has an error, opens by itself and stays open. */
  isIncomplete: boolean;
  renderSummary: (expand: () => void) => ReactNode;
  onRemove?: () => void;
  children: ReactNode;
}

/** One entry of a list in a form: a summary row that opens into its fields. It goes in a `RowGroup`. */
export function CollapsibleRow(props: CollapsibleRowProps): ReactNode {
  const { title, isIncomplete, renderSummary, onRemove, children } = props;
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isIncomplete);
  if (isIncomplete && !isExpanded) setIsExpanded(true);
  if (!isExpanded) return renderSummary(() => setIsExpanded(true));

  return (
    <Stack role="group" aria-label={title} gap="xs" style={styles.fields}>
      <Inline gap="none" isSpread style={styles.header}>
        <AppText variant="label">{title}</AppText>
        <Inline gap="none">
          {onRemove && (
            <IconButton icon="trash-outline" color="error" label={t("common.remove")} onPress={onRemove} />
          )}
          <IconButton
            icon="chevron-up"
            label={t("common.done")}
            isDisabled={isIncomplete}
            onPress={() => setIsExpanded(false)}
          />
        </Inline>
      </Inline>
      <Stack>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  fields: { padding: spacing.lg, paddingTop: spacing.xs },
  header: { marginEnd: -spacing.sm },
});
