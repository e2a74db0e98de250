import cityList from "@/constants/cities.json";
import { computeDistanceKm, type Coordinates } from "@/utils/distance";
import { normalizeSearchText } from "@/utils/searchText";

export type City = Coordinates & {
  id: string;
  name: string;
  nameUr?: string;
  nameHi?: string;
  region: string;
  /** ISO 3166-1 alpha-2 code. */
  country: string;
  /** IANA time zone name. */
  timeZone: string;
  population: number;
  aliases: string[];
};

/** `terms` holds the city's normalized names without spaces, and `words` their separate words. */
type SearchEntry = { city: City; terms: string[]; words: string[] };

const MAX_RESULT_COUNT = 50;

/** Sorted by population, largest first. */
const cities: City[] = cityList;

// Both indexes are built on first use, to keep them out of the app's start-up.
let citiesById: Map<string, City> | undefined;
let searchEntries: SearchEntry[] | undefined;

export function getCity(id: string): City | undefined {
  citiesById ??= new Map(cities.map((city) => [city.id, city]));
  return citiesById.get(id);
}

/** Falls back to the English name, and to `id` for a city that this version does not list. */
export function getCityName(id: string, language: "en" | "ur" | "hi"): string {
  const city = getCity(id);
  if (!city) return id;
  return { en: city.name, ur: city.nameUr, hi: city.nameHi }[language] ?? city.name;
}

function createSearchEntry(city: City): SearchEntry {
  const names = [city.name, city.nameUr, city.nameHi, ...city.aliases]
    .filter((name) => name !== undefined)
    .map((name) => normalizeSearchText(name).split(" "));
  return { city, terms: names.map((words) => words.join("")), words: names.flat() };
}

/** Lower is better: exact name, name prefix, word prefix, substring. No match gives `undefined`. */
function getMatchRank({ terms, words }: SearchEntry, term: string): number | undefined {
  if (!terms.some((name) => name.includes(term))) return undefined;
  if (terms.includes(term)) return 0;
  if (terms.some((name) => name.startsWith(term))) return 1;
  return words.some((word) => word.startsWith(term)) ? 2 : 3;
}

function findMatches(term: string): { city: City; rank: number }[] {
  if (term === "") return cities.map((city) => ({ city, rank: 0 }));
  searchEntries ??= cities.map(createSearchEntry);
  return searchEntries.flatMap((entry) => {
    const rank = getMatchRank(entry, term);
    return rank === undefined ? [] : [{ city: entry.city, rank }];
  });
}

/**
 * Returns up to 50 cities, ordered by match rank, then `preferredCountry` first, then population.
 * An empty `query` matches every city.
 */
export function searchCities(query: string, preferredCountry?: string): City[] {
  const getCountryRank = (city: City): number => (city.country === preferredCountry ? 0 : 1);
  return findMatches(normalizeSearchText(query).replaceAll(" ", ""))
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        getCountryRank(first.city) - getCountryRank(second.city) ||
        second.city.population - first.city.population,
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(({ city }) => city);
}

export function findNearestCity(location: Coordinates): City {
  return cities
    .map((city) => ({ city, distanceKm: computeDistanceKm(location, city) }))
    .reduce((nearest, next) => (next.distanceKm < nearest.distanceKm ? next : nearest)).city;
}
