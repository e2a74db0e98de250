import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/ChoiceField";
import { type Language, languageNames, languages } from "@/constants/languages";
import type { FieldProps } from "@/hooks/useAppForm";

const OPTIONS = languages.map((value) => ({ value, label: languageNames[value] }));

export function LanguageField(field: FieldProps<Language>): ReactElement {
  const { t } = useTranslation();
  return <ChoiceField label={t("agreements.form.language")} options={OPTIONS} {...field} />;
}
