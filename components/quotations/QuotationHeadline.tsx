import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { SummaryCard } from "@/components/SummaryCard";
import { useAccount, useToday } from "@/hooks/useAccount";
import { useRecord, useSyncStatuses } from "@/sync/hooks";
import { formatDate, formatDateTime, formatTimeAgo } from "@/utils/dateFormat";
import { formatMoney } from "@/utils/money";
import { formatQuotationNumber, getQuotationStatus, type Quotation } from "@/utils/quotations/quotation";
import { joinParts } from "@/utils/text";

/** The emerald card, and whatever the owner must know before acting on the quotation. */
export function QuotationHeadline({ quotation }: { quotation: Quotation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useAccount();
  const status = getQuotationStatus(quotation, useToday());
  const syncStatus = useSyncStatuses("quotation")[quotation.id];
  const { data: client } = useRecord("client", quotation.clientId);
  const { data: original } = useRecord("quotation", quotation.copiedFromId);
  const { openedAt, answeredAt, acceptedBy, clientMessage, revision, isImported } = quotation;

  function describeActivity(): string | null {
    if (syncStatus === "pending") return t("sync.status.pending");
    if (isImported) return t("quotations.statuses.imported");
    if (answeredAt) return formatDateTime(answeredAt, timeZone, "short");
    if (status !== "sent") return null;
    if (!quotation.publicToken) return t("quotations.detail.linkWithdrawn");
    if (!openedAt) return t("quotations.detail.notOpened");
    const time = formatTimeAgo(openedAt, timeZone).replace(/^[A-Z]/, (letter) => letter.toLowerCase());
    return t("quotations.detail.opened", { time });
  }

  function describeStanding(): string {
    if (status !== "accepted")
      return t("quotations.validUntilDate", { date: formatDate(quotation.validUntil, "long") });
    return acceptedBy
      ? t("quotations.detail.acceptedBy", { name: acceptedBy })
      : t("quotations.detail.recorded");
  }

  return (
    <>
      <SummaryCard
        status={joinParts(t(`quotations.statuses.${status}`), describeActivity())}
        title={quotation.title || client?.name}
        detail={joinParts(describeStanding(), revision > 1 && t("quotations.revision", { number: revision }))}
        amount={formatMoney(quotation.total, quotation.currency)}
      />
      {syncStatus === "rejected" && (
        <Notice
          tone="error"
          message={t("quotations.detail.rejected")}
          action={{ label: t("sync.issues.review"), onPress: () => navigation.navigate("SyncIssues") }}
        />
      )}
      {clientMessage && (
        <Notice
          tone="warning"
          icon="chatbubble-ellipses"
          title={t(
            status === "declined" ? "quotations.detail.declineReason" : "quotations.detail.changeRequest",
          )}
          message={clientMessage}
        />
      )}
      {original && status === "draft" && (
        <Notice
          message={t("quotations.detail.copyNotice", { number: formatQuotationNumber(original.number) })}
        />
      )}
      {isImported && <Notice message={t("quotations.detail.importedNotice")} />}
    </>
  );
}
