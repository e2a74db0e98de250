import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { completeProfileSetup } from "@/api/profile";
import { AppText } from "@/components/AppText";
import { AmountField } from "@/components/form/AmountField";
import { FormScreen } from "@/components/form/FormScreen";
import { PhotosField } from "@/components/form/PhotosField";
import { TextField } from "@/components/form/TextField";
import { Stack } from "@/components/layout/Stack";
import { ProfileFields } from "@/components/profile/ProfileFields";
import { useAppForm } from "@/hooks/useAppForm";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { useAuth } from "@/stores/auth";
import { type FormPhoto, uploadedPhotos } from "@/utils/photos";
import { getCityCurrency, profileSchema, type ProfileValues } from "@/utils/profileForm";
import { optionalAmount, optionalText, withErrorCode } from "@/utils/validation";

const MAX_PHOTO_COUNT = 6;

interface SetupValues extends ProfileValues {
  portfolio: FormPhoto[];
  firstPackage: { id: string; title: string; price: string };
}

const firstPackageSchema = z
  .object({ id: z.string(), title: optionalText(), price: optionalAmount() })
  .refine(({ title, price }) => title !== "" || price === null, withErrorCode("required", ["title"]))
  .refine(({ title, price }) => title === "" || price !== null, withErrorCode("required", ["price"]))
  .transform(({ price, ...fields }) => (price === null ? null : { ...fields, price, items: [] }));

const schema = profileSchema.and(
  z
    .object({ portfolio: uploadedPhotos(), firstPackage: firstPackageSchema })
    .transform(({ portfolio, firstPackage }) => ({ portfolioMediaIds: portfolio, firstPackage })),
);

export default function ProfileSetupScreen({ route }: ScreenProps<"ProfileSetup">): ReactElement {
  const { t } = useTranslation();
  // An account that was created on a public profile page already has a name.
  const name = useAuth((state) => state.session?.user.name ?? "");
  const defaultValues: SetupValues = {
    ...route.params,
    name,
    logo: [],
    roles: [],
    location: null,
    dayRate: "",
    bio: "",
    skills: "",
    portfolio: [],
    firstPackage: { id: getServices().createId(), title: "", price: "" },
  };
  const form = useAppForm({
    defaultValues,
    schema,
    save: ({ portfolioMediaIds, firstPackage, ...profile }) =>
      completeProfileSetup({ profile, portfolioMediaIds, firstPackage }),
  });

  return (
    <FormScreen
      form={form}
      title={t("auth.step", { number: 3 })}
      submitLabel={t("profile.setup.save")}
      isModal={false}
    >
      <Stack gap="sm">
        <AppText role="heading" variant="tabTitle">
          {t("profile.setup.title")}
        </AppText>
        <AppText color="secondary">{t(`profile.setup.${route.params.role}`)}</AppText>
      </Stack>
      <ProfileFields bindField={form.bindField} />
      <PhotosField
        label={t("profile.portfolio.title")}
        isOptional
        purpose="portfolio"
        maxCount={MAX_PHOTO_COUNT}
        {...form.bindField("portfolio")}
      />
      <TextField
        label={t("profile.setup.firstPackage")}
        isOptional
        placeholder={t("profile.packages.nameExample")}
        {...form.bindField("firstPackage.title")}
      />
      {(form.values.firstPackage.title !== "" || form.values.firstPackage.price !== "") && (
        <AmountField
          label={t("profile.packages.price")}
          currency={getCityCurrency(form.values.cityId)}
          {...form.bindField("firstPackage.price")}
        />
      )}
    </FormScreen>
  );
}
