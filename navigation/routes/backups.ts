import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type BackupRoutes = {
  Backup: undefined;
};

export const backupScreens: ScreenRegistry<BackupRoutes> = {};
