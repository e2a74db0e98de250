import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { ListingFilter, ListingKind } from "@/api/market";
import { Button } from "@/components/Button";
import { AmountField } from "@/components/form/AmountField";
import { ChoiceField } from "@/components/form/ChoiceField";
import { Columns } from "@/components/layout/Columns";
import { Sheet } from "@/components/overlays/Sheet";
import { RowGroup } from "@/components/RowGroup";
import { SwitchRow } from "@/components/SwitchRow";
import { LISTING_SORTS } from "@/constants/market";
import { useAppForm } from "@/hooks/useAppForm";
import { getCityCurrency } from "@/utils/profileForm";
import { optionalAmount, withErrorCode } from "@/utils/validation";

export type SheetFilter = Pick<ListingFilter, "sort" | "minPrice" | "maxPrice" | "isCountryWide">;

interface ListingFilterSheetProps {
  value: SheetFilter;
  onChange: (value: SheetFilter) => void;
  onClose: () => void;
  kind: ListingKind;
  cityId: string;
}

const schema = z
  .object({
    sort: z.enum(LISTING_SORTS),
    minPrice: optionalAmount(),
    maxPrice: optionalAmount(),
    isCountryWide: z.boolean(),
  })
  .refine(
    ({ minPrice, maxPrice }) => maxPrice === null || (minPrice ?? 0) <= maxPrice,
    withErrorCode("price_range_reversed", ["maxPrice"]),
  );

/** Mount it to open it, so that its fields start from `value`. */
export function ListingFilterSheet({
  value,
  onChange,
  onClose,
  kind,
  cityId,
}: ListingFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const currency = getCityCurrency(cityId);

  function applyFilter(filter: SheetFilter): void {
    onChange(filter);
    onClose();
  }

  const form = useAppForm({
    defaultValues: {
      sort: value.sort ?? "newest",
      minPrice: String(value.minPrice ?? ""),
      maxPrice: String(value.maxPrice ?? ""),
      isCountryWide: value.isCountryWide ?? false,
    },
    schema,
    save: async ({ minPrice, maxPrice, ...filter }) =>
      applyFilter({ ...filter, minPrice: minPrice ?? undefined, maxPrice: maxPrice ?? undefined }),
  });

  return (
    <Sheet isOpen title={t("market.filters.title")} onClose={onClose}>
      <ChoiceField
        label={t("market.filters.sort")}
        options={LISTING_SORTS.map((sort) => ({ value: sort, label: t(`market.sorts.${sort}`) }))}
        {...form.bindField("sort")}
      />
      <Columns>
        <AmountField
          label={t("market.filters.minPrice")}
          currency={currency}
          {...form.bindField("minPrice")}
        />
        <AmountField
          label={t("market.filters.maxPrice")}
          currency={currency}
          {...form.bindField("maxPrice")}
        />
      </Columns>
      {kind !== "digital" && (
        <RowGroup>
          <SwitchRow
            icon="map"
            title={t("market.filters.countryWide")}
            {...form.bindField("isCountryWide")}
          />
        </RowGroup>
      )}
      <Columns>
        <Button variant="secondary" label={t("common.clear")} onPress={() => applyFilter({})} />
        <Button label={t("market.filters.apply")} onPress={form.submit} />
      </Columns>
    </Sheet>
  );
}
