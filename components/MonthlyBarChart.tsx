import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Inline } from "@/components/layout/Stack";
import { Touchable } from "@/components/Touchable";
import { disabledOpacity, radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { formatDate } from "@/utils/dateFormat";
import type { IsoDate } from "@/utils/dates";

const MAX_BAR_HEIGHT = sizes.row;
/** Narrower columns show the month's number. */
const MAX_NAMED_MONTHS = 6;

interface MonthlyBarChartProps {
  title: string;
  /** The first day of each month, oldest first. */
  months: IsoDate[];
  getValue: (month: IsoDate) => number;
  formatValue: (value: number) => string;
}

/** Pressing a bar shows its value. Renders nothing when every value is zero. */
export function MonthlyBarChart({
  title,
  months,
  getValue,
  formatValue,
}: MonthlyBarChartProps): ReactElement | null {
  const { colors } = useTheme();
  const [pressedMonth, setPressedMonth] = useState<IsoDate | null>(null);
  const selectedMonth = months.find((month) => month === pressedMonth) ?? months.at(-1);
  const maxValue = Math.max(...months.map(getValue));
  if (!selectedMonth || maxValue <= 0) return null;

  return (
    <Card>
      <Inline isSpread isWrapping>
        <AppText variant="caption" color="secondary">
          {title}
        </AppText>
        <AppText variant="price" isTabular>
          {formatValue(getValue(selectedMonth))}
        </AppText>
      </Inline>
      <View role="radiogroup" aria-label={title} style={styles.bars}>
        {months.map((month) => {
          const isSelected = month === selectedMonth;
          const height = Math.max(spacing.xs, (MAX_BAR_HEIGHT * getValue(month)) / maxValue);
          return (
            <Touchable
              key={month}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${formatDate(month, "month")}: ${formatValue(getValue(month))}`}
              onPress={() => setPressedMonth(month)}
              style={styles.column}
            >
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    { height, backgroundColor: colors[isSelected ? "rowIcon" : "controlBorder"] },
                    !isSelected && styles.unselectedBar,
                  ]}
                />
              </View>
              <AppText variant="pill" color={isSelected ? "text" : "secondary"} numberOfLines={1}>
                {months.length > MAX_NAMED_MONTHS
                  ? Number(month.slice(5, 7))
                  : formatDate(month, "shortMonth")}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row" },
  column: { flex: 1, alignItems: "center", gap: spacing.xs },
  track: { height: MAX_BAR_HEIGHT, width: "64%", justifyContent: "flex-end" },
  bar: { borderRadius: radii.tail },
  unselectedBar: { opacity: disabledOpacity },
});
