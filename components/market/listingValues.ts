import { z } from "zod";

import type { Gear } from "@/api/gear";
import type { Listing, ListingCategory, ListingInput, ListingKind } from "@/api/market";
import type { Schemas } from "@/api/types";
import { limits } from "@/constants/limits";
import { RENTAL_UNITS } from "@/constants/market";
import { getServices } from "@/services/registry";
import { type FormPhoto, toFormPhotos, uploadedPhotos } from "@/utils/photos";
import { getPreviewHost } from "@/utils/previewUrl";
import {
  optionalText,
  requiredAmount,
  requiredChoice,
  requiredText,
  withErrorCode,
} from "@/utils/validation";

const MAX_PREVIEW_URL_LENGTH = 2_000;

export interface ListingValues extends Pick<
  Listing,
  "id" | "kind" | "title" | "description" | "condition" | "cityId"
> {
  category: ListingCategory | null;
  price: string;
  rentalUnit: Schemas["RentalUnit"];
  previewUrl: string;
  photoIds: FormPhoto[];
}

const commonFields = {
  id: z.string(),
  category: requiredChoice<ListingCategory>(),
  title: requiredText(),
  description: optionalText(limits.descriptionLength),
  price: requiredAmount(0),
  cityId: z.string(),
  photoIds: uploadedPhotos(),
};
const condition = requiredChoice<Schemas["ListingCondition"]>();

export const listingSchema: z.ZodType<ListingInput> = z.discriminatedUnion("kind", [
  z.object({ ...commonFields, kind: z.literal("sale"), condition }),
  z.object({ ...commonFields, kind: z.literal("rental"), condition, rentalUnit: z.enum(RENTAL_UNITS) }),
  z.object({
    ...commonFields,
    kind: z.literal("digital"),
    previewUrl: requiredText(MAX_PREVIEW_URL_LENGTH).refine(
      (url) => getPreviewHost(url) !== null,
      withErrorCode("preview_url_not_https"),
    ),
  }),
]);

/** Takes the name, category and photo of `gear`. Its serial and value are private. */
export function createListingValues(kind: ListingKind, cityId: string, gear?: Gear): ListingValues {
  return {
    id: getServices().createId(),
    kind,
    category: gear?.category ?? null,
    title: gear?.name ?? "",
    description: "",
    condition: null,
    price: "",
    rentalUnit: "day",
    previewUrl: "",
    cityId,
    photoIds: toFormPhotos([gear?.photoId]),
  };
}

export function toListingValues(listing: Listing): ListingValues {
  const { id, kind, category, title, description, condition, cityId } = listing;
  return {
    id,
    kind,
    category,
    title,
    description,
    condition,
    cityId,
    price: String(listing.price),
    rentalUnit: listing.rentalUnit ?? "day",
    previewUrl: listing.previewUrl ?? "",
    photoIds: toFormPhotos(listing.photoIds),
  };
}
