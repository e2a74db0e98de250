import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { CodeRequest } from "@/api/auth";
import { shareBackup } from "@/api/backups";
import { requestDeletionCode } from "@/api/deletion";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DeletionCodeStep } from "@/components/deletion/DeletionCodeStep";
import { ChoiceField } from "@/components/form/ChoiceField";
import { FormScreen } from "@/components/form/FormScreen";
import { Notice } from "@/components/Notice";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { useAppForm } from "@/hooks/useAppForm";
import { isolateLeftToRight } from "@/utils/text";

const schema = z.object({ identifier: z.string() });

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { phone, email } = useAccount();
  const identifiers = [phone, email].filter((identifier) => identifier !== null);
  const [request, setRequest] = useState<CodeRequest | null>(null);
  const backup = useAction(shareBackup);
  const form = useAppForm({
    defaultValues: { identifier: identifiers[0] ?? "" },
    schema,
    save: ({ identifier }) => requestDeletionCode(identifier),
    onSaved: setRequest,
  });

  if (request) return <DeletionCodeStep request={request} onBack={() => setRequest(null)} />;
  return (
    <FormScreen
      form={{ ...form, isDirty: false }}
      title={t("settings.deleteAccount")}
      submitLabel={t("auth.sendCode")}
      isModal={false}
    >
      <Notice tone="warning" message={t("deletion.warning")} />
      {(["erased", "retained"] as const).map((section) => (
        <Card key={section}>
          <AppText role="heading" variant="cardTitle">
            {t(`deletion.${section}.heading`)}
          </AppText>
          <AppText color="secondary">{t(`deletion.${section}.text`)}</AppText>
        </Card>
      ))}
      <Button
        variant="secondary"
        icon="cloud-download"
        label={t("deletion.backup")}
        isBusy={backup.isRunning}
        onPress={() => backup.run()}
      />
      {identifiers.length > 1 && (
        <ChoiceField
          label={t("deletion.sendTo")}
          options={identifiers.map((value) => ({ value, label: isolateLeftToRight(value) }))}
          {...form.bindField("identifier")}
        />
      )}
    </FormScreen>
  );
}
