import { z } from "zod";

import type { CrewRole } from "@/constants/crewRoles";
import { limits } from "@/constants/limits";
import { getCity } from "@/utils/cities";
import type { Coordinates } from "@/utils/distance";
import { type FormPhoto, uploadedPhotos } from "@/utils/photos";
import { optionalAmount, optionalText, requiredText, withErrorCode } from "@/utils/validation";

/** The server enforces the same limits. */
export const profileLimits = {
  skillCount: 30,
  packageCount: 20,
  packageItemCount: 30,
  portfolioCount: 60,
} as const;

/** Latin and Urdu commas, and line breaks. */
const SKILL_SEPARATOR = /[,،\n]/;

export interface ProfileValues {
  role: "freelancer" | "studio";
  logo: FormPhoto[];
  name: string;
  roles: CrewRole[];
  cityId: string;
  location: Coordinates | null;
  dayRate: string;
  bio: string;
  skills: string;
}

/** Text that holds a list: split at `separator`, without blank or repeated entries. */
export function textList(separator: RegExp, maxCount: number): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => [...new Set(text.split(separator).map((entry) => entry.trim()))].filter(Boolean))
    .pipe(z.array(z.string()).max(maxCount))
    .refine(
      (entries) => entries.every((entry) => [...entry].length <= limits.nameLength),
      withErrorCode("list_entry_too_long"),
    );
}

/** Parses `ProfileValues` to the body of `PUT /me/profile`. */
export const profileSchema = z
  .object({
    role: z.enum(["freelancer", "studio"]),
    logo: uploadedPhotos(),
    name: requiredText(),
    roles: z.array(z.custom<CrewRole>()),
    cityId: z.string(),
    location: z.custom<Coordinates | null>(),
    dayRate: optionalAmount(),
    bio: optionalText(limits.descriptionLength),
    skills: textList(SKILL_SEPARATOR, profileLimits.skillCount),
  })
  .refine(({ role, roles }) => role === "studio" || roles.length > 0, {
    ...withErrorCode("choose_one", ["roles"]),
    // By default an object's rule waits until all its fields are valid.
    when: () => true,
  })
  .transform(({ logo, ...profile }) => ({ ...profile, logoId: logo[0] ?? null }));

const currencies: Record<string, string> = {
  PK: "PKR",
  IN: "INR",
  AE: "AED",
  GB: "GBP",
  US: "USD",
  CA: "CAD",
};

/** Returns the currency that the server gives an account in `cityId`. */
export function getCityCurrency(cityId: string): string {
  return currencies[getCity(cityId)?.country ?? ""] ?? "PKR";
}
