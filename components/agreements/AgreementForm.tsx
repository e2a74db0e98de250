import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { type Agreement, useAgreementTemplates, useSaveAgreement } from "@/api/agreements";
import { LanguageField } from "@/components/agreements/LanguageField";
import { PlaceholderField } from "@/components/agreements/PlaceholderField";
import { WordingField } from "@/components/agreements/WordingField";
import { Button } from "@/components/Button";
import { ChoiceField } from "@/components/form/ChoiceField";
import { FormScreen } from "@/components/form/FormScreen";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { ClientField } from "@/components/khata/ClientField";
import { type Language, languages } from "@/constants/languages";
import { limits } from "@/constants/limits";
import { useAccount, useToday } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { confirmAction } from "@/stores/dialog";
import { useRecord } from "@/sync/hooks";
import { syncNow } from "@/sync/session";
import { formatFieldValue, suggestFieldValues } from "@/utils/agreements/fields";
import {
  BUILT_IN_TEMPLATE_KINDS,
  findBuiltInKind,
  getBuiltInTemplate,
  type TemplateText,
} from "@/utils/agreements/templates";
import { listPlaceholders } from "@/utils/agreements/text";
import { requiredChoice, requiredText } from "@/utils/validation";

const CLIENT_KINDS = ["client", "crew"] as const;

export interface AgreementValues {
  id: string;
  /** A built-in kind or the id of an own template. Null for a saved draft, which has its own text. */
  templateKey: string | null;
  language: Language;
  clientId: string | null;
  quotationId: string | null;
  title: string;
  templateBody: string;
  /** What the user entered. A placeholder without an entry takes its suggested value. */
  fieldValues: Record<string, string>;
}

interface AgreementFormProps {
  title: string;
  defaultValues: AgreementValues;
  onSaved: (agreement: Agreement) => void;
}

const schema = z.object({
  id: z.string(),
  language: z.enum(languages),
  clientId: requiredChoice(),
  quotationId: z.string().nullable(),
  title: requiredText(),
  templateBody: requiredText(limits.agreementLength),
});

export function AgreementForm({ title, defaultValues, onSaved }: AgreementFormProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const today = useToday();
  const saveAgreement = useSaveAgreement();
  const { data: ownTemplates = [] } = useAgreementTemplates();
  const [clientKind, setClientKind] = useState<(typeof CLIENT_KINDS)[number]>("client");
  const [isWordingShown, setIsWordingShown] = useState(false);
  const form = useAppForm({
    defaultValues,
    schema,
    save: async (output): Promise<Agreement> => {
      // The server must know a client that was just added on this phone.
      await syncNow();
      return saveAgreement.mutateAsync({ ...output, fieldValues: collectFieldValues() });
    },
    onSaved,
  });
  const { templateKey, language, clientId, quotationId, templateBody, fieldValues } = form.values;
  const client = useRecord("client", clientId).data;
  const quotation = useRecord("quotation", quotationId).data;
  const placeholders = listPlaceholders(templateBody);
  const suggestions = suggestFieldValues({
    language,
    today,
    ownerName: account.name,
    clientName: client?.name,
    quotation,
  });
  const valuesByName = new Map(Object.entries({ ...suggestions, ...fieldValues }));

  function collectFieldValues(): Record<string, string> {
    const entries = placeholders.map((name) => [
      name,
      formatFieldValue(name, valuesByName.get(name) ?? "", account.currency),
    ]);
    return Object.fromEntries(entries);
  }

  function findTemplate(key: string | null, templateLanguage: Language): TemplateText | undefined {
    const kind = findBuiltInKind(key);
    return kind ? getBuiltInTemplate(kind, templateLanguage) : ownTemplates.find(({ id }) => id === key);
  }

  async function applyTemplate(key: string | null, templateLanguage: Language): Promise<void> {
    const template = findTemplate(key, templateLanguage);
    const isEdited = templateBody !== findTemplate(templateKey, language)?.body;
    const question = { title: t("agreements.form.replaceWording"), confirmLabel: t("common.continue") };
    if (!template || (isEdited && !(await confirmAction(question)))) return;
    form.setValue("templateKey", key);
    form.setValue("language", template.language);
    form.setValue("title", template.title);
    form.setValue("templateBody", template.body);
    if (key !== templateKey) setClientKind(key === "crew" ? "crew" : "client");
  }

  function selectClient(selectedId: string): void {
    // A new client is reported only once stored, so the rendered values can be out of date by then.
    const { their_name: _previousName, ...otherValues } = form.bindField("fieldValues").value;
    form.setValue("clientId", selectedId);
    form.setValue("fieldValues", otherValues);
  }

  const templateOptions = [
    ...BUILT_IN_TEMPLATE_KINDS.map((value) => ({
      value,
      label: t(`agreements.templates.kinds.${value}.title`),
    })),
    ...ownTemplates.map((template) => ({ value: template.id, label: template.title })),
  ];
  const wordingField = form.bindField("templateBody");

  return (
    <FormScreen form={form} title={title} submitLabel={t("agreements.form.preview")}>
      {templateKey && (
        <SelectField
          label={t("agreements.form.template")}
          options={templateOptions}
          value={templateKey}
          onChange={(key) => void applyTemplate(key, language)}
        />
      )}
      {findBuiltInKind(templateKey) && (
        <LanguageField value={language} onChange={(value) => void applyTemplate(templateKey, value)} />
      )}
      {templateKey !== "client" && (
        <ChoiceField
          label={t("agreements.form.party")}
          options={CLIENT_KINDS.map((value) => ({ value, label: t(`agreements.form.parties.${value}`) }))}
          value={clientKind}
          onChange={setClientKind}
        />
      )}
      <ClientField
        label={t(`agreements.form.parties.${clientKind}`)}
        kind={clientKind}
        {...form.bindField("clientId")}
        onChange={selectClient}
      />
      <TextField label={t("agreements.form.title")} {...form.bindField("title")} />
      {placeholders.map((name) => (
        <PlaceholderField
          key={name}
          name={name}
          language={language}
          value={valuesByName.get(name) ?? ""}
          onChange={(value) => form.setValue("fieldValues", { ...fieldValues, [name]: value })}
        />
      ))}
      {isWordingShown || wordingField.error ? (
        <WordingField {...wordingField} />
      ) : (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t("agreements.form.editWording")}
          onPress={() => setIsWordingShown(true)}
        />
      )}
    </FormScreen>
  );
}
