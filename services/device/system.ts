import NetInfo from "@react-native-community/netinfo";
import { reloadAppAsync } from "expo";
import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { I18nManager } from "react-native";

import type { SystemService } from "@/services/types";

void SplashScreen.preventAutoHideAsync();

// NetInfo's default reachability probe calls a third party. Failed requests already show an unreachable server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceSystem: SystemService = {
  getLocale() {
    const [locale] = getLocales();
    return {
      language: locale.languageCode,
      country: locale.regionCode,
      timeZone: getCalendars()[0].timeZone,
    };
  },

  async applyLayoutDirection(direction) {
    const isRightToLeft = direction === "rtl";
    if (I18nManager.isRTL === isRightToLeft) return;
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    await reloadAppAsync("The layout direction changed");
  },

  subscribeToConnectivity: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),

  openSettings: () => Linking.openSettings(),

  async openUrl(url) {
    await Linking.openURL(url);
  },

  playHaptic(kind) {
    void (kind === "tick"
      ? Haptics.selectionAsync()
      : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
  },

  hideSplash: () => SplashScreen.hide(),
  linkPrefixes: [Linking.createURL("/")],
};
