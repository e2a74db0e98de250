import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { AmountField } from "@/components/form/AmountField";
import { DateField } from "@/components/form/DateField";
import { SelectField } from "@/components/form/SelectField";
import { CollapsibleRow } from "@/components/quotations/form/CollapsibleRow";
import {
  type QuotationFormProps,
  type QuotationRowProps,
  removeRow,
} from "@/components/quotations/form/quotationForm";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { formatDate } from "@/utils/dateFormat";
import { formatMoney } from "@/utils/money";
import { createInstalmentRow } from "@/utils/quotations/formValues";
import {
  computeInstalmentAmounts,
  INSTALMENT_PRESETS,
  MAX_INSTALMENT_COUNT,
  MILESTONES,
} from "@/utils/quotations/instalments";
import { isolateLeftToRight, joinParts } from "@/utils/text";

const PRESET_MILESTONES = ["booking", "first_event", "delivery"] as const;

export function InstalmentsSection({ form, total }: QuotationFormProps & { total: number }): ReactElement {
  const { t } = useTranslation();
  const { value: instalments, onChange: setInstalments } = form.bindField("instalments");
  const amounts = computeInstalmentAmounts(instalments, total);

  function applyPreset(percentages: readonly number[]): void {
    setInstalments(
      percentages.map((percent, index) =>
        createInstalmentRow({ milestone: PRESET_MILESTONES[index], percent }),
      ),
    );
  }

  /** The new instalment goes before the last one, which stays the balance. */
  function addInstalment(): void {
    const balance = instalments.at(-1) ?? createInstalmentRow({ milestone: "delivery" });
    const added = createInstalmentRow({ milestone: instalments.length > 1 ? "date" : "booking" });
    setInstalments([...instalments.slice(0, -1), added, balance]);
  }

  return (
    <Section title={t("quotations.payments")}>
      <ChipRow>
        <Chip
          role="radio"
          label={t("quotations.form.noInstalments")}
          isSelected={instalments.length === 0}
          onPress={() => applyPreset([])}
        />
        {INSTALMENT_PRESETS.map((percentages) => (
          <Chip
            key={percentages.join()}
            role="radio"
            label={percentages.join(" / ")}
            isSelected={percentages.join() === instalments.map(({ percent }) => percent).join()}
            onPress={() => applyPreset(percentages)}
          />
        ))}
      </ChipRow>
      <RowGroup>
        {instalments.map(({ key }, index) => (
          <InstalmentRow key={key} form={form} index={index} amount={amounts[index] ?? 0} />
        ))}
        {instalments.length < MAX_INSTALMENT_COUNT && (
          <Row
            icon="add"
            title={t("quotations.form.addInstalment")}
            hasChevron={false}
            onPress={addInstalment}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function InstalmentRow({ form, index, amount }: QuotationRowProps & { amount: number }): ReactElement {
  const { t } = useTranslation();
  const { instalments, currency } = form.values;
  const milestone = form.bindField(`instalments[${index}].milestone`);
  const dueDate = form.bindField(`instalments[${index}].dueDate`);
  const percent = form.bindField(`instalments[${index}].percent`);
  const typedAmount = form.bindField(`instalments[${index}].amount`);
  const isBalance = index === instalments.length - 1;
  const isTyped = !isBalance && percent.value === null;
  const hasDate = milestone.value === "date";
  const share = isBalance
    ? t("quotations.form.balance")
    : percent.value !== null && isolateLeftToRight(`${percent.value}%`);

  function changeAmount(text: string): void {
    percent.onChange(null);
    typedAmount.onChange(text);
  }

  return (
    <CollapsibleRow
      title={t("quotations.form.instalmentNumber", { number: index + 1 })}
      isIncomplete={Boolean(typedAmount.error) || (isTyped && amount === 0) || (hasDate && !dueDate.value)}
      onRemove={() => form.setValue("instalments", removeRow(instalments, index))}
      renderSummary={(expand) => (
        <Row
          title={t(`quotations.milestones.${milestone.value}`)}
          subtitle={joinParts(share, hasDate && dueDate.value && formatDate(dueDate.value, "long"))}
          trailing={isolateLeftToRight(formatMoney(amount, currency))}
          onPress={expand}
        />
      )}
    >
      <SelectField
        label={t("quotations.form.due")}
        options={MILESTONES.map((value) => ({ value, label: t(`quotations.milestones.${value}`) }))}
        {...milestone}
      />
      {hasDate && <DateField label={t("quotations.form.dueDate")} {...dueDate} />}
      <AmountField
        label={t(isBalance ? "quotations.form.balance" : "quotations.amount")}
        currency={currency}
        readOnly={isBalance}
        value={isTyped ? typedAmount.value : String(amount)}
        onChange={changeAmount}
        error={typedAmount.error}
      />
    </CollapsibleRow>
  );
}
