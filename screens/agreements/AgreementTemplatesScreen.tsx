import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAgreementTemplates } from "@/api/agreements";
import type { IconName } from "@/constants/icons";
import { Body } from "@/components/layout/Body";
import { Screen } from "@/components/layout/Screen";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/states/QueryView";
import { languageNames } from "@/constants/languages";
import type { ScreenProps } from "@/navigation/types";
import { BUILT_IN_TEMPLATE_KINDS, type BuiltInTemplateKind } from "@/utils/agreements/templates";

const KIND_ICONS: Record<BuiltInTemplateKind, IconName> = {
  client: "heart",
  crew: "people",
  rental: "camera",
};

export default function AgreementTemplatesScreen({
  navigation,
}: ScreenProps<"AgreementTemplates">): ReactElement {
  const { t } = useTranslation();
  const query = useAgreementTemplates();
  return (
    <Screen title={t("agreements.templates.title")}>
      <QueryView query={query}>
        {(templates) => (
          <Body onRefresh={query.refetch}>
            <Section title={t("agreements.templates.own")}>
              <RowGroup>
                {templates.map(({ id, title, language }) => (
                  <Row
                    key={id}
                    icon="document-text"
                    title={title}
                    subtitle={languageNames[language]}
                    onPress={() => navigation.navigate("AgreementTemplateForm", { templateId: id })}
                  />
                ))}
                <Row
                  icon="add"
                  title={t("agreements.templates.create")}
                  onPress={() => navigation.navigate("AgreementTemplateForm")}
                />
              </RowGroup>
            </Section>
            <Section title={t("agreements.templates.builtIn")}>
              <RowGroup>
                {BUILT_IN_TEMPLATE_KINDS.map((kind) => (
                  <Row
                    key={kind}
                    icon={KIND_ICONS[kind]}
                    title={t(`agreements.templates.kinds.${kind}.title`)}
                    subtitle={t(`agreements.templates.kinds.${kind}.summary`)}
                    onPress={() => navigation.navigate("AgreementTemplateForm", { copiedKind: kind })}
                  />
                ))}
              </RowGroup>
            </Section>
            <Notice tone="info" message={t("agreements.templates.notLegalAdvice")} />
          </Body>
        )}
      </QueryView>
    </Screen>
  );
}
