import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { BalanceCard } from "@/components/khata/BalanceCard";
import { PaymentReminderSheet } from "@/components/khata/PaymentReminderSheet";
import { setClientArchived } from "@/components/khata/useClientActions";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { useAccount, useToday } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { useLanguage } from "@/hooks/useLanguage";
import { useSharePdf } from "@/hooks/useSharePdf";
import { useTheme } from "@/hooks/useTheme";
import { formatDate } from "@/utils/dateFormat";
import { type Client, computeTotals, type LedgerEntry, listDuePayments } from "@/utils/ledger";
import { formatMoney } from "@/utils/money";
import { buildStatement } from "@/utils/pdf/khataDocuments";

/** A client's balance, and the two things that can be sent to them. */
export function LedgerHeader({
  client,
  entries,
}: {
  client: Client;
  entries: readonly LedgerEntry[];
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const account = useAccount();
  const today = useToday();
  const language = useLanguage();
  const sharePdf = useSharePdf();
  const [isReminderOpen, setIsReminderOpen] = useState(false);
  const totals = computeTotals(entries, account.currency);
  const hasEntries = totals.some(({ charged, received }) => charged + received > 0);
  const canRemind = client.kind === "client" && totals.some(({ balance }) => balance > 0);

  const unarchiveClient = useAction(() => setClientArchived(client, false));
  const shareStatement = useAction(() => {
    const statement = buildStatement(
      { client, entries, language: client.language ?? language },
      account,
      today,
    );
    return sharePdf(statement, `${statement.title} ${today} ${client.name}`);
  });

  function describeDuePayment(): string {
    const [due] = listDuePayments(entries);
    if (!due) return t("khata.reminder.subtitle");
    const values = { amount: formatMoney(due.amount, due.currency), date: formatDate(due.dueDate) };
    return t(due.dueDate < today ? "khata.ledger.overdueSince" : "khata.ledger.dueOn", values);
  }

  return (
    <>
      <SyncNotice />
      {client.isArchived && (
        <Notice
          icon="archive"
          message={t("khata.ledger.archivedNotice")}
          action={{ label: t("khata.ledger.unarchive"), onPress: unarchiveClient.run }}
        />
      )}
      {hasEntries &&
        totals.map((total) => <BalanceCard key={total.currency} kind={client.kind} totals={total} />)}
      {hasEntries && (
        <RowGroup>
          {canRemind && (
            <Row
              icon="paper-plane"
              title={t("khata.reminder.title")}
              subtitle={describeDuePayment()}
              onPress={() => setIsReminderOpen(true)}
            />
          )}
          <Row
            icon="share"
            title={t("khata.ledger.shareStatement")}
            trailing={shareStatement.isRunning && <ActivityIndicator color={colors.secondary} aria-hidden />}
            onPress={shareStatement.run}
          />
        </RowGroup>
      )}
      {client.notes !== "" && (
        <Card>
          <AppText variant="secondary" color="secondary" align="script">
            {client.notes}
          </AppText>
        </Card>
      )}
      {isReminderOpen && (
        <PaymentReminderSheet client={client} entries={entries} onClose={() => setIsReminderOpen(false)} />
      )}
    </>
  );
}
