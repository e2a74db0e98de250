import type { AppForm } from "@/hooks/useAppForm";
import type { QuotationValues } from "@/utils/quotations/formValues";

export interface QuotationFormProps {
  form: AppForm<QuotationValues>;
}

export type QuotationRowProps = QuotationFormProps & { index: number };

export function removeRow<Row>(rows: readonly Row[], removedIndex: number): Row[] {
  return rows.filter((_row, index) => index !== removedIndex);
}
