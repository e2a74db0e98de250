import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { EventRow } from "@/components/bookings/EventRow";
import { Card } from "@/components/Card";
import { DetailLine, Divider } from "@/components/DetailLine";
import { Stack } from "@/components/layout/Stack";
import { RowGroup } from "@/components/RowGroup";
import { useLanguage } from "@/hooks/useLanguage";
import { formatMoney, groupDigits } from "@/utils/money";
import { type AmountLine, listAdjustmentLines, listInstalmentLines } from "@/utils/quotations/lines";
import type { Quotation } from "@/utils/quotations/quotation";
import { isolateLeftToRight } from "@/utils/text";

/** What the client is offered: items, payments, events and terms. */
export function QuotationOffer({ quotation }: { quotation: Quotation }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { items, instalments, events, terms, total, currency } = quotation;
  const itemLines = items.map(({ description, details, qty, unitPrice }) => ({
    label: qty > 1 ? `${description} × ${qty}` : description,
    detail: details,
    amount: qty * unitPrice,
  }));
  return (
    <>
      <TitledCard title={t("quotations.items")}>
        <AmountLines lines={itemLines} currency={currency} />
        <Divider />
        <AmountLines lines={listAdjustmentLines(quotation, language)} currency={currency} color="secondary" />
        <DetailLine label={t("quotations.total")} value={formatMoney(total, currency)} isTotal />
      </TitledCard>
      {instalments.length > 0 && (
        <TitledCard title={t("quotations.payments")}>
          <AmountLines lines={listInstalmentLines(quotation, language)} currency={currency} />
        </TitledCard>
      )}
      {events.length > 0 && (
        <RowGroup>
          {events.map((event, index) => (
            <EventRow key={index} event={event} />
          ))}
        </RowGroup>
      )}
      {terms !== "" && (
        <TitledCard title={t("quotations.terms")}>
          <AppText align="script">{terms}</AppText>
        </TitledCard>
      )}
    </>
  );
}

function TitledCard({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <AppText role="heading" variant="caption" color="secondary">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

interface AmountLinesProps {
  lines: AmountLine[];
  currency: string;
  color?: "secondary";
}

function AmountLines({ lines, currency, color }: AmountLinesProps): ReactElement[] {
  return lines.map(({ label, detail, amount }, index) => (
    <Stack key={index} gap="none">
      <DetailLine
        label={label}
        value={isolateLeftToRight(`${amount < 0 ? "− " : ""}${groupDigits(amount, currency)}`)}
        color={color}
      />
      {detail ? (
        <AppText variant="secondary" color="secondary">
          {detail}
        </AppText>
      ) : null}
    </Stack>
  ));
}
