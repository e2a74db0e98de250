import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Agreement } from "@/api/agreements";
import type { AgreementActions } from "@/components/agreements/useAgreementActions";
import { Button } from "@/components/Button";
import { Columns } from "@/components/layout/Columns";
import { Footer } from "@/components/layout/Footer";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";

interface AgreementControlsProps {
  agreement: Agreement;
  actions: AgreementActions;
}

/** The next step: fill in the blanks, get a signature, or share the signed copy. */
export function AgreementFooter({ agreement, actions }: AgreementControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: agreementId, status, isImported, unfilledPlaceholders } = agreement;
  const pdfButton = {
    label: t("agreements.sharePdf"),
    onPress: actions.sharePdf.run,
    isBusy: actions.sharePdf.isRunning,
  };
  const linkButton = {
    label: t("agreements.shareLink"),
    onPress: actions.shareLink.run,
    isBusy: actions.shareLink.isRunning,
  };

  function renderButtons(): ReactElement {
    if (isImported) return <Button {...pdfButton} />;
    if (unfilledPlaceholders.length > 0) {
      return (
        <Button
          label={t("agreements.fillBlanks")}
          onPress={() => navigation.navigate("AgreementForm", { agreementId })}
        />
      );
    }
    if (status === "signed") {
      return (
        <Columns>
          <Button variant="secondary" {...linkButton} />
          <Button {...pdfButton} />
        </Columns>
      );
    }
    return (
      <Columns>
        <Button
          variant="secondary"
          label={t("agreements.signHere")}
          onPress={() => navigation.navigate("AgreementSigning", { agreementId })}
        />
        <Button {...linkButton} />
      </Columns>
    );
  }

  return <Footer>{renderButtons()}</Footer>;
}

export function AgreementMenu({ agreement, actions }: AgreementControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, isImported, linkUrl, clientId, quotationId } = agreement;
  const isSigned = status === "signed";
  return (
    <RowGroup>
      <Row
        icon="wallet"
        title={t("agreements.openKhata")}
        onPress={() => navigation.navigate("KhataClient", { clientId })}
      />
      {quotationId && (
        <Row
          icon="document-text"
          title={t("agreements.openQuotation")}
          onPress={() => navigation.navigate("Quotation", { quotationId })}
        />
      )}
      {!isSigned && !isImported && (
        <Row
          icon="print"
          title={t("agreements.sharePdf")}
          onPress={actions.sharePdf.run}
          hasChevron={false}
        />
      )}
      {linkUrl && (
        <Row
          icon="unlink"
          title={t("agreements.revoke.label")}
          onPress={actions.revokeLink.run}
          isDestructive
          hasChevron={false}
        />
      )}
      {(!isSigned || isImported) && (
        <Row
          icon="trash"
          title={t("agreements.remove.label")}
          onPress={actions.remove.run}
          isDestructive
          hasChevron={false}
        />
      )}
    </RowGroup>
  );
}
