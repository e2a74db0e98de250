import type { Country } from "@/constants/countries";
import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type SignInRoutes = {
  SignIn: undefined;
  VerifyCode: { identifier: string; country: Country; resendAfterSeconds: number };
};

export type SetupRoutes = {
  ChooseRole: undefined;
  ChooseCity: { role: "freelancer" | "studio" };
  ProfileSetup: { role: "freelancer" | "studio"; cityId: string };
};

export const signInScreens: ScreenRegistry<SignInRoutes> = {
  SignIn: { load: () => require("@/screens/auth/SignInScreen") },
  VerifyCode: { load: () => require("@/screens/auth/VerifyCodeScreen") },
};

export const setupScreens: ScreenRegistry<SetupRoutes> = {
  ChooseRole: { load: () => require("@/screens/auth/ChooseRoleScreen") },
  ChooseCity: { load: () => require("@/screens/auth/ChooseCityScreen") },
  ProfileSetup: { load: () => require("@/screens/profile/ProfileSetupScreen") },
};
