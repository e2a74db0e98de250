import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getQuotationPreviewUrl } from "@/api/quotations";
import type { QuotationActions } from "@/components/quotations/useQuotationActions";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { useToday } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { getServices } from "@/services/registry";
import { useRecord } from "@/sync/hooks";
import { getQuotationStatus, type Quotation } from "@/utils/quotations/quotation";

interface QuotationMenuProps {
  quotation: Quotation;
  actions: QuotationActions;
}

/** The rows under a quotation: its related records, and the actions that the footer has no room for. */
export function QuotationMenu({ quotation, actions }: QuotationMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, clientId, publicToken, isImported } = quotation;
  const status = getQuotationStatus(quotation, useToday());
  const { data: client } = useRecord("client", clientId);
  const { data: project } = useRecord("project", quotation.projectId);
  const preview = useAction((token: string) => getServices().system.openUrl(getQuotationPreviewUrl(token)));

  return (
    <>
      <RowGroup>
        {client && (
          <Row
            icon="wallet"
            title={client.name}
            subtitle={t("khata.title")}
            onPress={() => navigation.navigate("KhataClient", { clientId })}
          />
        )}
        {project && (
          <Row
            icon="albums"
            title={project.title}
            subtitle={t("quotations.project")}
            onPress={() => navigation.navigate("Project", { projectId: project.id })}
          />
        )}
      </RowGroup>
      <RowGroup>
        {status === "draft" && !isImported && (
          <Row
            icon="paper-plane"
            title={t("quotations.actions.markSent")}
            subtitle={t("quotations.actions.markSentHint")}
            onPress={actions.markSent.run}
          />
        )}
        {status === "sent" && !isImported && (
          <Row
            icon="call"
            title={t("quotations.actions.recordAcceptance")}
            subtitle={t("quotations.actions.recordAcceptanceHint")}
            onPress={actions.recordAcceptance.run}
          />
        )}
        {status === "accepted" && !isImported && (
          <Row icon="link" title={t("quotations.actions.shareLink")} onPress={actions.shareLink.run} />
        )}
        {publicToken && (
          <Row icon="eye" title={t("quotations.actions.preview")} onPress={() => preview.run(publicToken)} />
        )}
        <Row
          icon="copy"
          title={t("quotations.actions.duplicate")}
          onPress={() => navigation.navigate("QuotationForm", { copiedQuotationId: id })}
        />
        {publicToken && (
          <Row
            icon="unlink"
            title={t("quotations.actions.revoke")}
            onPress={actions.revokeLink.run}
            isDestructive
          />
        )}
        {(status !== "accepted" || isImported) && (
          <Row icon="trash" title={t("common.delete")} onPress={actions.remove.run} isDestructive />
        )}
      </RowGroup>
    </>
  );
}
