import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { CodeRequest } from "@/api/auth";
import { deleteAccount, requestDeletionCode } from "@/api/deletion";
import { AppText } from "@/components/AppText";
import { CodeField, codeSchema } from "@/components/auth/CodeField";
import { ResendCodeButton } from "@/components/auth/ResendCodeButton";
import { FormScreen } from "@/components/form/FormScreen";
import { Notice } from "@/components/Notice";
import { useAccount } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { showToast } from "@/stores/toast";
import { isolateLeftToRight } from "@/utils/text";

const schema = z.object({ code: codeSchema });

/** An autofilled code does not submit this form: deleting takes a press. */
export function DeletionCodeStep({
  request,
  onBack,
}: {
  request: CodeRequest;
  onBack: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { id: userId } = useAccount();
  const { identifier } = request;
  const form = useAppForm({
    defaultValues: { code: "" },
    schema,
    save: ({ code }) => deleteAccount(userId, identifier, code),
    onSaved: () => showToast(t("deletion.deleted")),
  });
  return (
    <FormScreen
      form={{ ...form, isDirty: false }}
      title={t("settings.deleteAccount")}
      submitLabel={t("deletion.confirm")}
      isDestructive
      isModal={false}
      onBack={onBack}
    >
      <Notice tone="warning" message={t("deletion.warning")} />
      <AppText role="heading" variant="cardTitle">
        {t("deletion.enterCode")}
      </AppText>
      <AppText color="secondary">
        {t("auth.codeSentTo", { identifier: isolateLeftToRight(identifier) })}
      </AppText>
      <CodeField {...form.bindField("code")} />
      <ResendCodeButton
        initialDelaySeconds={request.resendAfterSeconds}
        requestCode={() => requestDeletionCode(identifier)}
      />
    </FormScreen>
  );
}
