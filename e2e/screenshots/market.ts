import type { ListingKind } from "@/api/market";
import { type ApiClient, createAccount, readData } from "../support";
import type { ScreenshotDefinition } from "./runner/definitions";

const account = "lahore-studio";
const createEmptyAccount: ScreenshotDefinition["account"] = () =>
  createAccount({ role: "studio", cityId: "ae-dubai" });

async function findListing(
  api: ApiClient,
  kind: ListingKind,
  search: string,
): Promise<{ listingId: string }> {
  const page = await readData(
    api.GET("/listings", { params: { query: { kind, search, cityId: "pk-lahore" } } }),
  );
  return { listingId: page.items[0]?.id ?? "" };
}

export const screenshots: ScreenshotDefinition[] = [
  { name: "sale", route: "Market", account },
  {
    name: "rental",
    route: "Market",
    account,
    steps: ({ page, t }) => page.getByRole("tab", { name: t("market.kinds.rental") }).click(),
  },
  {
    name: "digital",
    route: "Market",
    account,
    steps: ({ page, t }) => page.getByRole("tab", { name: t("market.kinds.digital") }).click(),
  },
  {
    name: "filters",
    route: "Market",
    account,
    steps: ({ page, t }) => page.getByRole("button", { name: t("market.filters.title") }).click(),
  },
  { name: "empty", route: "Market", account: createEmptyAccount },
  {
    name: "listing",
    route: "Listing",
    account,
    height: 1250,
    params: ({ api }) => findListing(api, "sale", "50 mm"),
  },
  {
    name: "listing-digital",
    route: "Listing",
    account,
    params: ({ api }) => findListing(api, "digital", "mehndi"),
  },
  {
    name: "listing-own",
    route: "Listing",
    account,
    params: ({ api }) => findListing(api, "rental", "stage"),
  },
  { name: "form", route: "ListingForm", account, height: 1300 },
  {
    name: "form-edit",
    route: "ListingForm",
    account,
    height: 1300,
    params: ({ api }) => findListing(api, "digital", "reel"),
  },
  { name: "mine", route: "MyListings", account },
  { name: "mine-empty", route: "MyListings", account: createEmptyAccount },
  {
    name: "review-form",
    route: "ListingReviewForm",
    account,
    params: ({ api }) => findListing(api, "sale", "50 mm"),
  },
  {
    name: "reviews",
    route: "SellerReviews",
    account,
    params: async ({ api }) => {
      const { listingId: id } = await findListing(api, "sale", "50 mm");
      return {
        sellerId: (await readData(api.GET("/listings/{id}", { params: { path: { id } } }))).seller.id,
      };
    },
  },
  {
    name: "page",
    account,
    url: async ({ api, language }) =>
      `/l/${(await findListing(api, "sale", "50 mm")).listingId}?lang=${language}`,
  },
];
