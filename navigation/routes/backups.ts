import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type BackupRoutes = {
  Backup: undefined;
};

export const backupScreens: ScreenRegistry<BackupRoutes> = {
  Backup: { load: () => require("@/screens/backups/BackupScreen"), path: "backup" },
};
