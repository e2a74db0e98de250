import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SummaryCard } from "@/components/SummaryCard";
import { type ClientKind, getBalanceStatus, type LedgerTotals } from "@/utils/ledger";
import { formatMoney, groupDigits } from "@/utils/money";

export function BalanceCard({ kind, totals }: { kind: ClientKind; totals: LedgerTotals }): ReactElement {
  const { t } = useTranslation();
  const { charged, received, balance, currency } = totals;
  return (
    <SummaryCard
      status={t(`khata.${kind}.${getBalanceStatus(balance)}`)}
      amount={formatMoney(Math.abs(balance), currency)}
      progress={charged > 0 ? Math.min(1, received / charged) : undefined}
      footer={[
        `${t(`khata.${kind}.received`)} ${groupDigits(received, currency)}`,
        `${t(`khata.${kind}.totalCharged`)} ${groupDigits(charged, currency)}`,
      ]}
    />
  );
}
