import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Body } from "@/components/layout/Body";
import { Screen } from "@/components/layout/Screen";
import { QuotationFooter } from "@/components/quotations/QuotationFooter";
import { QuotationHeadline } from "@/components/quotations/QuotationHeadline";
import { QuotationMenu } from "@/components/quotations/QuotationMenu";
import { QuotationOffer } from "@/components/quotations/QuotationOffer";
import { useQuotationActions } from "@/components/quotations/useQuotationActions";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { QueryView } from "@/components/states/QueryView";
import type { ScreenProps } from "@/navigation/types";
import { useRecord } from "@/sync/hooks";
import { syncNow } from "@/sync/session";
import { formatQuotationNumber, isQuotationEditable, type Quotation } from "@/utils/quotations/quotation";

export default function QuotationScreen({ route, navigation }: ScreenProps<"Quotation">): ReactElement {
  const { t } = useTranslation();
  const { quotationId } = route.params;
  const query = useRecord("quotation", quotationId);
  const number = formatQuotationNumber(query.data?.number ?? null);
  const editAction = {
    icon: "create-outline",
    label: t("common.edit"),
    onPress: () => navigation.navigate("QuotationForm", { quotationId }),
  } as const;

  return (
    <Screen
      title={number ? t("quotations.numbered", { number }) : t("quotations.singular")}
      action={query.data && isQuotationEditable(query.data) ? editAction : undefined}
    >
      <QueryView query={query}>{(quotation) => <QuotationDetails quotation={quotation} />}</QueryView>
    </Screen>
  );
}

function QuotationDetails({ quotation }: { quotation: Quotation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useQuotationActions(quotation);
  const { id: quotationId, clientId } = quotation;
  return (
    <>
      <Body onRefresh={syncNow}>
        <QuotationHeadline quotation={quotation} />
        {quotation.status === "accepted" && !quotation.isImported && (
          <RowGroup>
            <Row
              icon="create"
              title={t("quotations.actions.makeAgreement")}
              subtitle={t("quotations.actions.makeAgreementHint")}
              onPress={() => navigation.navigate("AgreementForm", { quotationId, clientId })}
            />
          </RowGroup>
        )}
        <QuotationOffer quotation={quotation} />
        <QuotationMenu quotation={quotation} actions={actions} />
      </Body>
      <QuotationFooter quotation={quotation} actions={actions} />
    </>
  );
}
