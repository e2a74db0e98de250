import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "@/components/overlays/OptionSheet";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { languageNames, languages } from "@/constants/languages";
import { useAction } from "@/hooks/useAction";
import { updatePreferences, usePreferences } from "@/stores/preferences";

const THEMES = ["system", "light", "dark"] as const;

/** Language and theme apply to this device at once, also offline. */
export function PreferenceRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const preferences = usePreferences();
  const changePreferences = useAction(updatePreferences);
  const [openSheet, setOpenSheet] = useState<"language" | "theme" | null>(null);

  return (
    <>
      <RowGroup>
        <Row
          icon="language"
          title={t("settings.language")}
          trailing={languageNames[preferences.language]}
          onPress={() => setOpenSheet("language")}
        />
        <Row
          icon="moon"
          title={t("settings.theme")}
          trailing={t(`settings.themes.${preferences.theme}`)}
          onPress={() => setOpenSheet("theme")}
        />
        <Row
          icon="notifications"
          title={t("common.notifications")}
          onPress={() => navigation.navigate("NotificationSettings")}
        />
      </RowGroup>
      <OptionSheet
        title={t("settings.language")}
        isOpen={openSheet === "language"}
        onClose={() => setOpenSheet(null)}
        options={languages.map((value) => ({ value, label: languageNames[value] }))}
        value={preferences.language}
        onChange={(language) => changePreferences.run({ language })}
      />
      <OptionSheet
        title={t("settings.theme")}
        isOpen={openSheet === "theme"}
        onClose={() => setOpenSheet(null)}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={preferences.theme}
        onChange={(theme) => changePreferences.run({ theme })}
      />
    </>
  );
}
