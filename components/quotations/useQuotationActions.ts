import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ApiError, UserCancelledError } from "@/api/errors";
import {
  recordQuotationAcceptance,
  revokeQuotationLink,
  sendQuotation,
  setUpQuotationProject,
} from "@/api/quotations";
import { languageNames, languages } from "@/constants/languages";
import { saveWithClashWarning } from "@/hooks/clashWarning";
import { useAccount } from "@/hooks/useAccount";
import { type Action, useAction } from "@/hooks/useAction";
import { useSharePdf } from "@/hooks/useSharePdf";
import { getTranslator } from "@/locales/i18n";
import { getServices } from "@/services/registry";
import { chooseAction, confirmAction } from "@/stores/dialog";
import { showToast } from "@/stores/toast";
import { useRecord } from "@/sync/hooks";
import { listOperations } from "@/sync/outbox";
import { queueDelete, readCache, syncNow } from "@/sync/session";
import { formatMoney } from "@/utils/money";
import { buildQuotationPdf } from "@/utils/pdf/quotationDocument";
import { formatQuotationNumber, type Quotation } from "@/utils/quotations/quotation";

export type QuotationActions = Record<
  "sharePdf" | "shareLink" | "markSent" | "recordAcceptance" | "setUpProject" | "revokeLink" | "remove",
  Action<[]>
>;

/** Sends `request` once the server has every edit of the quotation, then pulls its effect. */
async function requestAfterSync<Result>(
  id: string,
  request: (id: string) => Promise<Result>,
): Promise<Result> {
  const isSynced = await syncNow();
  const operations = await readCache(listOperations);
  if (!isSynced || operations.some((operation) => operation.recordId === id)) {
    const code = isSynced ? "quotation_not_synced" : "quotation_needs_connection";
    throw new ApiError(0, { code, message: `Quotation ${id} is not synced` });
  }
  const result = await request(id);
  await syncNow();
  return result;
}

export function useQuotationActions(quotation: Quotation): QuotationActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const owner = useAccount();
  const shareDocument = useSharePdf();
  const client = useRecord("client", quotation.clientId).data ?? { name: "", phone: null };
  const { id, revision } = quotation;

  async function requireConfirmation(question: "accept" | "setUp" | "revoke" | "delete"): Promise<void> {
    const values = { name: client.name, total: formatMoney(quotation.total, quotation.currency) };
    const isConfirmed = await confirmAction({
      title: t(`quotations.questions.${question}.title`, values),
      message: t(`quotations.questions.${question}.message`, values),
      confirmLabel: t(`quotations.questions.${question}.confirm`),
      isDestructive: question === "revoke" || question === "delete",
    });
    if (!isConfirmed) throw new UserCancelledError();
  }

  return {
    sharePdf: useAction(async () => {
      const choices = [...new Set([quotation.language, ...languages])];
      const language = await chooseAction({
        title: t("quotations.actions.pdfLanguage"),
        actions: choices.map((value) => ({ value, label: languageNames[value], icon: "document-text" })),
      });
      if (!language) return;
      const reference =
        formatQuotationNumber(quotation.number) ?? getTranslator(language)("quotations.singular");
      await shareDocument(
        buildQuotationPdf({ quotation, client, owner, language }),
        `${reference} ${client.name}`,
      );
    }),
    shareLink: useAction(async () => {
      const url = await requestAfterSync(id, sendQuotation);
      const values = { client: client.name, owner: owner.name, url };
      await getServices().share.shareText(
        getTranslator(quotation.language)("quotations.shareMessage", values),
      );
    }),
    markSent: useAction(() => requestAfterSync(id, sendQuotation)),
    recordAcceptance: useAction(async () => {
      await requireConfirmation("accept");
      await requestAfterSync(id, () => recordQuotationAcceptance(id, revision));
      getServices().system.playHaptic("success");
    }),
    setUpProject: useAction(async () => {
      if (!quotation.chargedAt) await requireConfirmation("setUp");
      const projectId = await saveWithClashWarning((saveAnyway) =>
        requestAfterSync(id, () => setUpQuotationProject(id, saveAnyway)),
      );
      navigation.navigate("Project", { projectId });
    }),
    revokeLink: useAction(async () => {
      await requireConfirmation("revoke");
      await revokeQuotationLink(id);
      await syncNow();
      showToast(t("quotations.actions.revoked"));
    }),
    remove: useAction(async () => {
      await requireConfirmation("delete");
      await queueDelete("quotation", id);
      navigation.goBack();
    }),
  };
}
