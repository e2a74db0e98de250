import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/Button";
import { Columns } from "@/components/layout/Columns";
import { Footer } from "@/components/layout/Footer";
import type { QuotationActions } from "@/components/quotations/useQuotationActions";
import { useToday } from "@/hooks/useAccount";
import { useRecord } from "@/sync/hooks";
import { getQuotationStatus, type Quotation } from "@/utils/quotations/quotation";

interface QuotationFooterProps {
  quotation: Quotation;
  actions: QuotationActions;
}

/** "Share PDF", and the next step for the quotation's status. */
export function QuotationFooter({ quotation, actions }: QuotationFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getQuotationStatus(quotation, useToday());
  const { data: project } = useRecord("project", quotation.projectId);
  const { sharePdf, shareLink, setUpProject } = actions;

  function getNextStep(): ButtonProps | null {
    if (quotation.isImported) return null;
    if (status === "draft" || status === "sent") {
      return {
        label: t("quotations.actions.shareLink"),
        onPress: shareLink.run,
        isBusy: shareLink.isRunning,
      };
    }
    if (status !== "accepted") {
      const onPress = (): void => navigation.navigate("QuotationForm", { quotationId: quotation.id });
      return { label: t("quotations.actions.offerAgain"), onPress };
    }
    if (project && quotation.chargedAt) {
      const onPress = (): void => navigation.navigate("Project", { projectId: project.id });
      return { label: t("quotations.actions.openProject"), onPress };
    }
    return {
      label: t("quotations.actions.setUp"),
      onPress: setUpProject.run,
      isBusy: setUpProject.isRunning,
    };
  }

  const nextStep = getNextStep();
  return (
    <Footer>
      <Columns>
        <Button
          variant={nextStep ? "secondary" : "primary"}
          label={t("quotations.actions.sharePdf")}
          onPress={sharePdf.run}
          isBusy={sharePdf.isRunning}
        />
        {nextStep && <Button {...nextStep} />}
      </Columns>
    </Footer>
  );
}
