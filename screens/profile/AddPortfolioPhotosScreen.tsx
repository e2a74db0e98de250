import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useAddPortfolioPhotos } from "@/api/profile";
import { FormScreen } from "@/components/form/FormScreen";
import { PhotosField } from "@/components/form/PhotosField";
import { TextField } from "@/components/form/TextField";
import { useAppForm } from "@/hooks/useAppForm";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import { toFormPhotos, uploadedPhotos } from "@/utils/photos";
import { optionalText } from "@/utils/validation";

const MAX_PHOTO_COUNT = 12;

const schema = z.object({ mediaIds: uploadedPhotos(1), caption: optionalText() });

export default function AddPortfolioPhotosScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues: { mediaIds: toFormPhotos([]), caption: "" },
    schema,
    save: useAddPortfolioPhotos().mutateAsync,
    onSaved: useCloseAfterSave(),
  });

  return (
    <FormScreen form={form} title={t("profile.portfolio.add")}>
      <PhotosField
        label={t("profile.portfolio.photos")}
        hint={t("profile.portfolio.photosHint")}
        purpose="portfolio"
        maxCount={MAX_PHOTO_COUNT}
        {...form.bindField("mediaIds")}
      />
      <TextField
        label={t("profile.portfolio.caption")}
        isOptional
        placeholder={t("profile.portfolio.captionExample")}
        {...form.bindField("caption")}
      />
    </FormScreen>
  );
}
