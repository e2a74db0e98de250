import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { DetailLine } from "@/components/DetailLine";
import { Stack } from "@/components/layout/Stack";
import { MonthlyBarChart } from "@/components/MonthlyBarChart";
import { QueryView } from "@/components/states/QueryView";
import { SummaryCard } from "@/components/SummaryCard";
import { useAccount, useToday } from "@/hooks/useAccount";
import { useCacheQuery } from "@/sync/hooks";
import { readReport, sumMonths } from "@/sync/reportQueries";
import { formatDate } from "@/utils/dateFormat";
import { addMonths, getMonthStart } from "@/utils/dates";
import { formatMoney } from "@/utils/money";

/** Totals and charts of the last `monthCount` calendar months, including the current one. */
export function PeriodReport({ monthCount }: { monthCount: number }): ReactElement {
  const { t } = useTranslation();
  const { currency: accountCurrency, timeZone } = useAccount();
  const firstMonth = addMonths(getMonthStart(useToday()), 1 - monthCount);
  const months = Array.from({ length: monthCount }, (_, index) => addMonths(firstMonth, index));
  const report = useCacheQuery({
    key: ["report", firstMonth, accountCurrency, timeZone],
    tables: ["client", "ledgerEntry", "booking", "quotation"],
    read: (connection) => readReport(connection, firstMonth, { currency: accountCurrency, timeZone }),
    keepsPreviousResult: true,
  });

  return (
    <QueryView query={report}>
      {({ currencies, bookingCounts, acceptedQuotationCounts }) => (
        <>
          {currencies.map(({ currency, received, pending }) => (
            <Stack key={currency}>
              <SummaryCard
                status={t("reports.receivedSince", { date: formatDate(firstMonth, "long") })}
                amount={formatMoney(sumMonths(received, months), currency)}
              >
                <AppText color="cream">
                  {t("reports.pending", { amount: formatMoney(pending, currency) })}
                </AppText>
              </SummaryCard>
              <MonthlyBarChart
                title={t("khata.client.chart")}
                months={months}
                getValue={(month) => sumMonths(received, [month])}
                formatValue={(amount) => formatMoney(amount, currency)}
              />
            </Stack>
          ))}
          <Card>
            <DetailLine label={t("reports.bookings")} value={String(sumMonths(bookingCounts, months))} />
            <DetailLine
              label={t("reports.accepted")}
              value={String(sumMonths(acceptedQuotationCounts, months))}
            />
          </Card>
          <MonthlyBarChart
            title={t("reports.bookingsChart")}
            months={months}
            getValue={(month) => sumMonths(bookingCounts, [month])}
            formatValue={String}
          />
          <MonthlyBarChart
            title={t("reports.acceptedChart")}
            months={months}
            getValue={(month) => sumMonths(acceptedQuotationCounts, [month])}
            formatValue={String}
          />
        </>
      )}
    </QueryView>
  );
}
