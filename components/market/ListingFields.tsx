import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListingKind } from "@/api/market";
import { AmountField } from "@/components/form/AmountField";
import { ChoiceField } from "@/components/form/ChoiceField";
import { CityField } from "@/components/form/CityField";
import { PhotosField } from "@/components/form/PhotosField";
import { TextField } from "@/components/form/TextField";
import type { ListingValues } from "@/components/market/listingValues";
import { Segments } from "@/components/Segments";
import {
  CATEGORIES_BY_KIND,
  LISTING_CONDITIONS,
  LISTING_KINDS,
  MAX_PHOTO_COUNT,
  RENTAL_UNITS,
} from "@/constants/market";
import type { AppForm } from "@/hooks/useAppForm";
import { getCityCurrency } from "@/utils/profileForm";

export function ListingFields({ form }: { form: AppForm<ListingValues> }): ReactElement {
  const { t } = useTranslation();
  const { kind, category, cityId } = form.values;

  function changeKind(value: ListingKind): void {
    form.setValue("kind", value);
    if (!CATEGORIES_BY_KIND[value].some((option) => option === category)) form.setValue("category", null);
  }

  return (
    <>
      <Segments
        options={LISTING_KINDS.map((value) => ({ value, label: t(`market.kinds.${value}`) }))}
        value={kind}
        onChange={changeKind}
      />
      <PhotosField
        label={t("market.fields.photos")}
        hint={t("market.fields.photosHint")}
        purpose="listing"
        maxCount={MAX_PHOTO_COUNT}
        {...form.bindField("photoIds")}
      />
      <TextField
        label={t("market.fields.title")}
        placeholder={t(
          kind === "digital" ? "market.fields.digitalTitleExample" : "market.fields.gearTitleExample",
        )}
        {...form.bindField("title")}
      />
      <ChoiceField
        label={t("market.fields.category")}
        options={CATEGORIES_BY_KIND[kind].map((value) => ({ value, label: t(`market.categories.${value}`) }))}
        {...form.bindField("category")}
      />
      {kind === "digital" ? (
        <TextField
          label={t("market.fields.previewUrl")}
          hint={t("market.fields.previewUrlHint")}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          isLeftToRight
          {...form.bindField("previewUrl")}
        />
      ) : (
        <ChoiceField
          label={t("market.fields.condition")}
          options={LISTING_CONDITIONS.map((value) => ({ value, label: t(`market.conditions.${value}`) }))}
          {...form.bindField("condition")}
        />
      )}
      <AmountField
        label={t("market.fields.price")}
        currency={getCityCurrency(cityId)}
        {...form.bindField("price")}
      />
      {kind === "rental" && (
        <ChoiceField
          label={t("market.fields.rentalUnit")}
          options={RENTAL_UNITS.map((value) => ({ value, label: t(`market.rentalUnits.${value}`) }))}
          {...form.bindField("rentalUnit")}
        />
      )}
      <CityField label={t("market.fields.city")} {...form.bindField("cityId")} />
      <TextField
        label={t("market.fields.description")}
        isOptional
        multiline
        {...form.bindField("description")}
      />
    </>
  );
}
