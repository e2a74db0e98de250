import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type MarketRoutes = {
  Listing: { listingId: string };
  ListingForm: { listingId?: string } | undefined;
  MyListings: undefined;
  MyGear: undefined;
  Post: { postId: string };
  PostForm: { postId?: string } | undefined;
};

export const marketScreens: ScreenRegistry<MarketRoutes> = {};
