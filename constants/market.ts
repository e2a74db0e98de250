import type { IconName } from "@/constants/icons";

export const LISTING_KINDS = ["sale", "rental", "digital"] as const;
export const LISTING_STATUSES = ["active", "reserved", "sold"] as const;
export const LISTING_CONDITIONS = ["new", "like_new", "good", "fair"] as const;
export const LISTING_SORTS = ["newest", "lowest_price", "highest_price"] as const;
export const RENTAL_UNITS = ["day", "week"] as const;
export const GEAR_CATEGORIES = ["camera", "lens", "lighting", "audio", "drone", "other"] as const;

export const CATEGORIES_BY_KIND = {
  sale: GEAR_CATEGORIES,
  rental: GEAR_CATEGORIES,
  digital: ["preset", "lut", "psd", "template", "other"],
} as const;

export const CATEGORY_ICONS = {
  camera: "camera",
  lens: "aperture",
  lighting: "bulb",
  audio: "mic",
  drone: "airplane",
  preset: "color-wand",
  lut: "color-filter",
  psd: "layers",
  template: "albums",
  other: "cube",
} satisfies Record<string, IconName>;

/** Of a listing or a post. */
export const MAX_PHOTO_COUNT = 10;
