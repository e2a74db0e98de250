import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SkeletonBlock } from "@/components/states/Skeleton";
import { spacing } from "@/constants/theme";
import { useKhataTotals } from "@/hooks/useKhataTotals";
import type { ClientKind } from "@/utils/ledger";
import { formatMoney } from "@/utils/money";

/** What clients owe, or what crew are owed, with one line for each currency. */
export function BalanceCard({ kind }: { kind: ClientKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const totals = useKhataTotals(kind)?.filter(({ pending }, index) => index === 0 || pending > 0);
  return (
    <Card onPress={() => navigation.navigate("Khata", { kind })} style={styles.card}>
      <AppText variant="secondary" color="secondary">
        {t(kind === "client" ? "hub.toCollect" : "hub.toPay")}
      </AppText>
      {totals?.map(({ currency, pending }) => (
        <AppText key={currency} variant="price" isTabular>
          {formatMoney(pending, currency)}
        </AppText>
      )) ?? <SkeletonBlock width="70%" height={spacing.xl} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: spacing.xs } });
