import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { TextField, type TextFieldProps } from "@/components/form/TextField";
import { formatAmountInWords } from "@/utils/amountWords";
import { toAsciiDigits } from "@/utils/digits";
import { getCurrencyPrefix, parseAmount, usesLakhGrouping } from "@/utils/money";

/** A number that is short enough to be meant in lakhs, such as 1.5 or 12. */
const LAKH_CANDIDATE = /^\d{1,2}(\.\d{1,2})?$/;

/** Holds the text as typed; `requiredAmount` parses it. The hint reads the amount back in words. */
export function AmountField({ currency, ...props }: TextFieldProps & { currency: string }): ReactElement {
  const { t } = useTranslation();
  const amount = parseAmount(props.value);
  // The numeric keypad has no letters, so a button adds the word.
  const canAppendLakh =
    usesLakhGrouping(currency) && amount !== 0 && LAKH_CANDIDATE.test(toAsciiDigits(props.value));
  const appendLakh = (): void => props.onChange(String(parseAmount(`${props.value} lakh`)));
  return (
    <TextField
      inputMode="decimal"
      isLeftToRight
      leading={
        <AppText variant={props.variant} color="secondary">
          {getCurrencyPrefix(currency).trim()}
        </AppText>
      }
      trailing={
        canAppendLakh && <Button variant="link" label={t("common.units.lakh")} onPress={appendLakh} />
      }
      {...props}
      hint={amount !== null && amount >= 1000 ? formatAmountInWords(amount, currency) : props.hint}
    />
  );
}
