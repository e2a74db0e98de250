import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, radii } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface GroupedItemProps {
  isFirst: boolean;
  isLast: boolean;
  background?: ColorName;
  children: ReactNode;
}

/** One row's slice of a grouped card, for virtualised lists. */
export function GroupedItem({
  isFirst,
  isLast,
  background = "card",
  children,
}: GroupedItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors[background], borderTopColor: colors.divider },
        isFirst ? styles.first : styles.following,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

/** One card of rows, with hairlines between them. Each direct child is a row. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  following: { borderTopWidth: StyleSheet.hairlineWidth },
  last: { borderBottomStartRadius: radii.card, borderBottomEndRadius: radii.card },
});
