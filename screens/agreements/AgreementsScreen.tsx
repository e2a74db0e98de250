import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { type AgreementStatus, type AgreementSummary, useAgreements } from "@/api/agreements";
import { AppText } from "@/components/AppText";
import { FilterChips } from "@/components/ChipRow";
import { FloatingButton } from "@/components/FloatingButton";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { Toolbar } from "@/components/layout/Toolbar";
import { Row } from "@/components/Row";
import { EmptyState, NoMatchesState } from "@/components/states/EmptyState";
import { StatusPill, type Tone } from "@/components/StatusPill";
import { useAccount, useToday } from "@/hooks/useAccount";
import type { ScreenProps } from "@/navigation/types";
import { formatRelativeDate } from "@/utils/dateFormat";
import { getLocalDate } from "@/utils/dates";
import { joinParts } from "@/utils/text";

const STATUSES: AgreementStatus[] = ["draft", "sent", "signed"];
const STATUS_TONES: Record<AgreementStatus, Tone> = { draft: "neutral", sent: "warning", signed: "success" };

function AgreementRow({ agreement }: { agreement: AgreementSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useAccount();
  const today = useToday();
  const { id, status, isImported } = agreement;
  const date = formatRelativeDate(getLocalDate(agreement.createdAt, timeZone), today, "short");
  return (
    <Row
      title={agreement.clientName}
      subtitle={
        <>
          <AppText variant="secondary" color="secondary">
            {agreement.title}
          </AppText>
          <AppText variant="secondary" color="secondary">
            {joinParts(date, isImported && t("agreements.imported"))}
          </AppText>
        </>
      }
      hasChevron={false}
      trailing={<StatusPill tone={STATUS_TONES[status]} label={t(`agreements.statuses.${status}`)} />}
      onPress={() => navigation.navigate("Agreement", { agreementId: id })}
    />
  );
}

export default function AgreementsScreen({ navigation }: ScreenProps<"Agreements">): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<AgreementStatus | null>(null);
  const agreements = useAgreements(status);
  const hasAgreements = status !== null || Boolean(agreements.data?.pages[0]?.items.length);
  const createAction = { label: t("agreements.create"), onPress: () => navigation.navigate("AgreementForm") };
  const templatesAction = {
    label: t("agreements.templates.title"),
    onPress: () => navigation.navigate("AgreementTemplates"),
  };
  const statusOptions = STATUSES.map((value) => ({ value, label: t(`agreements.statuses.${value}`) }));

  return (
    <Screen title={t("agreements.title")} action={{ icon: "documents-outline", ...templatesAction }}>
      {hasAgreements && (
        <Toolbar>
          <FilterChips
            options={[{ value: null, label: t("common.all") }, ...statusOptions]}
            value={status}
            onChange={setStatus}
          />
        </Toolbar>
      )}
      <PagedList
        layout="rows"
        query={agreements}
        getKey={(agreement) => agreement.id}
        renderItem={(agreement) => <AgreementRow agreement={agreement} />}
        empty={
          status ? (
            <NoMatchesState onClear={() => setStatus(null)} />
          ) : (
            <EmptyState
              icon="create"
              title={t("agreements.emptyTitle")}
              message={t("agreements.emptyMessage")}
              action={createAction}
            />
          )
        }
      />
      {hasAgreements && <FloatingButton {...createAction} />}
    </Screen>
  );
}
