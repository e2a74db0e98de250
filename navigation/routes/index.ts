import { type AgreementRoutes, agreementScreens } from "@/navigation/routes/agreements";
import { type BackupRoutes, backupScreens } from "@/navigation/routes/backups";
import { type BookingRoutes, bookingScreens } from "@/navigation/routes/bookings";
import { type ChatRoutes, chatScreens } from "@/navigation/routes/chat";
import { type HireRoutes, hireScreens } from "@/navigation/routes/hire";
import { type JobRoutes, jobScreens } from "@/navigation/routes/jobs";
import { type KhataRoutes, khataScreens } from "@/navigation/routes/khata";
import { type MarketRoutes, marketScreens } from "@/navigation/routes/market";
import { type ProfileRoutes, profileScreens } from "@/navigation/routes/profile";
import { type ProjectRoutes, projectScreens } from "@/navigation/routes/projects";
import { type QuotationRoutes, quotationScreens } from "@/navigation/routes/quotations";
import { type ReportRoutes, reportScreens } from "@/navigation/routes/reports";
import { type SettingsRoutes, settingsScreens } from "@/navigation/routes/settings";
import { type SupportRoutes, supportScreens } from "@/navigation/routes/support";
import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type FeatureRoutes = AgreementRoutes &
  BackupRoutes &
  BookingRoutes &
  ChatRoutes &
  HireRoutes &
  JobRoutes &
  KhataRoutes &
  MarketRoutes &
  ProfileRoutes &
  ProjectRoutes &
  QuotationRoutes &
  ReportRoutes &
  SettingsRoutes &
  SupportRoutes;

/** The screens above the tabs. */
export const featureScreens: ScreenRegistry<FeatureRoutes> = {
  ...agreementScreens,
  ...backupScreens,
  ...bookingScreens,
  ...chatScreens,
  ...hireScreens,
  ...jobScreens,
  ...khataScreens,
  ...marketScreens,
  ...profileScreens,
  ...projectScreens,
  ...quotationScreens,
  ...reportScreens,
  ...settingsScreens,
  ...supportScreens,
};
