import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type ProfileRoutes = {
  MyProfile: undefined;
  EditProfile: undefined;
  PaymentDetails: undefined;
  Packages: undefined;
  PackageForm: { packageId?: string } | undefined;
  Portfolio: undefined;
  Notifications: undefined;
};

export const profileScreens: ScreenRegistry<ProfileRoutes> = {};
