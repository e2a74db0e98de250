import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { MonthlyPaymentsChart } from "@/components/khata/MonthlyPaymentsChart";
import { SummaryCard } from "@/components/SummaryCard";
import { useKhataTotals } from "@/hooks/useKhataTotals";
import type { ClientKind } from "@/utils/ledger";
import { formatMoney } from "@/utils/money";

export function KhataSummary({ kind }: { kind: ClientKind }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {useKhataTotals(kind)?.map(({ currency, pending, advance }) => (
        <SummaryCard key={currency} status={t(`khata.${kind}.total`)} amount={formatMoney(pending, currency)}>
          {advance > 0 && (
            <AppText color="cream">
              {t(`khata.${kind}.totalAdvance`, { amount: formatMoney(advance, currency) })}
            </AppText>
          )}
        </SummaryCard>
      ))}
      <MonthlyPaymentsChart kind={kind} />
    </>
  );
}
