import cityList from "@/constants/cities.json";
import { findNearestCity, getCity, getCityName, searchCities } from "@/utils/cities";

function searchCityIds(query: string, preferredCountry?: string): string[] {
  return searchCities(query, preferredCountry).map((city) => city.id);
}

describe("city list", () => {
  it("has unique ids", () => {
    expect(new Set(cityList.map((city) => city.id)).size).toBe(cityList.length);
  });

  it("has Urdu and Hindi names for the 150 largest Indian and Pakistani cities", () => {
    const largestCities = cityList.filter((city) => ["IN", "PK"].includes(city.country)).slice(0, 150);
    expect(largestCities.filter((city) => !city.nameUr || !city.nameHi)).toEqual([]);
  });

  it("has only IANA time zones", () => {
    for (const timeZone of new Set(cityList.map((city) => city.timeZone))) {
      expect(() => new Intl.DateTimeFormat("en", { timeZone })).not.toThrow();
    }
  });
});

describe("getCity", () => {
  it("distinguishes cities that share a name", () => {
    expect(getCity("pk-hyderabad")?.timeZone).toBe("Asia/Karachi");
    expect(getCity("in-hyderabad")?.timeZone).toBe("Asia/Kolkata");
  });

  it("returns undefined for an unknown id", () => {
    expect(getCity("pk-unknown")).toBeUndefined();
  });
});

describe("getCityName", () => {
  it.each([
    ["en", "Lahore"],
    ["ur", "لاہور"],
    ["hi", "लाहौर"],
  ] as const)("returns the name in %s", (language, expectedName) => {
    expect(getCityName("pk-lahore", language)).toBe(expectedName);
  });

  it("falls back to English for a city without a translation", () => {
    expect(getCityName("us-omaha", "ur")).toBe("Omaha");
  });

  it("falls back to the id for an unknown city", () => {
    expect(getCityName("pk-unknown", "en")).toBe("pk-unknown");
  });
});

describe("searchCities", () => {
  it.each([
    ["a prefix", "laho", "pk-lahore"],
    ["upper case with surrounding spaces", " JAIPUR ", "in-jaipur"],
    ["Urdu", "ملتان", "pk-multan"],
    ["Hindi", "जयपुर", "in-jaipur"],
    ["a former name", "Gurgaon", "in-gurugram"],
    ["an abbreviation with full stops", "D.G. Khan", "pk-dera-ghazi-khan"],
    ["Latin diacritics", "Montréal", "ca-montreal"],
    ["Arabic kaf and yeh", "كراچي", "pk-karachi"],
    ["Arabic heh", "لاهور", "pk-lahore"],
    ["Urdu without the space and madda", "اسلاماباد", "pk-islamabad"],
    ["Hindi without the nukta", "गाजियाबाद", "in-ghaziabad"],
    ["Hindi with a chandrabindu", "राँची", "in-ranchi"],
  ])("matches %s", (_description, query, expectedId) => {
    expect(searchCityIds(query)[0]).toBe(expectedId);
  });

  it("matches a later word of a name", () => {
    expect(searchCityIds("mumbai")).toEqual(["in-mumbai", "in-navi-mumbai"]);
  });

  it("ranks a prefix match above a substring match in a larger city", () => {
    const comparedIds = ["in-baidyabati", "in-mumbai"];
    expect(searchCityIds("bai").filter((id) => comparedIds.includes(id))).toEqual(comparedIds);
  });

  it("ranks the preferred country first among equal matches", () => {
    expect(searchCityIds("Hyderabad", "PK")).toEqual(["pk-hyderabad", "in-hyderabad"]);
  });

  it("returns the largest cities for an empty query", () => {
    expect(searchCityIds("").slice(0, 2)).toEqual(["in-mumbai", "pk-karachi"]);
  });

  it("returns the preferred country's largest cities for an empty query", () => {
    expect(searchCityIds("", "PK").slice(0, 2)).toEqual(["pk-karachi", "pk-lahore"]);
  });

  it("returns at most 50 cities", () => {
    expect(searchCities("a")).toHaveLength(50);
  });

  it("returns no city when nothing matches", () => {
    expect(searchCities("(zzz")).toEqual([]);
  });
});

describe("findNearestCity", () => {
  it("returns the city around a suburban location", () => {
    expect(findNearestCity({ lat: 31.47, lng: 74.41 }).id).toBe("pk-lahore");
  });
});
