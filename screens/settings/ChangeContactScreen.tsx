import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { CodeRequest } from "@/api/auth";
import { requestContactCode, useConfirmContact } from "@/api/settings";
import { AppText } from "@/components/AppText";
import { CodeField, codeSchema } from "@/components/auth/CodeField";
import { IdentifierField } from "@/components/auth/IdentifierField";
import { ResendCodeButton } from "@/components/auth/ResendCodeButton";
import { FormScreen } from "@/components/form/FormScreen";
import type { Country } from "@/constants/countries";
import { useAccount } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import type { ScreenProps } from "@/navigation/types";
import { isolateLeftToRight } from "@/utils/text";
import { requiredText } from "@/utils/validation";

const MAX_IDENTIFIER_LENGTH = 254;

const identifierFormSchema = z.object({ identifier: requiredText(MAX_IDENTIFIER_LENGTH) });
const codeFormSchema = z.object({ identifier: z.string(), code: codeSchema });

interface CodeStepProps {
  title: string;
  request: CodeRequest;
  country: Country;
  onBack: () => void;
}

function CodeStep({ title, request, country, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { identifier } = request;
  const form = useAppForm({
    defaultValues: { identifier, code: "" },
    schema: codeFormSchema,
    save: useConfirmContact().mutateAsync,
    onSaved: useCloseAfterSave(),
  });

  return (
    <FormScreen form={{ ...form, isDirty: false }} title={title} isModal={false} onBack={onBack}>
      <AppText color="secondary">
        {t("auth.codeSentTo", { identifier: isolateLeftToRight(identifier) })}
      </AppText>
      <CodeField {...form.bindField("code")} onComplete={form.submit} />
      <ResendCodeButton
        initialDelaySeconds={request.resendAfterSeconds}
        requestCode={() => requestContactCode(identifier, country)}
      />
    </FormScreen>
  );
}

export default function ChangeContactScreen({ route }: ScreenProps<"ChangeContact">): ReactElement {
  const { t } = useTranslation();
  const { kind } = route.params;
  const account = useAccount();
  const current = account[kind];
  const [country, setCountry] = useState<Country>(account.country);
  const [request, setRequest] = useState<CodeRequest | null>(null);
  const form = useAppForm({
    defaultValues: { identifier: "" },
    schema: identifierFormSchema,
    save: ({ identifier }) => requestContactCode(identifier, country),
    onSaved: setRequest,
  });
  const title = t(`auth.${kind}`);

  if (request)
    return <CodeStep title={title} request={request} country={country} onBack={() => setRequest(null)} />;
  return (
    <FormScreen form={form} title={title} submitLabel={t("auth.sendCode")}>
      <AppText color="secondary">
        {current
          ? t("settings.contact.replace", { identifier: isolateLeftToRight(current) })
          : t("settings.contact.add")}
      </AppText>
      <IdentifierField
        label={t(`settings.contact.${kind}`)}
        kind={kind}
        country={country}
        onCountryChange={setCountry}
        onSubmitEditing={form.submit}
        {...form.bindField("identifier")}
      />
    </FormScreen>
  );
}
