import { createAccount, readData } from "../support";
import { confirmCode, createAgreement, sendAgreement, submitBookingForm } from "../support/agreements";
import { createQuotation, sendQuotation } from "../support/quotations";
import type { CaptureContext, ScreenshotDefinition } from "./runner/definitions";

const account = "lahore-studio";
const createStudio = (): ReturnType<typeof createAccount> => createAccount({ role: "studio" });

function buildParams(
  status: "new" | "accepted",
): (context: CaptureContext) => Promise<{ clientBookingId: string }> {
  return async ({ api }) => {
    const { items } = await readData(api.GET("/booking-requests", { params: { query: { status } } }));
    return { clientBookingId: items[0]?.id ?? "" };
  };
}

function buildUrl(suffix: string): (context: CaptureContext) => Promise<string> {
  return async ({ api, language }) => `/p/${(await readData(api.GET("/me"))).id}${suffix}?lang=${language}`;
}

/** Leaves the page on the client's bookings, with an accepted request, a quotation and an agreement. */
async function bookStudio({ api, page }: CaptureContext): Promise<void> {
  await confirmCode(page, await submitBookingForm(page));
  const { items } = await readData(api.GET("/booking-requests"));
  const params = { path: { id: items[0]?.id ?? "" } };
  await api.POST("/booking-requests/{id}/accept", { params, body: { saveAnyway: true } });
  const clientId = (await readData(api.GET("/booking-requests/{id}", { params }))).clientId ?? "";
  await sendQuotation(api, await createQuotation(api, { clientId }));
  await sendAgreement(api, await createAgreement(api, { clientId }));
  await page.reload();
}

export const screenshots: ScreenshotDefinition[] = [
  { name: "inbox", route: "BookingRequests", account },
  { name: "inbox-empty", route: "BookingRequests", account: createStudio },
  { name: "request", route: "BookingRequest", account, params: buildParams("new") },
  { name: "request-accepted", route: "BookingRequest", account, params: buildParams("accepted") },
  { name: "decline", route: "DeclineBookingRequest", account, params: buildParams("new") },
  { name: "page", account, url: buildUrl("") },
  { name: "page-empty", account: createStudio, url: buildUrl("") },
  { name: "page-book", account, url: buildUrl("/book") },
  {
    name: "page-code",
    account,
    url: buildUrl("/book"),
    steps: async ({ page }) => void (await submitBookingForm(page)),
  },
  { name: "page-sign-in", account, url: buildUrl("/sign-in") },
  { name: "page-mine", account: createStudio, url: buildUrl("/book"), steps: bookStudio },
  {
    name: "page-cancel",
    account: createStudio,
    url: buildUrl("/book"),
    steps: async (context) => {
      await bookStudio(context);
      await context.page.locator(".booking a").click();
      await context.page.locator("#reason").waitFor();
    },
  },
];
