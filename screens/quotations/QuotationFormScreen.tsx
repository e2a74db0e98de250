import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DetailLine } from "@/components/DetailLine";
import { AmountField } from "@/components/form/AmountField";
import { ChoiceField } from "@/components/form/ChoiceField";
import { DateField } from "@/components/form/DateField";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { Columns } from "@/components/layout/Columns";
import { Screen } from "@/components/layout/Screen";
import { Notice } from "@/components/Notice";
import { EventsSection } from "@/components/quotations/form/EventsSection";
import { InstalmentsSection } from "@/components/quotations/form/InstalmentsSection";
import { ItemsSection } from "@/components/quotations/form/ItemsSection";
import { RecipientFields } from "@/components/quotations/form/RecipientFields";
import { useInitialValues } from "@/components/quotations/form/useInitialValues";
import { QueryView } from "@/components/states/QueryView";
import { languageNames, languages } from "@/constants/languages";
import { useToday } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { useRecord } from "@/sync/hooks";
import { queueUpsert } from "@/sync/session";
import { formatMoney } from "@/utils/money";
import { buildQuotationSchema } from "@/utils/quotations/formSchema";
import { type QuotationValues, readPricing } from "@/utils/quotations/formValues";
import { computeTotals } from "@/utils/quotations/totals";

export default function QuotationFormScreen({
  route,
  navigation,
}: ScreenProps<"QuotationForm">): ReactElement {
  const { t } = useTranslation();
  const editedId = route.params?.quotationId;
  const initialValues = useInitialValues(route.params ?? {});
  const title = t(editedId ? "quotations.edit" : "quotations.create");

  if (!initialValues.data) {
    return (
      <Screen title={title} isModal>
        <QueryView query={initialValues}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <QuotationForm
      title={title}
      editedId={editedId}
      initialValues={initialValues.data}
      onSaved={(quotationId) =>
        editedId ? navigation.goBack() : navigation.replace("Quotation", { quotationId })
      }
    />
  );
}

interface QuotationFormProps {
  title: string;
  editedId?: string;
  initialValues: QuotationValues;
  onSaved: (quotationId: string) => void;
}

function QuotationForm({ title, editedId, initialValues, onSaved }: QuotationFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [id] = useState(() => editedId ?? getServices().createId());
  const status = useRecord("quotation", editedId).data?.status ?? "draft";
  const form = useAppForm({
    defaultValues: initialValues,
    schema: buildQuotationSchema(today),
    save: (payload) => queueUpsert("quotation", id, payload),
    onSaved: () => onSaved(id),
  });
  const { currency } = form.values;
  const total = computeTotals(readPricing(form.values))?.total;
  const totalText = total === undefined ? "—" : formatMoney(total, currency);

  return (
    <FormScreen
      form={form}
      title={title}
      summary={<DetailLine label={t("quotations.total")} value={totalText} isTotal />}
    >
      {status === "accepted" && <Notice tone="warning" message={t("quotations.form.acceptedNotice")} />}
      {status !== "accepted" && status !== "draft" && (
        <Notice message={t("quotations.form.revisionNotice")} />
      )}
      <RecipientFields form={form} isSent={status !== "draft"} />
      <EventsSection form={form} />
      <ItemsSection form={form} />
      <AmountField
        label={t("quotations.discount")}
        isOptional
        currency={currency}
        {...form.bindField("discount")}
      />
      <Columns>
        <TextField
          label={t("quotations.form.taxRate")}
          inputMode="decimal"
          placeholder="0"
          {...form.bindField("taxBasisPoints")}
        />
        <TextField
          label={t("quotations.form.taxLabel")}
          placeholder={t("quotations.tax")}
          {...form.bindField("taxLabel")}
        />
      </Columns>
      <InstalmentsSection form={form} total={total ?? 0} />
      <DateField label={t("quotations.form.validUntil")} minDate={today} {...form.bindField("validUntil")} />
      <TextField
        label={t("quotations.terms")}
        placeholder={t("quotations.form.termsExample")}
        isOptional
        multiline
        {...form.bindField("terms")}
      />
      <ChoiceField
        label={t("quotations.form.language")}
        options={languages.map((value) => ({ value, label: languageNames[value] }))}
        {...form.bindField("language")}
      />
    </FormScreen>
  );
}
