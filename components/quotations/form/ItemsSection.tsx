import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "@/api/types";
import { AmountField } from "@/components/form/AmountField";
import { TextField } from "@/components/form/TextField";
import { Columns } from "@/components/layout/Columns";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/overlays/Sheet";
import { CollapsibleRow } from "@/components/quotations/form/CollapsibleRow";
import {
  type QuotationFormProps,
  type QuotationRowProps,
  removeRow,
} from "@/components/quotations/form/quotationForm";
import { useSavedPackages } from "@/components/quotations/form/useSavedPackages";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { limits } from "@/constants/limits";
import { sizes } from "@/constants/theme";
import { formatMoney, parseAmount } from "@/utils/money";
import { computeItemAmount, createItemRow, isItemBlank } from "@/utils/quotations/formValues";
import { isolateLeftToRight } from "@/utils/text";

export function ItemsSection({ form }: QuotationFormProps): ReactElement {
  const { t } = useTranslation();
  const [isPackageSheetOpen, setIsPackageSheetOpen] = useState(false);
  const { value: items, onChange: setItems, error } = form.bindField("items");
  const packages = useSavedPackages().filter(({ currency }) => currency === form.values.currency);
  const canAddItem = items.length < limits.quotationItemCount;

  function addPackage({ title, items: inclusions, price }: Schemas["Package"]): void {
    const row = createItemRow({ description: title, details: inclusions.join("\n"), unitPrice: price });
    setItems([...items.filter((item) => !isItemBlank(item)), row]);
    setIsPackageSheetOpen(false);
  }

  return (
    <Section title={t("quotations.items")}>
      <RowGroup>
        {items.map((item, index) => (
          <ItemRow key={item.key} form={form} index={index} />
        ))}
        {canAddItem && (
          <Row
            icon="add"
            title={t("quotations.form.addItem")}
            hasChevron={false}
            onPress={() => setItems([...items, createItemRow()])}
          />
        )}
        {canAddItem && packages.length > 0 && (
          <Row
            icon="pricetags"
            title={t("quotations.form.addPackage")}
            onPress={() => setIsPackageSheetOpen(true)}
          />
        )}
      </RowGroup>
      {error && <Notice tone="error" message={error} />}
      <Sheet
        title={t("quotations.form.addPackage")}
        isOpen={isPackageSheetOpen}
        onClose={() => setIsPackageSheetOpen(false)}
      >
        <RowGroup>
          {packages.map((servicePackage) => (
            <Row
              key={servicePackage.id}
              title={servicePackage.title}
              subtitle={servicePackage.items.join(" · ")}
              trailing={formatMoney(servicePackage.price, servicePackage.currency)}
              hasChevron={false}
              onPress={() => addPackage(servicePackage)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </Section>
  );
}

function ItemRow({ form, index }: QuotationRowProps): ReactElement {
  const { t } = useTranslation();
  const { items, currency } = form.values;
  const description = form.bindField(`items[${index}].description`);
  const details = form.bindField(`items[${index}].details`);
  const qty = form.bindField(`items[${index}].qty`);
  const unitPrice = form.bindField(`items[${index}].unitPrice`);
  const price = parseAmount(unitPrice.value);
  const hasError = [description, details, qty, unitPrice].some((field) => field.error);

  return (
    <CollapsibleRow
      title={t("quotations.form.itemNumber", { number: index + 1 })}
      isIncomplete={hasError || description.value === "" || price === null}
      onRemove={items.length > 1 ? () => form.setValue("items", removeRow(items, index)) : undefined}
      renderSummary={(expand) => (
        <Row
          title={description.value}
          subtitle={isolateLeftToRight(`${qty.value} × ${formatMoney(price ?? 0, currency)}`)}
          trailing={formatMoney(computeItemAmount({ qty: qty.value, unitPrice: unitPrice.value }), currency)}
          onPress={expand}
        />
      )}
    >
      <TextField
        label={t("quotations.item.description")}
        placeholder={t("quotations.item.descriptionExample")}
        {...description}
      />
      <Columns>
        <TextField label={t("quotations.item.qty")} inputMode="numeric" selectTextOnFocus {...qty} />
        <AmountField label={t("quotations.item.unitPrice")} currency={currency} {...unitPrice} />
      </Columns>
      <TextField
        label={t("quotations.item.details")}
        isOptional
        multiline
        style={styles.details}
        {...details}
      />
    </CollapsibleRow>
  );
}

const styles = StyleSheet.create({
  details: { minHeight: sizes.row },
});
