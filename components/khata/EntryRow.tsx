import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Inline } from "@/components/layout/Stack";
import { Row } from "@/components/Row";
import { SyncStatusMark } from "@/components/sync/SyncStatusMark";
import type { IconName } from "@/constants/icons";
import type { RecordSyncStatus } from "@/sync/hooks";
import { formatDate } from "@/utils/dateFormat";
import type { ClientKind, LedgerEntry } from "@/utils/ledger";
import { formatMoney } from "@/utils/money";
import { isolateLeftToRight, joinParts } from "@/utils/text";

interface EntryRowProps {
  entry: LedgerEntry;
  kind: ClientKind;
  syncStatus?: RecordSyncStatus;
  /** A reversed entry is struck through and has no actions. */
  isReversed?: boolean;
  onPress: (entry: LedgerEntry) => void;
}

const PAYMENT_APPEARANCES = {
  client: { icon: "arrow-down", sign: "+" },
  crew: { icon: "arrow-up", sign: "−" },
} as const;

export function EntryRow({ entry, kind, syncStatus, isReversed, onPress }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const payment = entry.type === "received" ? PAYMENT_APPEARANCES[kind] : null;
  const typeLabel = t(`khata.${kind}.${entry.type}`);
  const amount = formatMoney(entry.amount, entry.currency);
  const icon: IconName = isReversed ? "arrow-undo" : (payment?.icon ?? "document-text");
  const amountColor = payment ? "success" : "text";

  function describeEntry(): string | null {
    if (isReversed) return t("khata.entry.reversed");
    if (entry.method) return t(`khata.methods.${entry.method}`);
    if (entry.dueDate) return t("khata.entry.due", { date: formatDate(entry.dueDate, "short") });
    return entry.note ? typeLabel : null;
  }

  return (
    <Row
      icon={icon}
      title={entry.note || typeLabel}
      subtitle={
        <Inline isWrapping style={styles.subtitle}>
          <AppText variant="secondary" color="secondary">
            {joinParts(formatDate(entry.date, "short"), describeEntry())}
          </AppText>
          <SyncStatusMark status={syncStatus} />
        </Inline>
      }
      trailing={
        <AppText
          variant="label"
          color={isReversed ? "secondary" : amountColor}
          isTabular
          style={isReversed && styles.reversed}
        >
          {isolateLeftToRight(payment ? `${payment.sign}\u00a0${amount}` : amount)}
        </AppText>
      }
      hasChevron={false}
      onPress={isReversed ? undefined : () => onPress(entry)}
    />
  );
}

const styles = StyleSheet.create({
  subtitle: { rowGap: 0 },
  reversed: { textDecorationLine: "line-through" },
});
