import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useSubmitVerification } from "@/api/verification";
import { AppText } from "@/components/AppText";
import { FormScreen } from "@/components/form/FormScreen";
import { PhotosField } from "@/components/form/PhotosField";
import { Notice } from "@/components/Notice";
import { useAccount } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import type { ScreenProps } from "@/navigation/types";
import { showToast } from "@/stores/toast";
import { type FormPhoto, uploadedPhotos } from "@/utils/photos";

const MAX_DOCUMENT_COUNT = 4;

const schema = z.object({ documentIds: uploadedPhotos(1) });

export default function VerificationFormScreen({
  navigation,
  route,
}: ScreenProps<"VerificationForm">): ReactElement {
  const { t } = useTranslation();
  const { kind } = route.params;
  const { country } = useAccount();
  const submitVerification = useSubmitVerification();
  const form = useAppForm({
    defaultValues: { documentIds: [] as FormPhoto[] },
    schema,
    save: ({ documentIds }) => submitVerification.mutateAsync({ kind, documentIds }),
    onSaved: () => {
      showToast(t("verification.sent"));
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t(`verification.${kind}.title`)} submitLabel={t("verification.send")}>
      <AppText>
        {t(`verification.${kind}.documents.${country === "IN" || country === "PK" ? country : "other"}`)}
      </AppText>
      <PhotosField
        label={t("verification.photos")}
        hint={t("verification.photosHint")}
        purpose="verification"
        maxCount={MAX_DOCUMENT_COUNT}
        {...form.bindField("documentIds")}
      />
      <Notice icon="lock-closed" message={t("verification.privacy")} />
    </FormScreen>
  );
}
