import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import {
  type Agreement,
  useDeleteAgreement,
  useRevokeAgreementLink,
  useSendAgreement,
} from "@/api/agreements";
import { useAccount } from "@/hooks/useAccount";
import { type Action, useAction } from "@/hooks/useAction";
import { useSharePdf } from "@/hooks/useSharePdf";
import { getTranslator } from "@/locales/i18n";
import { getServices } from "@/services/registry";
import { confirmAction } from "@/stores/dialog";
import { buildAgreementPdf } from "@/utils/pdf/agreementDocument";

export type AgreementActions = Record<"shareLink" | "sharePdf" | "revokeLink" | "remove", Action<[]>>;

export function useAgreementActions(agreement: Agreement): AgreementActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const owner = useAccount();
  const shareDocument = useSharePdf();
  const sendAgreement = useSendAgreement(agreement.id);
  const revokeLink = useRevokeAgreementLink(agreement.id);
  const deleteAgreement = useDeleteAgreement(agreement.id);
  const isSigned = agreement.status === "signed";

  return {
    shareLink: useAction(async () => {
      const { linkUrl } = await sendAgreement.mutateAsync();
      const translate = getTranslator(agreement.language);
      const key = isSigned ? "agreements.share.signedCopy" : "agreements.share.toSign";
      await getServices().share.shareText(`${translate(key, { name: owner.name })}\n${linkUrl}`);
    }),
    sharePdf: useAction(() =>
      shareDocument(buildAgreementPdf(agreement), `${agreement.clientName} ${agreement.title}`),
    ),
    revokeLink: useAction(async () => {
      const isConfirmed = await confirmAction({
        title: t("agreements.revoke.question"),
        message: t(isSigned ? "agreements.revoke.signedMessage" : "agreements.revoke.message"),
        confirmLabel: t("agreements.revoke.label"),
        isDestructive: true,
      });
      if (isConfirmed) await revokeLink.mutateAsync();
    }),
    remove: useAction(async () => {
      const isConfirmed = await confirmAction({
        title: t("agreements.remove.question"),
        message: t("agreements.remove.message"),
        confirmLabel: t("common.delete"),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteAgreement.mutateAsync();
      navigation.goBack();
    }),
  };
}
