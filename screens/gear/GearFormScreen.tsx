import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { type Gear, type GearCategory, useGearItem, useSaveGear } from "@/api/gear";
import { AmountField } from "@/components/form/AmountField";
import { ChoiceField } from "@/components/form/ChoiceField";
import { DateField } from "@/components/form/DateField";
import { FormScreen } from "@/components/form/FormScreen";
import { PhotosField } from "@/components/form/PhotosField";
import { TextField } from "@/components/form/TextField";
import { RecordScreen } from "@/components/states/RecordScreen";
import { GEAR_CATEGORIES } from "@/constants/market";
import { useAccount, useToday } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { toFormPhotos, uploadedPhotos } from "@/utils/photos";
import { optionalText, requiredAmount, requiredChoice, requiredText } from "@/utils/validation";

const schema = z.object({
  id: z.string(),
  category: requiredChoice<GearCategory>(),
  name: requiredText(),
  serial: optionalText(),
  purchaseDate: z.string().nullable(),
  value: requiredAmount(0),
  photoId: uploadedPhotos().transform(([photoId]) => photoId ?? null),
});

function GearForm({ gear }: { gear?: Gear }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const today = useToday();
  const saveGear = useSaveGear();
  const form = useAppForm({
    defaultValues: {
      id: gear?.id ?? getServices().createId(),
      category: gear?.category ?? null,
      name: gear?.name ?? "",
      serial: gear?.serial ?? "",
      purchaseDate: gear?.purchaseDate ?? null,
      value: String(gear?.value ?? ""),
      photoId: toFormPhotos([gear?.photoId]),
    },
    schema,
    save: saveGear.mutateAsync,
    onSaved: useCloseAfterSave(),
  });
  return (
    <FormScreen form={form} title={t(gear ? "gear.edit" : "gear.add")}>
      <PhotosField
        label={t("gear.photo")}
        isOptional
        purpose="gear"
        maxCount={1}
        {...form.bindField("photoId")}
      />
      <TextField
        label={t("gear.name")}
        placeholder={t("market.fields.gearTitleExample")}
        {...form.bindField("name")}
      />
      <ChoiceField
        label={t("market.fields.category")}
        options={GEAR_CATEGORIES.map((value) => ({ value, label: t(`market.categories.${value}`) }))}
        {...form.bindField("category")}
      />
      <AmountField
        label={t("gear.value")}
        currency={gear?.currency ?? account.currency}
        {...form.bindField("value")}
      />
      <TextField
        label={t("gear.serial")}
        hint={t("gear.serialHint")}
        isOptional
        isLeftToRight
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bindField("serial")}
      />
      <DateField
        label={t("gear.purchaseDate")}
        isOptional
        hasYearButtons
        maxDate={today}
        {...form.bindField("purchaseDate")}
      />
    </FormScreen>
  );
}

function EditGearForm({ gearId }: { gearId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t("gear.edit")} isModal query={useGearItem(gearId)}>
      {(gear) => <GearForm gear={gear} />}
    </RecordScreen>
  );
}

export default function GearFormScreen({ route }: ScreenProps<"GearForm">): ReactElement {
  return route.params ? <EditGearForm gearId={route.params.gearId} /> : <GearForm />;
}
