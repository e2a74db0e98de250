import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Stack } from "@/components/layout/Stack";
import { Row } from "@/components/Row";
import { StatusPill, type Tone } from "@/components/StatusPill";
import { SyncStatusMark } from "@/components/sync/SyncStatusMark";
import type { QuotationSummary } from "@/hooks/useQuotationSummaries";
import type { RecordSyncStatus } from "@/sync/hooks";
import { formatMoney } from "@/utils/money";
import { formatQuotationNumber } from "@/utils/quotations/quotation";
import { isolateLeftToRight, joinParts } from "@/utils/text";

interface QuotationRowProps {
  quotation: QuotationSummary;
  syncStatus?: RecordSyncStatus;
}

const TONES = {
  draft: "neutral",
  sent: "info",
  opened: "info",
  changeRequested: "warning",
  accepted: "success",
  declined: "error",
  expired: "neutral",
  imported: "neutral",
} satisfies Record<string, Tone>;

/** The status, refined by what the client has done with a sent quotation. */
function getStage({ status, isImported, changeRequestedAt, openedAt }: QuotationSummary): keyof typeof TONES {
  if (isImported) return "imported";
  if (status !== "sent") return status;
  if (changeRequestedAt) return "changeRequested";
  return openedAt ? "opened" : "sent";
}

export function QuotationRow({ quotation, syncStatus }: QuotationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, number, title, clientName, total, currency } = quotation;
  const stage = getStage(quotation);
  const reference = joinParts(formatQuotationNumber(number), title && clientName);
  return (
    <Row
      title={title || clientName}
      subtitle={syncStatus ? <SyncStatusMark status={syncStatus} /> : reference}
      trailing={
        <Stack gap="xs" style={styles.figures}>
          <AppText variant="label" isTabular>
            {isolateLeftToRight(formatMoney(total, currency))}
          </AppText>
          <StatusPill label={t(`quotations.statuses.${stage}`)} tone={TONES[stage]} />
        </Stack>
      }
      hasChevron={false}
      onPress={() => navigation.navigate("Quotation", { quotationId: id })}
    />
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: "flex-end" },
});
