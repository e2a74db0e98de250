import { test as baseTest } from "@playwright/test";
import { assertNoPageErrors, createPhone, launchApp, type Phone, type PhoneOptions } from "./phone";
import { getApiUrl } from "./urls";

export { expect } from "@playwright/test";

interface Fixtures {
  /** Opens the app on a new simulated phone, or the server page at `url`. An uncaught error fails the test. */
  openPhone: (options?: PhoneOptions & { url?: string }) => Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  openPhone: async ({ browser }, provide) => {
    const phones: Phone[] = [];
    await provide(async ({ url, ...options } = {}) => {
      const phone = await createPhone(browser, options);
      phones.push(phone);
      await (url ? phone.page.goto(new URL(url, getApiUrl()).href) : launchApp(phone));
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.context.close()));
    assertNoPageErrors(phones);
  },
});
