import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Inline } from "@/components/layout/Stack";
import { Touchable } from "@/components/Touchable";
import { disabledOpacity, radii, sizes, spacing } from "@/constants/theme";
import { useAccount, useToday } from "@/hooks/useAccount";
import { useTheme } from "@/hooks/useTheme";
import { useCacheQuery } from "@/sync/hooks";
import { listMonthlyPayments } from "@/sync/khataQueries";
import { formatDate } from "@/utils/dateFormat";
import { addMonths, getMonthStart } from "@/utils/dates";
import type { ClientKind } from "@/utils/ledger";
import { formatMoney } from "@/utils/money";

const MONTH_COUNT = 6;
const MAX_BAR_HEIGHT = sizes.row;

/** Payments in the account's currency over the last six months. Pressing a bar shows its amount. */
export function MonthlyPaymentsChart({ kind }: { kind: ClientKind }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { currency } = useAccount();
  const currentMonth = getMonthStart(useToday());
  const firstMonth = addMonths(currentMonth, 1 - MONTH_COUNT);
  const [selectedMonth, setSelectedMonth] = useState(currentMonth);
  const { data: payments = [] } = useCacheQuery({
    key: ["monthlyPayments", kind, currency, firstMonth],
    tables: ["client", "ledgerEntry"],
    read: (connection) => listMonthlyPayments(connection, kind, currency, firstMonth),
  });

  const months = Array.from({ length: MONTH_COUNT }, (_, index) => addMonths(firstMonth, index));
  const getAmount = (month: string): number =>
    payments.find((payment) => month.startsWith(payment.month))?.amount ?? 0;
  const maxAmount = Math.max(...months.map(getAmount));
  if (maxAmount <= 0) return null;

  return (
    <Card>
      <Inline isSpread isWrapping>
        <AppText variant="caption" color="secondary">
          {t(`khata.${kind}.chart`)}
        </AppText>
        <AppText variant="price" isTabular>
          {formatMoney(getAmount(selectedMonth), currency)}
        </AppText>
      </Inline>
      <View role="radiogroup" aria-label={t(`khata.${kind}.chart`)} style={styles.bars}>
        {months.map((month) => {
          const isSelected = month === selectedMonth;
          const height = Math.max(spacing.xs, (MAX_BAR_HEIGHT * getAmount(month)) / maxAmount);
          return (
            <Touchable
              key={month}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${formatDate(month, "month")}: ${formatMoney(getAmount(month), currency)}`}
              onPress={() => setSelectedMonth(month)}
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
                {formatDate(month, "shortMonth")}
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
