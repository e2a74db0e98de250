import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Body } from "@/components/layout/Body";
import { Screen } from "@/components/layout/Screen";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { AccountRows } from "@/components/settings/AccountRows";
import { PreferenceRows } from "@/components/settings/PreferenceRows";
import { SignOutRow } from "@/components/settings/SignOutRow";
import { useAction } from "@/hooks/useAction";
import { useLanguage } from "@/hooks/useLanguage";
import type { ScreenProps } from "@/navigation/types";
import { getApiUrl, getServices } from "@/services/registry";

export default function SettingsScreen({ navigation: { navigate } }: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const openLegalPage = useAction((page: "terms" | "privacy") =>
    getServices().system.openUrl(`${getApiUrl()}/legal/${page}?lang=${language}`),
  );

  return (
    <Screen title={t("settings.title")}>
      <Body>
        <PreferenceRows />
        <Section title={t("settings.sections.account")}>
          <AccountRows />
        </Section>
        <Section title={t("settings.sections.about")}>
          <RowGroup>
            <Row icon="help-buoy" title={t("settings.help")} onPress={() => navigate("Help")} />
            <Row icon="document-text" title={t("auth.terms")} onPress={() => openLegalPage.run("terms")} />
            <Row icon="lock-closed" title={t("auth.privacy")} onPress={() => openLegalPage.run("privacy")} />
            <Row icon="heart" title={t("settings.credits.title")} onPress={() => navigate("Credits")} />
          </RowGroup>
        </Section>
        <RowGroup>
          <SignOutRow />
          <Row
            icon="trash"
            title={t("settings.deleteAccount")}
            isDestructive
            onPress={() => navigate("DeleteAccount")}
          />
        </RowGroup>
      </Body>
    </Screen>
  );
}
