import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type ReportRoutes = {
  Reports: undefined;
  DeleteAccount: undefined;
};

export const reportScreens: ScreenRegistry<ReportRoutes> = {
  Reports: { load: () => require("@/screens/reports/ReportsScreen") },
  DeleteAccount: { load: () => require("@/screens/deletion/DeleteAccountScreen") },
};
