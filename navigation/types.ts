import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { FeatureRoutes } from "@/navigation/routes";
import type { SetupRoutes, SignInRoutes } from "@/navigation/routes/auth";

export type TabParamList = {
  Home: { segment?: "jobs" | "community" | "studios" } | undefined;
  Hire: undefined;
  Chat: undefined;
  Market: undefined;
  Business: undefined;
};

export type RootStackParamList = SignInRoutes &
  SetupRoutes &
  FeatureRoutes & { Tabs: NavigatorScreenParams<TabParamList> | undefined };

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation` by declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
