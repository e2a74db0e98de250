import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable, type TouchableProps } from "@/components/Touchable";
import type { IconName } from "@/constants/icons";
import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export interface RowProps extends Pick<
  TouchableProps,
  "onPress" | "onLongPress" | "role" | "aria-checked" | "aria-expanded"
> {
  /** A string, or an element such as `UserName`. */
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  /** Replaces the icon tile: an avatar, a date tile or a thumbnail. */
  leading?: ReactNode;
  /** A string is shown as a secondary value. Must not be a button when the row has `onPress`. */
  trailing?: ReactNode;
  /** By default a pressable row has a chevron. */
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function Row({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  hasChevron,
  isDestructive,
  ...press
}: RowProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.tile, { backgroundColor: colors.screen }]}>
          <Icon name={icon} color={isDestructive ? "error" : "rowIcon"} />
        </View>
      )}
      <View style={styles.text}>
        {typeof title === "string" ? (
          <AppText variant="label" color={isDestructive ? "error" : "text"} numberOfLines={3}>
            {title}
          </AppText>
        ) : (
          title
        )}
        {renderSecondary(subtitle)}
      </View>
      {trailing ? <View style={styles.trailing}>{renderSecondary(trailing)}</View> : null}
      {(hasChevron ?? press.onPress !== undefined) && <Icon name="chevron-forward" color="secondary" />}
    </>
  );
  return press.onPress ? (
    <Touchable {...press} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

function renderSecondary(content: ReactNode): ReactNode {
  if (typeof content !== "string") return content;
  return content ? (
    <AppText variant="secondary" color="secondary" numberOfLines={3}>
      {content}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.tile,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { flex: 1, gap: spacing.xs / 2 },
  trailing: { maxWidth: "45%", alignItems: "flex-end", gap: spacing.xs },
});
