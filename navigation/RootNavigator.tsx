import { DarkTheme, DefaultTheme, type LinkingOptions, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { SignedInRuntime } from "@/components/SignedInRuntime";
import { languageDirections } from "@/constants/languages";
import { AccountContext, isAccountComplete } from "@/hooks/useAccount";
import { useLanguage } from "@/hooks/useLanguage";
import { useTheme } from "@/hooks/useTheme";
import { navigationRef } from "@/navigation/navigationRef";
import { featureScreens } from "@/navigation/routes";
import { setupScreens, signInScreens } from "@/navigation/routes/auth";
import type { ScreenDefinition } from "@/navigation/screenRegistry";
import { TabNavigator } from "@/navigation/TabNavigator";
import type { RootStackParamList } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { useAuth } from "@/stores/auth";

type Screens = Record<string, ScreenDefinition>;

const Stack = createNativeStackNavigator<RootStackParamList>();

const signedInScreens: Screens = { Tabs: { load: () => ({ default: TabNavigator }) }, ...featureScreens };

/** The first of `screens` opens first. */
function ScreenStack({ screens }: { screens: Screens }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, { load, isForm }]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootStackParamList}
          getComponent={() => load().default}
          options={{ animation: isForm ? "slide_from_bottom" : "default" }}
        />
      ))}
    </Stack.Navigator>
  );
}

function getLinkingOptions(): LinkingOptions<RootStackParamList> {
  const prefixes = getServices().system.linkPrefixes;
  const paths = Object.entries(signedInScreens).flatMap(([name, { path }]) => (path ? [[name, path]] : []));
  return {
    enabled: prefixes.length > 0,
    prefixes,
    config: { initialRouteName: "Tabs", screens: Object.fromEntries(paths) },
  };
}

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const direction = languageDirections[useLanguage()];
  const account = useAuth((state) => state.session?.user);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      linking={getLinkingOptions()}
      documentTitle={{ formatter: () => "Lamha" }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.screen, card: colors.card } }}
      onReady={getServices().system.hideSplash}
    >
      {account && isAccountComplete(account) ? (
        <AccountContext key={account.id} value={account}>
          <SignedInRuntime>
            <ScreenStack screens={signedInScreens} />
          </SignedInRuntime>
        </AccountContext>
      ) : (
        <ScreenStack screens={account ? setupScreens : signInScreens} />
      )}
    </NavigationContainer>
  );
}
