import { createAccount, createAccountWithoutProfile, readData } from "../support";
import type { ScreenshotDefinition } from "./runner/definitions";

const createFreelancer = (): ReturnType<typeof createAccount> => createAccount({ role: "freelancer" });

export const screenshots: ScreenshotDefinition[] = [
  {
    name: "setup",
    route: "ProfileSetup",
    account: createAccountWithoutProfile,
    params: async () => ({ role: "freelancer", cityId: "pk-lahore" }),
    height: 1700,
  },
  { name: "mine", route: "MyProfile", account: "lahore-freelancer", height: 1350 },
  { name: "mine-studio", route: "MyProfile", account: "jaipur-studio" },
  { name: "mine-new", route: "MyProfile", account: createFreelancer },
  { name: "edit", route: "EditProfile", account: "lahore-freelancer", height: 1400 },
  { name: "payment-details", route: "PaymentDetails", account: "lahore-studio" },
  { name: "packages", route: "Packages", account: "lahore-studio" },
  { name: "packages-empty", route: "Packages", account: createFreelancer },
  {
    name: "package-form",
    route: "PackageForm",
    account: "lahore-studio",
    params: async ({ api }) => ({ packageId: (await readData(api.GET("/me/packages")))[0]?.id }),
  },
  { name: "portfolio", route: "Portfolio", account: "lahore-studio" },
  { name: "portfolio-empty", route: "Portfolio", account: createFreelancer },
  {
    name: "portfolio-viewer",
    route: "Portfolio",
    account: "lahore-studio",
    steps: ({ page, t }) =>
      page.getByRole("button", { name: t("common.photos.numbered", { number: 2, total: 6 }) }).click(),
  },
  { name: "add-photos", route: "AddPortfolioPhotos", account: "lahore-studio" },
  {
    name: "caption",
    route: "PortfolioCaption",
    account: "lahore-studio",
    params: async ({ api }) => ({ itemId: (await readData(api.GET("/me/portfolio")))[0]?.id ?? "" }),
  },
  { name: "notifications", route: "Notifications", account: "lahore-studio" },
  { name: "notifications-empty", route: "Notifications", account: createFreelancer },
];
