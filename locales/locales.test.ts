import { readdirSync, readFileSync } from "node:fs";

import { loadTranslation } from "@/locales/i18n";

function flattenTexts(node: unknown, path = ""): [string, string][] {
  if (typeof node === "string") return [[path, node]];
  return Object.entries(node as object).flatMap(([key, child]) =>
    flattenTexts(child, path ? `${path}.${key}` : key),
  );
}

function listPlaceholders(text = "") {
  return [...new Set(text.match(/\{\{\w+\}\}/g))].sort().join();
}

const english = new Map(flattenTexts(loadTranslation("en")));

test("every English plural has both forms", () => {
  const incompleteKeys = [...english.keys()].filter((key) => {
    const stem = /^(.*)_(one|other)$/.exec(key)?.[1];
    return stem && !key.includes(".errors.") && !(english.has(`${stem}_one`) && english.has(`${stem}_other`));
  });
  expect(incompleteKeys).toEqual([]);
});

test("every refusal code of the server has a translation", () => {
  const serverCodes = readdirSync("server/src", { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(".rs"))
    .flatMap((path) => [...readFileSync(`server/src/${path}`, "utf8").matchAll(/Refusal::\w+\(\s*"(\w+)"/g)])
    .map(([, code]) => code);
  const translatedCodes = Object.values(loadTranslation("en")).flatMap(({ errors }) => Object.keys(errors));

  expect(serverCodes).toContain("wrong_or_expired_code");
  expect(serverCodes.filter((code) => !translatedCodes.includes(code))).toEqual([]);
});

test("no two features translate the same error code", () => {
  const codes = Object.values(loadTranslation("en")).flatMap(({ errors }) => Object.keys(errors));
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

describe.each(["ur", "hi"] as const)("%s", (language) => {
  const translated = new Map(flattenTexts(loadTranslation(language)));

  test("has exactly the English keys", () => {
    expect([...translated.keys()].sort()).toEqual([...english.keys()].sort());
  });

  test("has the English placeholders in every text", () => {
    const differingKeys = [...english]
      // A singular may spell out its count in one language and not in another.
      .filter(([key]) => !key.endsWith("_one"))
      .filter(([key, text]) => listPlaceholders(text) !== listPlaceholders(translated.get(key)))
      .map(([key]) => key);
    expect(differingKeys).toEqual([]);
  });

  test("has no sentence left in English", () => {
    const untranslatedKeys = [...english]
      .filter(([key, text]) => /\b[a-z]{3,} [a-z]{3,}\b/.test(text) && translated.get(key) === text)
      .map(([key]) => key);
    expect(untranslatedKeys).toEqual([]);
  });
});
