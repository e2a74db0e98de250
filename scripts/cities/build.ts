// Writes constants/cities.json. Usage: npx tsx scripts/cities/build.ts <path to GeoNames' cities500.txt>
import { readFileSync, writeFileSync } from "node:fs";

import { regionNames } from "./regions";
import { excludedCities, includedCities, minimumPopulations } from "./selection";

type SourceRecord = {
  name: string;
  country: string;
  regionCode: string;
  featureCode: string;
  timeZone: string;
  lat: number;
  lng: number;
  population: number;
};

type CorrectedRecord = SourceRecord & { aliases: string[]; isIncluded: boolean };

const OUTPUT_PATH = "constants/cities.json";
/** GeoNames feature codes of city sections, localities and abandoned places. */
const EXCLUDED_FEATURE_CODES = new Set(["PPLX", "PPLL", "PPLQ"]);

function readRows(path: string): string[][] {
  return readFileSync(path, "utf8")
    .trimEnd()
    .split("\n")
    .map((line) => line.split("\t"));
}

/** Indexes the rows after the header by their first column. */
function readTable(path: string): Map<string, string[]> {
  return new Map(
    readRows(path)
      .slice(1)
      .map(([key = "", ...values]) => [key, values]),
  );
}

function parseRecord(columns: string[]): SourceRecord {
  const getColumn = (index: number): string => columns[index] ?? "";
  return {
    name: getColumn(2),
    lat: Number(getColumn(4)),
    lng: Number(getColumn(5)),
    featureCode: getColumn(7),
    country: getColumn(8),
    regionCode: getColumn(10),
    population: Number(getColumn(14)),
    timeZone: getColumn(17),
  };
}

function correctRecord(record: SourceRecord, corrections: Map<string, string[]>): CorrectedRecord {
  const shortKey = `${record.country}/${record.name}`;
  const longKey = `${shortKey}/${record.regionCode}`;
  const isListedIn = (keys: Set<string>): boolean => keys.has(shortKey) || keys.has(longKey);
  const [name, aliases, population] = corrections.get(longKey) ?? corrections.get(shortKey) ?? [];
  const isLargeCity =
    record.population >= (minimumPopulations[record.country] ?? Infinity) &&
    !EXCLUDED_FEATURE_CODES.has(record.featureCode);

  return {
    ...record,
    name: name || record.name,
    aliases: [...(name ? [record.name] : []), ...(aliases ? aliases.split(",") : [])],
    population: population ? Number(population) : record.population,
    isIncluded: isListedIn(includedCities) || (isLargeCity && !isListedIn(excludedCities)),
  };
}

function createSlug(text: string): string {
  return (text.toLowerCase().match(/[a-z]+/g) ?? []).join("-");
}

function getRegionName({ country, regionCode, name }: SourceRecord): string {
  const region = regionNames[country]?.[regionCode];
  if (!region) throw new Error(`regions.ts has no entry for ${country}/${regionCode} (${name})`);
  return region;
}

/** The largest city of a name gets the short id. A smaller one adds its region, or is a duplicate in the same region. */
function assignIds(records: CorrectedRecord[]): Map<string, CorrectedRecord> {
  const recordsById = new Map<string, CorrectedRecord>();
  for (const record of records) {
    const shortId = createSlug(`${record.country} ${record.name}`);
    const largerRecord = recordsById.get(shortId);
    if (largerRecord?.regionCode === record.regionCode) continue;
    const id = largerRecord ? `${shortId}-${createSlug(getRegionName(record))}` : shortId;
    if (!recordsById.has(id)) recordsById.set(id, record);
  }
  return recordsById;
}

function buildCityList(sourcePath: string): void {
  const corrections = readTable("scripts/cities/corrections.tsv");
  const localNames = readTable("scripts/cities/names.tsv");
  const recordsById = assignIds(
    readRows(sourcePath)
      .map((columns) => correctRecord(parseRecord(columns), corrections))
      .filter((record) => record.isIncluded)
      .sort((first, second) => second.population - first.population),
  );

  const unknownIds = [...localNames.keys()].filter((id) => !recordsById.has(id));
  if (unknownIds.length > 0) throw new Error(`names.tsv has unknown ids: ${unknownIds.join(", ")}`);

  const lines = [...recordsById].map(([id, record]) =>
    JSON.stringify({
      id,
      name: record.name,
      nameUr: localNames.get(id)?.[0],
      nameHi: localNames.get(id)?.[1],
      region: getRegionName(record),
      country: record.country,
      timeZone: record.timeZone,
      lat: Number(record.lat.toFixed(3)),
      lng: Number(record.lng.toFixed(3)),
      population: record.population,
      aliases: record.aliases,
    }),
  );
  writeFileSync(OUTPUT_PATH, `[\n${lines.join(",\n")}\n]\n`);
  console.log(`Wrote ${lines.length} cities to ${OUTPUT_PATH}`);
}

const [sourcePath] = process.argv.slice(2);
if (!sourcePath) throw new Error("Missing argument: the path to cities500.txt");
buildCityList(sourcePath);
