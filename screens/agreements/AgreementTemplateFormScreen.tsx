import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import {
  type AgreementTemplate,
  useAgreementTemplate,
  useDeleteAgreementTemplate,
  useSaveAgreementTemplate,
} from "@/api/agreements";
import { LanguageField } from "@/components/agreements/LanguageField";
import { WordingField } from "@/components/agreements/WordingField";
import { Button } from "@/components/Button";
import { FormLoader } from "@/components/form/FormLoader";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { type Language, languages } from "@/constants/languages";
import { limits } from "@/constants/limits";
import { useAction } from "@/hooks/useAction";
import { useAppForm } from "@/hooks/useAppForm";
import { useLanguage } from "@/hooks/useLanguage";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { confirmAction } from "@/stores/dialog";
import { type BuiltInTemplateKind, getBuiltInTemplate } from "@/utils/agreements/templates";
import { requiredText } from "@/utils/validation";

const schema = z.object({
  id: z.string(),
  language: z.enum(languages),
  title: requiredText(),
  body: requiredText(limits.agreementLength),
});

interface TemplateFormProps {
  title: string;
  template: AgreementTemplate;
  /** The built-in template that this one copies. Until it is edited, its text follows the language. */
  copiedKind?: BuiltInTemplateKind;
  children?: ReactNode;
}

function TemplateForm({ title, template, copiedKind, children }: TemplateFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveTemplate = useSaveAgreementTemplate();
  const form = useAppForm({
    defaultValues: template,
    schema,
    save: (output) => saveTemplate.mutateAsync(output),
    onSaved: () => navigation.goBack(),
  });

  function selectLanguage(language: Language): void {
    if (copiedKind) {
      const original = getBuiltInTemplate(copiedKind, form.values.language);
      const translation = getBuiltInTemplate(copiedKind, language);
      if (form.values.title === original.title) form.setValue("title", translation.title);
      if (form.values.body === original.body) form.setValue("body", translation.body);
    }
    form.setValue("language", language);
  }

  return (
    <FormScreen form={form} title={title}>
      <LanguageField value={form.values.language} onChange={selectLanguage} />
      <TextField label={t("agreements.form.title")} {...form.bindField("title")} />
      <WordingField {...form.bindField("body")} />
      {children}
    </FormScreen>
  );
}

function SavedTemplateForm({ templateId }: { templateId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAgreementTemplate(templateId);
  const deleteTemplate = useDeleteAgreementTemplate();
  const title = t("agreements.templates.edit");
  const remove = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("agreements.templates.deleteQuestion"),
      message: t("agreements.templates.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteTemplate.mutateAsync(templateId);
    navigation.goBack();
  });
  return (
    <FormLoader title={title} query={query}>
      {(template) => (
        <TemplateForm title={title} template={template}>
          <Button
            variant="danger"
            label={t("common.delete")}
            onPress={remove.run}
            isBusy={deleteTemplate.isPending}
          />
        </TemplateForm>
      )}
    </FormLoader>
  );
}

export default function AgreementTemplateFormScreen({
  route,
}: ScreenProps<"AgreementTemplateForm">): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { templateId, copiedKind } = route.params ?? {};
  if (templateId) return <SavedTemplateForm templateId={templateId} />;
  const text = copiedKind ? getBuiltInTemplate(copiedKind, language) : { language, title: "", body: "" };
  return (
    <TemplateForm
      title={t("agreements.templates.create")}
      template={{ id: getServices().createId(), ...text }}
      copiedKind={copiedKind}
    />
  );
}
