import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAgreement } from "@/api/agreements";
import { AgreementForm } from "@/components/agreements/AgreementForm";
import { FormLoader } from "@/components/form/FormLoader";
import { useLanguage } from "@/hooks/useLanguage";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { useRecord } from "@/sync/hooks";
import { getBuiltInTemplate } from "@/utils/agreements/templates";

function DraftForm({ agreementId }: { agreementId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t("agreements.edit");
  return (
    <FormLoader title={title} query={useAgreement(agreementId)}>
      {(agreement) => (
        <AgreementForm
          title={title}
          defaultValues={{ ...agreement, templateKey: null }}
          onSaved={() => navigation.goBack()}
        />
      )}
    </FormLoader>
  );
}

function NewAgreementForm({ route, navigation }: ScreenProps<"AgreementForm">): ReactElement {
  const { t } = useTranslation();
  const interfaceLanguage = useLanguage();
  const { clientId = null, quotationId = null } = route.params ?? {};
  const quotation = useRecord("quotation", quotationId);
  const title = t("agreements.create");
  const { language, ...template } = getBuiltInTemplate(
    "client",
    quotation.data?.language ?? interfaceLanguage,
  );

  const renderForm = (): ReactElement => (
    <AgreementForm
      title={title}
      defaultValues={{
        id: getServices().createId(),
        templateKey: "client",
        language,
        clientId,
        quotationId,
        title: template.title,
        templateBody: template.body,
        fieldValues: {},
      }}
      onSaved={({ id }) => navigation.replace("Agreement", { agreementId: id })}
    />
  );
  if (!quotationId) return renderForm();
  return (
    <FormLoader title={title} query={quotation}>
      {renderForm}
    </FormLoader>
  );
}

export default function AgreementFormScreen(props: ScreenProps<"AgreementForm">): ReactElement {
  const agreementId = props.route.params?.agreementId;
  return agreementId ? <DraftForm agreementId={agreementId} /> : <NewAgreementForm {...props} />;
}
