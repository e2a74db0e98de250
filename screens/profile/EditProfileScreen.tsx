import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSaveProfile } from "@/api/profile";
import { FormScreen } from "@/components/form/FormScreen";
import { ProfileFields } from "@/components/profile/ProfileFields";
import { useAccount } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import { toFormPhotos } from "@/utils/photos";
import { profileSchema, type ProfileValues } from "@/utils/profileForm";

export default function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { role, name, roles, cityId, location, bio } = account;
  const defaultValues: ProfileValues = {
    role,
    name,
    roles,
    cityId,
    location,
    bio,
    logo: toFormPhotos([account.logoId]),
    dayRate: account.dayRate?.toString() ?? "",
    skills: account.skills.join(", "),
  };
  const form = useAppForm({
    defaultValues,
    schema: profileSchema,
    save: useSaveProfile().mutateAsync,
    onSaved: useCloseAfterSave(),
  });
  const isVerified = account.idStatus === "verified" || account.hasStudioBadge;

  return (
    <FormScreen form={form} title={t("profile.edit")}>
      <ProfileFields
        bindField={form.bindField}
        nameHint={isVerified ? t("profile.fields.renameWarning") : undefined}
      />
    </FormScreen>
  );
}
