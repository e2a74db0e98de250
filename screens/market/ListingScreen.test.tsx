import { screen, userEvent } from "@testing-library/react-native";

import type { Listing } from "@/api/market";
import { renderScreen } from "@/dev/testing/renderScreen";
import { TestApi } from "@/dev/testing/testApi";

const listing: Listing = {
  id: "listing-1",
  kind: "digital",
  category: "preset",
  title: "Mehndi presets",
  description: "",
  condition: null,
  price: 2500,
  currency: "PKR",
  rentalUnit: null,
  previewUrl: "https://previews.example.com/mehndi",
  cityId: "pk-lahore",
  status: "active",
  photoIds: [],
  seller: {
    id: "seller-1",
    name: "Sana Malik",
    role: "freelancer",
    logoId: null,
    cityId: "pk-lahore",
    isIdVerified: false,
    hasStudioBadge: false,
  },
  sellerRatingAverage: null,
  sellerRatingCount: 0,
  canReview: false,
  shareUrl: "https://lamha.test/l/listing-1",
  createdAt: "2027-03-01T06:00:00Z",
};

test("names the preview's host before opening it", async () => {
  const api = new TestApi().handle("get", "/listings/{id}", () => listing);
  const { services } = await renderScreen("Listing", { listingId: listing.id }, { api });

  await userEvent.press(await screen.findByText("See the preview"));
  expect(await screen.findByText(/Open .?previews\.example\.com/)).toBeVisible();
  expect(services.system.openUrl).not.toHaveBeenCalled();
  await userEvent.press(screen.getByRole("button", { name: "Open link" }));

  expect(services.system.openUrl).toHaveBeenCalledWith(listing.previewUrl);
});

test("says that a deleted listing is gone", async () => {
  await renderScreen("Listing", { listingId: listing.id });

  expect(await screen.findByText("No longer here")).toBeVisible();
});
