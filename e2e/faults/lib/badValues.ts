import { resolveSchema, type Schema } from "./operations";
import { IMAGE } from "./requests";

export interface Field {
  path: string;
  schema: Schema;
}

const NIL_UUID = "00000000-0000-0000-0000-000000000000";
/** The largest double below 2 ** 63, which still parses as a 64-bit integer. */
const MAX_INT64 = 2 ** 63 - 1024;
/** Longer than every text limit, and short enough for a URL. */
const OVERLONG_TEXT_LENGTH = 50_001;
export const OVERLONG_ARRAY_LENGTH = 1_001;

const WRONG_TYPES = [undefined, null, true, 1.5, "text", [], {}];
const TEXTS = [
  "",
  " ",
  "\0",
  "a\0b",
  "%_\\'\"&|!:*(",
  "مہندی\u202e👰",
  "\ud800",
  "a".repeat(OVERLONG_TEXT_LENGTH),
];
const NUMBERS = [0, -1, 2 ** 31 - 1, -(2 ** 31), 2 ** 31, MAX_INT64, -MAX_INT64, 1e308, "NaN", "inf"];
/** Both ends of the ranges of chrono, PostgreSQL and four-digit years, and a day that does not exist. */
const DATES = ["-262143-01-01", "+262142-12-31", "-4713-11-24", "0000-01-01", "9999-12-31", "2027-02-30"];
const TIMES = [
  ...DATES.flatMap((date) => [`${date}T00:00:00Z`, `${date}T23:59:59Z`]),
  "2099-12-31T23:59:60Z",
];
const CURSORS = [...TIMES.slice(0, 4), ...DATES.slice(0, 2), "\0", MAX_INT64, 1e308].map((sortKey) =>
  Buffer.from(JSON.stringify([sortKey, NIL_UUID])).toString("base64url"),
);
const FILES = [new Blob([]), new Blob(["\0"]), IMAGE.slice(0, IMAGE.size / 2)];

const VALUES_BY_FORMAT: Record<string, unknown[]> = {
  uuid: [NIL_UUID, "\0"],
  date: DATES,
  "date-time": TIMES,
  binary: FILES,
};

export function listBadValues({ path, schema }: Field): unknown[] {
  if (path === "query.cursor") return [...CURSORS, "!"];
  const isNumber = schema.type === "integer" || schema.type === "number";
  const valuesOfType = isNumber ? NUMBERS : schema.type === "string" ? TEXTS : [];
  return [...WRONG_TYPES, ...(schema.enum ?? VALUES_BY_FORMAT[schema.format ?? ""] ?? valuesOfType)];
}

/** Lists the parameters, the body, and every field in it at any depth. */
export function listFields(unresolvedSchema: Schema, fieldPath: string[] = []): Field[] {
  const schema = resolveSchema(unresolvedSchema);
  const children = Object.entries(schema.items ? { 0: schema.items } : (schema.properties ?? {}));
  const descendants = children.flatMap(([name, child]) => listFields(child, [...fieldPath, name]));
  const isField = fieldPath.length > 1 || fieldPath[0] === "body";
  return isField ? [{ path: fieldPath.join("."), schema }, ...descendants] : descendants;
}
