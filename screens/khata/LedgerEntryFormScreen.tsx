import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { Schemas } from "@/api/types";
import { Chip } from "@/components/Chip";
import { AmountField } from "@/components/form/AmountField";
import { ChoiceField } from "@/components/form/ChoiceField";
import { DateField } from "@/components/form/DateField";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { ClientField } from "@/components/khata/ClientField";
import { type EntryDraft, readEntryDraft } from "@/components/khata/entryDraft";
import { Screen } from "@/components/layout/Screen";
import { Inline, Stack } from "@/components/layout/Stack";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/states/QueryView";
import { limits } from "@/constants/limits";
import { useAccount } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { useCacheQuery } from "@/sync/hooks";
import { queueUpsert } from "@/sync/session";
import type { IsoDate } from "@/utils/dates";
import { formatMoney, groupDigits, regroupDigits } from "@/utils/money";
import { optionalText, requiredAmount, requiredChoice, withErrorCode } from "@/utils/validation";

type EntryFields = Omit<Schemas["LedgerEntryInput"], "type" | "currency" | "projectId">;

const PAYMENT_METHODS = ["cash", "bank", "wallet", "other"] as const;

function buildSchema(today: IsoDate): z.ZodType<EntryFields> {
  return z
    .object({
      clientId: requiredChoice(),
      amount: requiredAmount(),
      date: requiredChoice().refine((date) => date <= today, withErrorCode("entry_date_in_future")),
      note: optionalText(limits.descriptionLength),
      method: z.enum(PAYMENT_METHODS).nullable(),
      dueDate: z.string().nullable(),
    })
    .refine(
      ({ date, dueDate }) => dueDate === null || dueDate >= date,
      withErrorCode("due_date_before_entry", ["dueDate"]),
    );
}

export default function LedgerEntryFormScreen({
  route,
  navigation,
}: ScreenProps<"LedgerEntryForm">): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const draft = useCacheQuery({
    key: ["entryDraft", route.key],
    // Only the form's starting point, so it does not follow the cache.
    tables: [],
    read: (connection) => readEntryDraft(connection, route.params, account),
  });

  if (draft.data) return <EntryForm draft={draft.data} onSaved={() => navigation.goBack()} />;
  return (
    <Screen isModal title={t("khata.title")}>
      <QueryView query={draft}>{() => null}</QueryView>
    </Screen>
  );
}

function EntryForm({ draft, onSaved }: { draft: EntryDraft; onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const { recordId, entry, reversal, client, balance, today } = draft;
  const { type, currency, projectId } = entry;
  const kind = client?.kind ?? "client";

  const form = useAppForm({
    defaultValues: {
      clientId: client?.id ?? null,
      amount: entry.amount > 0 ? groupDigits(entry.amount, currency) : "",
      date: entry.date as IsoDate | null,
      note: entry.note,
      method: entry.method,
      dueDate: entry.dueDate,
    },
    schema: buildSchema(today),
    save: (fields) =>
      queueUpsert("ledgerEntry", recordId, { entry: { ...fields, type, currency, projectId }, reversal }),
    onSaved: () => {
      getServices().system.playHaptic("success");
      onSaved();
    },
  });

  return (
    <FormScreen form={form} title={reversal ? t("khata.entry.editTitle") : t(`khata.${kind}.add.${type}`)}>
      {!client && <ClientField label={t("khata.client.singular")} {...form.bindField("clientId")} />}
      <Stack gap="sm">
        <AmountField
          label={client ? t(`khata.${kind}.party.${type}`, { name: client.name }) : t("khata.entry.amount")}
          variant="amount"
          placeholder="0"
          autoFocus
          currency={currency}
          {...form.bindField("amount")}
          onChange={(text) => form.setValue("amount", regroupDigits(text, currency))}
        />
        {balance > 0 && form.values.amount === "" && (
          <Inline>
            <Chip
              label={t("khata.entry.fullBalance", { amount: formatMoney(balance, currency) })}
              onPress={() => form.setValue("amount", groupDigits(balance, currency))}
            />
          </Inline>
        )}
      </Stack>
      {type === "received" && (
        <ChoiceField
          label={t("khata.entry.method")}
          options={PAYMENT_METHODS.map((value) => ({ value, label: t(`khata.methods.${value}`) }))}
          {...form.bindField("method")}
        />
      )}
      <DateField label={t("khata.entry.date")} maxDate={today} {...form.bindField("date")} />
      {type === "charge" && (
        <DateField
          label={t("khata.entry.dueDate")}
          isOptional
          hint={t("khata.entry.dueDateHint")}
          minDate={form.values.date ?? undefined}
          {...form.bindField("dueDate")}
        />
      )}
      <TextField label={t("khata.entry.note")} isOptional {...form.bindField("note")} />
      {reversal && <Notice message={t("khata.entry.editNotice")} />}
    </FormScreen>
  );
}
