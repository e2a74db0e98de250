import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type Agreement, useAgreement } from "@/api/agreements";
import { AgreementFooter, AgreementMenu } from "@/components/agreements/AgreementControls";
import { AgreementHistory, SignatureCard } from "@/components/agreements/AgreementEvidence";
import { AgreementText } from "@/components/agreements/AgreementText";
import { useAgreementActions } from "@/components/agreements/useAgreementActions";
import { Body } from "@/components/layout/Body";
import { Screen } from "@/components/layout/Screen";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/states/QueryView";
import { SummaryCard } from "@/components/SummaryCard";
import type { ScreenProps } from "@/navigation/types";
import { getFieldLabel } from "@/utils/agreements/fields";
import { joinParts } from "@/utils/text";

interface AgreementDetailsProps {
  agreement: Agreement;
  onRefresh: () => Promise<unknown>;
}

function AgreementDetails({ agreement, onRefresh }: AgreementDetailsProps): ReactElement {
  const { t } = useTranslation();
  const actions = useAgreementActions(agreement);
  const { status, isImported, unfilledPlaceholders } = agreement;
  const isOpened = agreement.history.at(-1)?.kind === "opened";
  return (
    <>
      <Body onRefresh={onRefresh}>
        <SummaryCard
          status={joinParts(t(`agreements.statuses.${status}`), isOpened && t("agreements.events.opened"))}
          title={agreement.clientName}
          detail={agreement.title}
        />
        {isImported && (
          <Notice tone="info" title={t("agreements.imported")} message={t("agreements.importedMessage")} />
        )}
        {unfilledPlaceholders.length > 0 && (
          <Notice
            tone="warning"
            title={t("agreements.unfilled")}
            message={joinParts(...unfilledPlaceholders.map((name) => getFieldLabel(name)))}
          />
        )}
        {status === "signed" && <SignatureCard agreement={agreement} />}
        <AgreementText agreement={agreement} />
        <AgreementHistory agreement={agreement} />
        <AgreementMenu agreement={agreement} actions={actions} />
      </Body>
      <AgreementFooter agreement={agreement} actions={actions} />
    </>
  );
}

export default function AgreementScreen({ route, navigation }: ScreenProps<"Agreement">): ReactElement {
  const { t } = useTranslation();
  const { agreementId } = route.params;
  const query = useAgreement(agreementId);
  const isEditable = query.data?.status === "draft" && !query.data.isImported;
  const openForm = (): void => navigation.navigate("AgreementForm", { agreementId });
  return (
    <Screen
      title={t("agreements.singular")}
      action={isEditable ? { icon: "create-outline", label: t("common.edit"), onPress: openForm } : undefined}
    >
      <QueryView query={query}>
        {(agreement) => <AgreementDetails agreement={agreement} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
