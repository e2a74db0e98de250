import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type SettingsRoutes = {
  Settings: undefined;
  NotificationSettings: undefined;
  ChangeContact: { kind: "phone" | "email" };
  Credits: undefined;
};

export const settingsScreens: ScreenRegistry<SettingsRoutes> = {
  Settings: { load: () => require("@/screens/settings/SettingsScreen"), path: "settings" },
  NotificationSettings: { load: () => require("@/screens/settings/NotificationSettingsScreen") },
  ChangeContact: { load: () => require("@/screens/settings/ChangeContactScreen"), isForm: true },
  Credits: { load: () => require("@/screens/settings/CreditsScreen") },
};
