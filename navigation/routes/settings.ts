import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsScreens: ScreenRegistry<SettingsRoutes> = {};
