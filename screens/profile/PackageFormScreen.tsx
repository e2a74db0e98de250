import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { type Package, useDeletePackage, usePackages, useSavePackage } from "@/api/profile";
import { AmountField } from "@/components/form/AmountField";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { Screen } from "@/components/layout/Screen";
import { NotFoundState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { useAppForm } from "@/hooks/useAppForm";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { confirmAction } from "@/stores/dialog";
import { profileLimits, textList } from "@/utils/profileForm";
import { requiredAmount, requiredText } from "@/utils/validation";

const schema = z.object({
  id: z.string(),
  title: requiredText(),
  price: requiredAmount(0),
  items: textList(/\n/, profileLimits.packageItemCount),
});

function PackageForm({ saved }: { saved?: Package }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useAccount();
  const deleteMutation = useDeletePackage();
  const form = useAppForm({
    defaultValues: {
      id: saved?.id ?? getServices().createId(),
      title: saved?.title ?? "",
      price: saved?.price.toString() ?? "",
      items: saved?.items.join("\n") ?? "",
    },
    schema,
    save: useSavePackage().mutateAsync,
    onSaved: useCloseAfterSave(),
  });
  const deletePackage = useAction(async () => {
    const question = { title: t("profile.packages.deleteQuestion"), confirmLabel: t("common.delete") };
    if (!(await confirmAction({ ...question, isDestructive: true }))) return;
    await deleteMutation.mutateAsync(form.values.id);
    navigation.goBack();
  });

  return (
    <FormScreen
      form={{ ...form, isDirty: form.isDirty && (deleteMutation.isIdle || deleteMutation.isError) }}
      title={t(saved ? "profile.packages.edit" : "profile.packages.add")}
      action={saved && { icon: "trash-outline", label: t("common.delete"), onPress: deletePackage.run }}
    >
      <TextField
        label={t("profile.packages.name")}
        placeholder={t("profile.packages.nameExample")}
        {...form.bindField("title")}
      />
      <AmountField
        label={t("profile.packages.price")}
        currency={saved?.currency ?? currency}
        {...form.bindField("price")}
      />
      <TextField
        label={t("profile.packages.items")}
        hint={t("profile.packages.itemsHint")}
        isOptional
        multiline
        {...form.bindField("items")}
      />
    </FormScreen>
  );
}

export default function PackageFormScreen({ route }: ScreenProps<"PackageForm">): ReactElement {
  const { t } = useTranslation();
  const packageId = route.params?.packageId;
  const packages = usePackages();
  const saved = packages.data?.find(({ id }) => id === packageId);

  if (!packageId || saved) return <PackageForm saved={saved} />;
  return (
    <Screen title={t("profile.packages.edit")} isModal>
      <QueryView query={packages}>{() => <NotFoundState />}</QueryView>
    </Screen>
  );
}
