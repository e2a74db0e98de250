import { countries, type Country } from "@/constants/countries";

const COUNTRIES_BY_TIME_ZONE: Record<string, Country> = {
  "Asia/Karachi": "PK",
  "Asia/Kolkata": "IN",
  "Asia/Calcutta": "IN",
  "Asia/Dubai": "AE",
};

/** The time zone comes first, because many phones in India and Pakistan keep the en-US or en-GB locale. */
export function inferCountry(locale: { country: string | null; timeZone: string | null }): Country {
  return (
    COUNTRIES_BY_TIME_ZONE[locale.timeZone ?? ""] ??
    countries.find((country) => country === locale.country) ??
    "PK"
  );
}
