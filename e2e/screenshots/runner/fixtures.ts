import { test as baseTest } from "@playwright/test";
import { assertNoPageErrors } from "@/e2e/support/phone";
import { type CapturePhone, createCapturePhone } from "./capture";
import { type ScreenshotDefinition, type State, VARIANTS } from "./definitions";

export interface CaptureOptions {
  width: number;
}

interface TestFixtures {
  /** Returns one phone per variant, for `definition`'s account. */
  getPhones: (definition: ScreenshotDefinition, state?: State) => Promise<CapturePhone[]>;
}

interface WorkerFixtures extends CaptureOptions {
  /** Phones with the app loaded and unchanged, by demo account. */
  sharedPhones: Map<string, CapturePhone[]>;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  width: [390, { option: true, scope: "worker" }],
  sharedPhones: [({ browser: _browser }, provide) => provide(new Map()), { scope: "worker" }],

  getPhones: async ({ browser, width, sharedPhones }, provide) => {
    let phones: CapturePhone[] = [];
    let isReusable = false;
    await provide(async (definition, state) => {
      // A state needs empty caches, so it never takes a loaded app.
      const key =
        typeof definition.account === "string" && "route" in definition && !state ? definition.account : "";
      phones =
        sharedPhones.get(key) ??
        (await Promise.all(
          VARIANTS.map((variant) => createCapturePhone(browser, definition.account, variant, width)),
        ));
      // Steps may leave a sheet open or a form changed.
      isReusable = key !== "" && !definition.steps;
      if (isReusable) sharedPhones.set(key, phones);
      else sharedPhones.delete(key);
      return phones;
    });
    if (!isReusable) await Promise.all(phones.map((phone) => phone.context.close()));
    assertNoPageErrors(phones);
  },
});
