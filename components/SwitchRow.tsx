import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Row, type RowProps } from "@/components/Row";
import { brandColors, radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface SwitchRowProps extends Pick<RowProps, "title" | "subtitle" | "icon"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large touch target and one element for screen readers. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      hasChevron={false}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.on,
            { backgroundColor: value ? colors.rowIcon : colors.controlBorder },
          ]}
        >
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: spacing.huge, flexDirection: "row", padding: spacing.xs / 2, borderRadius: radii.full },
  on: { justifyContent: "flex-end" },
  thumb: {
    width: spacing.xl,
    height: spacing.xl,
    borderRadius: radii.full,
    backgroundColor: brandColors.white,
  },
});
