import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MonthlyBarChart } from "@/components/MonthlyBarChart";
import { useAccount, useToday } from "@/hooks/useAccount";
import { useCacheQuery } from "@/sync/hooks";
import { listMonthlyPayments } from "@/sync/khataQueries";
import { addMonths, getMonthStart } from "@/utils/dates";
import type { ClientKind } from "@/utils/ledger";
import { formatMoney } from "@/utils/money";

const MONTH_COUNT = 6;

/** Payments in the account's currency over the last six months. */
export function MonthlyPaymentsChart({ kind }: { kind: ClientKind }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useAccount();
  const currentMonth = getMonthStart(useToday());
  const firstMonth = addMonths(currentMonth, 1 - MONTH_COUNT);
  const { data: payments = [] } = useCacheQuery({
    key: ["monthlyPayments", kind, currency, firstMonth],
    tables: ["client", "ledgerEntry"],
    read: (connection) => listMonthlyPayments(connection, kind, currency, firstMonth),
  });

  const months = Array.from({ length: MONTH_COUNT }, (_, index) => addMonths(firstMonth, index));
  const getAmount = (month: string): number =>
    payments.find((payment) => month.startsWith(payment.month))?.amount ?? 0;

  return (
    <MonthlyBarChart
      title={t(`khata.${kind}.chart`)}
      months={months}
      getValue={getAmount}
      formatValue={(amount) => formatMoney(amount, currency)}
    />
  );
}
