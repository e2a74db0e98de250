import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type ReportRoutes = {
  Reports: undefined;
  DeleteAccount: undefined;
};

export const reportScreens: ScreenRegistry<ReportRoutes> = {};
