import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AmountField } from "@/components/form/AmountField";
import { MultiChoiceField } from "@/components/form/ChoiceField";
import { CityField } from "@/components/form/CityField";
import { PhotosField } from "@/components/form/PhotosField";
import { TextField } from "@/components/form/TextField";
import { BaseLocationField } from "@/components/profile/BaseLocationField";
import type { AppForm } from "@/hooks/useAppForm";
import { useRoleOptions } from "@/hooks/useRoleOptions";
import { getCityCurrency, type ProfileValues } from "@/utils/profileForm";

interface ProfileFieldsProps {
  bindField: AppForm<ProfileValues>["bindField"];
  /** Shown under the name. */
  nameHint?: string;
}

/** The inputs that set-up and the profile editor share. */
export function ProfileFields({ bindField, nameHint }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const roleOptions = useRoleOptions();
  const role = bindField("role").value;
  const city = bindField("cityId");
  const location = bindField("location");

  function changeCity(cityId: string): void {
    if (cityId !== city.value) location.onChange(null);
    city.onChange(cityId);
  }

  return (
    <>
      <TextField
        label={t(`profile.fields.${role}.name`)}
        hint={nameHint}
        autoCapitalize="words"
        autoComplete={role === "studio" ? "organization" : "name"}
        {...bindField("name")}
      />
      <MultiChoiceField
        label={t(`profile.fields.${role}.roles`)}
        isOptional={role === "studio"}
        options={roleOptions}
        {...bindField("roles")}
      />
      <CityField label={t("profile.fields.city")} {...city} onChange={changeCity} />
      <BaseLocationField cityId={city.value} {...location} />
      <AmountField
        label={t("profile.fields.dayRate")}
        isOptional
        currency={getCityCurrency(city.value)}
        {...bindField("dayRate")}
      />
      <TextField
        label={t("profile.fields.bio")}
        isOptional
        multiline
        placeholder={t(`profile.fields.${role}.bioExample`)}
        {...bindField("bio")}
      />
      <TextField
        label={t("profile.fields.skills")}
        isOptional
        hint={t("profile.fields.skillsHint")}
        {...bindField("skills")}
      />
      <PhotosField
        label={t(`profile.fields.${role}.logo`)}
        isOptional
        purpose="logo"
        maxCount={1}
        {...bindField("logo")}
      />
    </>
  );
}
