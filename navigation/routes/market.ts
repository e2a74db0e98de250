import type { ListingKind } from "@/api/market";
import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type MarketRoutes = {
  Listing: { listingId: string };
  /** `listingId` edits a listing. Otherwise `kind` and `gearId` prefill a new one. */
  ListingForm: { listingId?: string; kind?: ListingKind; gearId?: string } | undefined;
  ListingReviewForm: { listingId: string };
  MyListings: undefined;
  SellerReviews: { sellerId: string };
  MyGear: undefined;
  GearItem: { gearId: string };
  GearForm: { gearId: string } | undefined;
  Post: { postId: string };
  PostForm: { postId?: string } | undefined;
};

export const marketScreens: ScreenRegistry<MarketRoutes> = {
  Listing: { load: () => require("@/screens/market/ListingScreen"), path: "listings/:listingId" },
  ListingForm: { load: () => require("@/screens/market/ListingFormScreen"), isForm: true },
  ListingReviewForm: { load: () => require("@/screens/market/ListingReviewFormScreen"), isForm: true },
  MyListings: { load: () => require("@/screens/market/MyListingsScreen") },
  SellerReviews: { load: () => require("@/screens/market/SellerReviewsScreen") },
  MyGear: { load: () => require("@/screens/gear/MyGearScreen") },
  GearItem: { load: () => require("@/screens/gear/GearItemScreen") },
  GearForm: { load: () => require("@/screens/gear/GearFormScreen"), isForm: true },
  Post: { load: () => require("@/screens/community/PostScreen"), path: "posts/:postId" },
  PostForm: { load: () => require("@/screens/community/PostFormScreen"), isForm: true },
};
