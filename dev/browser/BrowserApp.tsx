import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { App } from "@/App";
import { languageDirections } from "@/constants/languages";
import { browserServices } from "@/dev/browser/services";
import { sharedItems } from "@/dev/browser/share";
import { DemoLogins } from "@/dev/DemoLogins";
import { getDevApiUrl } from "@/dev/apiUrl";
import { navigationRef } from "@/navigation/navigationRef";
import { usePreferences } from "@/stores/preferences";

const apiUrl = localStorage.getItem("lamha.apiUrl") ?? getDevApiUrl(location.hostname);

Object.assign(window, { lamha: { navigationRef, sharedItems } });

// A multiline input grows with its text, as on a phone.
document.head.insertAdjacentHTML("beforeend", "<style>textarea { field-sizing: content; }</style>");

export function BrowserApp(): ReactElement {
  const language = usePreferences((state) => state.language);
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  // react-native-web ignores I18nManager and resolves start and end from the nearest `dir`.
  return (
    <View style={styles.root} {...{ dir: languageDirections[language] }}>
      <App services={browserServices} apiUrl={apiUrl} overlay={<DemoLogins />} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
