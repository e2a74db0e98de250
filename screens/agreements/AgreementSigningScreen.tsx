import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { type Agreement, useAgreement, useSignAgreement } from "@/api/agreements";
import { AgreementText } from "@/components/agreements/AgreementText";
import { SignatureField } from "@/components/agreements/SignatureField";
import { AppText } from "@/components/AppText";
import { FormLoader } from "@/components/form/FormLoader";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { SummaryCard } from "@/components/SummaryCard";
import { useAppForm } from "@/hooks/useAppForm";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { requiredText, withErrorCode } from "@/utils/validation";

const schema = z.object({
  signerName: requiredText(),
  signature: z.string().min(1, withErrorCode("empty_signature")),
});

function SigningForm({ agreement }: { agreement: Agreement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signAgreement = useSignAgreement(agreement.id);
  const [isDrawing, setIsDrawing] = useState(false);
  const form = useAppForm({
    defaultValues: { signerName: agreement.clientName, signature: "" },
    schema,
    save: (output) => signAgreement.mutateAsync({ ...output, updatedAt: agreement.updatedAt }),
    onSaved: () => {
      getServices().system.playHaptic("success");
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t("agreements.signHere")}
      submitLabel={t("agreements.signing.submit")}
      isScrollLocked={isDrawing}
    >
      <SummaryCard status={t("agreements.signing.readFirst")} title={agreement.title} />
      <AgreementText agreement={agreement} />
      <TextField
        label={t("agreements.signing.name")}
        autoCapitalize="words"
        {...form.bindField("signerName")}
      />
      <SignatureField
        label={t("agreements.signing.draw")}
        onDrawingChange={setIsDrawing}
        {...form.bindField("signature")}
      />
      <AppText variant="secondary" color="secondary">
        {t("agreements.signing.consent")}
      </AppText>
    </FormScreen>
  );
}

/** The owner hands the phone over, so the screen speaks to the signer. */
export default function AgreementSigningScreen({ route }: ScreenProps<"AgreementSigning">): ReactElement {
  const { t } = useTranslation();
  return (
    <FormLoader title={t("agreements.signHere")} query={useAgreement(route.params.agreementId)}>
      {(agreement) => <SigningForm key={agreement.updatedAt} agreement={agreement} />}
    </FormLoader>
  );
}
