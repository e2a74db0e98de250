import type { Schemas } from "@/api/types";
import { createAccount } from "../support";
import { createQuotation, findQuotation, sendQuotation } from "../support/quotations";
import type { CaptureContext, ScreenshotDefinition } from "./runner/definitions";

const account = "lahore-studio";
const createStudio = (): ReturnType<typeof createAccount> => createAccount({ role: "studio" });

function findByTitle({ api }: CaptureContext, title: string): Promise<Schemas["QuotationRecord"]> {
  return findQuotation(api, (quotation) => quotation.title === title);
}

function buildParams(title: string): (context: CaptureContext) => Promise<{ quotationId: string }> {
  return async (context) => ({ quotationId: (await findByTitle(context, title)).id });
}

function buildUrl(title: string, step = "accept"): (context: CaptureContext) => Promise<string> {
  return async (context) => {
    const { publicToken } = await findByTitle(context, title);
    return `/q/${publicToken}?preview=1&step=${step}&lang=${context.language}`;
  };
}

export const screenshots: ScreenshotDefinition[] = [
  { name: "list", route: "Quotations", account },
  { name: "list-empty", route: "Quotations", account: createStudio },
  { name: "detail", route: "Quotation", account, params: buildParams("Mahnoor & Usman"), height: 1900 },
  { name: "detail-change", route: "Quotation", account, params: buildParams("عائشہ اور حمزہ") },
  { name: "detail-accepted", route: "Quotation", account, params: buildParams("Mariam & Taha") },
  { name: "form", route: "QuotationForm", account, params: buildParams("Mahnoor & Usman"), height: 2100 },
  {
    name: "form-errors",
    route: "QuotationForm",
    account,
    height: 1900,
    steps: async ({ page, t }) => {
      await page.getByRole("button", { name: t("quotations.form.addInstalment") }).click();
      await page.getByRole("button", { name: t("common.save"), exact: true }).click();
    },
  },
  {
    name: "form-packages",
    route: "QuotationForm",
    account,
    steps: ({ page, t }) => page.getByRole("button", { name: t("quotations.form.addPackage") }).click(),
  },
  {
    name: "link-languages",
    account,
    url: buildUrl("Mahnoor & Usman", "decline"),
    steps: ({ page }) => page.locator("summary").click(),
  },
  { name: "link", account, url: buildUrl("Mahnoor & Usman") },
  { name: "link-change", account, url: buildUrl("عائشہ اور حمزہ", "change") },
  { name: "link-accepted", account: "jaipur-studio", url: buildUrl("अनन्या और विवान") },
  { name: "link-declined", account, url: buildUrl("Farah & Danish") },
  { name: "link-expired", account, url: buildUrl("Sana & Bilal") },
  {
    name: "link-revoked",
    account: createStudio,
    url: async ({ api }) => {
      const id = await createQuotation(api);
      const path = await sendQuotation(api, id);
      await api.DELETE("/quotations/{id}/link", { params: { path: { id } } });
      return path;
    },
  },
  { name: "link-not-found", account: null, url: "/q/unknown" },
];
