import english from "@/constants/agreementTemplates/en.json";
import hindi from "@/constants/agreementTemplates/hi.json";
import urdu from "@/constants/agreementTemplates/ur.json";
import type { Language } from "@/constants/languages";

export const BUILT_IN_TEMPLATE_KINDS = ["client", "crew", "rental"] as const;

export type BuiltInTemplateKind = (typeof BUILT_IN_TEMPLATE_KINDS)[number];

export interface TemplateText {
  language: Language;
  title: string;
  body: string;
}

const TEMPLATES: Record<Language, typeof english> = { en: english, ur: urdu, hi: hindi };

export function getBuiltInTemplate(kind: BuiltInTemplateKind, language: Language): TemplateText {
  const { title, clauses } = TEMPLATES[language][kind];
  return { language, title, body: clauses.join("\n\n") };
}

export function findBuiltInKind(key: string | null): BuiltInTemplateKind | undefined {
  return BUILT_IN_TEMPLATE_KINDS.find((kind) => kind === key);
}
