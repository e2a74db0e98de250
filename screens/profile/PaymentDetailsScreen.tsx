import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useSavePaymentDetails } from "@/api/profile";
import { FormScreen } from "@/components/form/FormScreen";
import { MaskedField, TextField } from "@/components/form/TextField";
import { Notice } from "@/components/Notice";
import { useAccount } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import { toAsciiDigits } from "@/utils/digits";
import { optionalText } from "@/utils/validation";

const MAX_IBAN_LENGTH = 34;
/** A Latin letter, or a digit of any supported script. */
const IBAN_CHARACTER = /[a-z\d\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/i;
/** Groups of four characters. */
const IBAN_MASK = Array.from({ length: MAX_IBAN_LENGTH }, (_, index) =>
  index > 0 && index % 4 === 0 ? [" ", IBAN_CHARACTER] : [IBAN_CHARACTER],
).flat();

/** Empty text gives null. The server checks each value's format. */
function nullableText(
  normalize: (text: string) => string = (text) => text,
): z.ZodType<string | null, string> {
  return optionalText().transform((text) => normalize(toAsciiDigits(text)) || null);
}

const schema = z.object({
  accountTitle: nullableText(),
  upiId: nullableText(),
  iban: nullableText((text) => text.toUpperCase()),
  walletNumber: nullableText((text) => text.replace(/[^\d+]/g, "")),
  taxNumber: nullableText(),
});

export default function PaymentDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const { country, paymentDetails: saved } = useAccount();
  const form = useAppForm({
    defaultValues: {
      accountTitle: saved.accountTitle ?? "",
      upiId: saved.upiId ?? "",
      iban: saved.iban ?? "",
      walletNumber: saved.walletNumber ?? "",
      taxNumber: saved.taxNumber ?? "",
    },
    schema,
    save: useSavePaymentDetails().mutateAsync,
    onSaved: useCloseAfterSave(),
  });
  const region = country === "IN" || country === "PK" ? country : "other";

  return (
    <FormScreen form={form} title={t("profile.payment.title")}>
      <Notice tone="info" icon="lock-closed" message={t("profile.payment.explanation")} />
      <TextField
        label={t("profile.payment.accountTitle")}
        isOptional
        autoCapitalize="words"
        {...form.bindField("accountTitle")}
      />
      {(country === "IN" || saved.upiId !== null) && (
        <TextField
          label={t("profile.payment.upiId")}
          isOptional
          isLeftToRight
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          placeholder="name@bank"
          {...form.bindField("upiId")}
        />
      )}
      {(country !== "IN" || saved.iban !== null) && (
        <MaskedField
          label={t("profile.payment.iban")}
          isOptional
          mask={IBAN_MASK}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.bindField("iban")}
        />
      )}
      <TextField
        label={t("profile.payment.walletNumber")}
        hint={t(`profile.payment.walletHints.${region}`)}
        isOptional
        isLeftToRight
        inputMode="tel"
        {...form.bindField("walletNumber")}
      />
      <TextField
        label={t("profile.payment.taxNumber")}
        hint={t(`profile.payment.taxHints.${region}`)}
        isOptional
        isLeftToRight
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bindField("taxNumber")}
      />
    </FormScreen>
  );
}
