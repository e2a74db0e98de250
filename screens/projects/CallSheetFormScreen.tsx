import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { updateCallSheet } from "@/api/projects";
import { Button } from "@/components/Button";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { FormLoader } from "@/components/form/FormLoader";
import { Section } from "@/components/Section";
import { phoneFormats } from "@/constants/countries";
import { limits } from "@/constants/limits";
import { useAccount } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import type { ScreenProps } from "@/navigation/types";
import { useRecord } from "@/sync/hooks";
import type { CallSheet } from "@/utils/callSheet";
import { optionalPhone, optionalText, requiredText } from "@/utils/validation";

const MAX_CONTACTS = 10;

export default function CallSheetFormScreen({ route }: ScreenProps<"CallSheetForm">): ReactElement {
  const { t } = useTranslation();
  return (
    <FormLoader title={t("projects.callSheet.edit")} query={useRecord("callSheet", route.params.eventId)}>
      {(sheet) => <CallSheetForm sheet={sheet} />}
    </FormLoader>
  );
}

function CallSheetForm({ sheet }: { sheet: CallSheet }): ReactElement {
  const { t } = useTranslation();
  const { country } = useAccount();
  const contactSchema = z.object({
    name: requiredText(),
    relation: optionalText(),
    phone: optionalPhone(country).pipe(z.string()),
  });
  const form = useAppForm({
    defaultValues: { notes: sheet.notes, contacts: sheet.contacts },
    schema: z.object({ notes: optionalText(limits.descriptionLength), contacts: z.array(contactSchema) }),
    save: (input) => updateCallSheet(sheet.id, input),
    onSaved: useCloseAfterSave(),
  });
  const { contacts } = form.values;

  function removeContact(removedIndex: number): void {
    form.setValue(
      "contacts",
      contacts.filter((_, index) => index !== removedIndex),
    );
  }

  return (
    <FormScreen form={form} title={t("projects.callSheet.edit")}>
      <TextField
        label={t("projects.callSheet.notes")}
        hint={t("projects.callSheet.notesHint")}
        isOptional
        multiline
        {...form.bindField("notes")}
      />
      {contacts.map((_, index) => (
        <Section
          key={index}
          title={t("projects.callSheet.contactNumber", { number: index + 1 })}
          action={{ label: t("common.remove"), onPress: () => removeContact(index) }}
        >
          <TextField
            label={t("projects.form.name")}
            autoCapitalize="words"
            {...form.bindField(`contacts[${index}].name`)}
          />
          <TextField
            label={t("projects.callSheet.relation")}
            placeholder={t("projects.callSheet.relationExample")}
            isOptional
            {...form.bindField(`contacts[${index}].relation`)}
          />
          <TextField
            label={t("projects.form.phone")}
            isLeftToRight
            inputMode="tel"
            placeholder={phoneFormats[country].example}
            {...form.bindField(`contacts[${index}].phone`)}
          />
        </Section>
      ))}
      {contacts.length < MAX_CONTACTS && (
        <Button
          variant="secondary"
          icon="add"
          label={t("projects.callSheet.addContact")}
          onPress={() => form.setValue("contacts", [...contacts, { name: "", relation: "", phone: "" }])}
        />
      )}
    </FormScreen>
  );
}
