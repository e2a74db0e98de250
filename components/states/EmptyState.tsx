import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button, type ButtonProps } from "@/components/Button";
import { Icon } from "@/components/Icon";
import type { IconName } from "@/constants/icons";
import { brandColors, radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: Pick<ButtonProps, "label" | "onPress">;
}

const EMBLEM_SIZE = 104;

export function EmptyState({ icon, title, message, action, secondaryAction }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.emblem, { borderColor: colors.chip }]}>
        <Icon name={icon} size={sizes.tile} color="gold" />
      </View>
      <AppText role="heading" variant="cardTitle" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button variant="link" {...secondaryAction} />}
    </View>
  );
}

export function NoMatchesState({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t("common.states.noMatchesTitle")}
      message={t("common.states.noMatchesMessage")}
      action={{ label: t("common.states.clearFilters"), onPress: onClear, variant: "secondary" }}
    />
  );
}

export function NotFoundState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="help"
      title={t("common.states.notFoundTitle")}
      message={t("common.states.notFoundMessage")}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.huge,
  },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.xs,
    borderWidth: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: brandColors.emerald,
  },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
