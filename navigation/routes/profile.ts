import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type ProfileRoutes = {
  MyProfile: undefined;
  EditProfile: undefined;
  PaymentDetails: undefined;
  Packages: undefined;
  PackageForm: { packageId?: string } | undefined;
  Portfolio: undefined;
  AddPortfolioPhotos: undefined;
  PortfolioCaption: { itemId: string };
  Notifications: undefined;
};

export const profileScreens: ScreenRegistry<ProfileRoutes> = {
  MyProfile: { load: () => require("@/screens/profile/MyProfileScreen"), path: "profile" },
  EditProfile: { load: () => require("@/screens/profile/EditProfileScreen"), isForm: true },
  PaymentDetails: { load: () => require("@/screens/profile/PaymentDetailsScreen"), isForm: true },
  Packages: { load: () => require("@/screens/profile/PackagesScreen") },
  PackageForm: { load: () => require("@/screens/profile/PackageFormScreen"), isForm: true },
  Portfolio: { load: () => require("@/screens/profile/PortfolioScreen") },
  AddPortfolioPhotos: { load: () => require("@/screens/profile/AddPortfolioPhotosScreen"), isForm: true },
  PortfolioCaption: { load: () => require("@/screens/profile/PortfolioCaptionScreen"), isForm: true },
  Notifications: {
    load: () => require("@/screens/notifications/NotificationsScreen"),
    path: "notifications",
  },
};
