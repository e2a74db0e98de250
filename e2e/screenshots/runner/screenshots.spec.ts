import fs from "node:fs";
import path from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { createAccountWithoutProfile } from "@/e2e/support/api";
import { listRouteNames } from "@/e2e/support/app";
import { launchApp } from "@/e2e/support/phone";
import { ROOT_DIRECTORY } from "@/scripts/lib/paths";
import { createCapturePhone, showDefinition } from "./capture";
import { writeContactSheet } from "./contactSheet";
import { type ScreenshotDefinition, type State, STATES, VARIANTS } from "./definitions";
import { test } from "./fixtures";

const DEFINITIONS_DIRECTORY = path.dirname(__dirname);
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");

const features = fs
  .globSync("*.ts", { cwd: DEFINITIONS_DIRECTORY })
  .sort()
  .map((file) => ({
    feature: path.basename(file, ".ts"),
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- tests must be declared synchronously
    definitions: require(path.join(DEFINITIONS_DIRECTORY, file)).screenshots as ScreenshotDefinition[],
  }));

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa", "wcag21aa"]).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

function declareCapture(feature: string, definition: ScreenshotDefinition, state?: State) {
  const name = state ? `${definition.name}-${state}` : definition.name;

  test(`${feature}/${name}`, { tag: state ? "@state" : [] }, async ({ browser, getPhones, width }) => {
    const directory = path.join(OUTPUT_DIRECTORY, String(width), feature);
    const phones = await getPhones(definition, state);
    const captures = await Promise.all(
      phones.map(async (phone, index) => {
        const label = `${name}.${phone.language}-${VARIANTS[index]?.theme}`;
        await showDefinition(phone, definition, state);
        const image = await phone.page.screenshot({
          path: path.join(directory, "variants", `${label}.png`),
          fullPage: "url" in definition,
          animations: "disabled",
        });
        if (process.env.AXE) expect.soft(await listAccessibilityViolations(phone.page), label).toEqual([]);
        return { label, image };
      }),
    );
    await writeContactSheet(browser, captures, width, path.join(directory, `${name}.png`));
  });
}

for (const { feature, definitions } of features) {
  const routesWithStates = new Set<string>();
  for (const definition of definitions) {
    declareCapture(feature, definition);
    // The first plain capture of each route also stands for its loading, error and offline states.
    if ("route" in definition && !definition.steps && !routesWithStates.has(definition.route)) {
      routesWithStates.add(definition.route);
      STATES.forEach((state) => declareCapture(feature, definition, state));
    }
  }
}

test("every registered route has a capture", async ({ browser, width }) => {
  const definitions = features.flatMap((feature) => feature.definitions);
  const capturedNames: string[] = definitions.flatMap((definition) =>
    "route" in definition ? definition.route : [],
  );
  const registeredNames = new Set<string>();
  for (const account of [null, createAccountWithoutProfile, "lahore-studio", "lahore-freelancer"] as const) {
    const phone = await createCapturePhone(browser, account, VARIANTS[0], width);
    await launchApp(phone);
    for (const name of await listRouteNames(phone.page)) registeredNames.add(name);
    await phone.context.close();
  }

  expect([...registeredNames].filter((name) => !capturedNames.includes(name))).toEqual([]);
});
