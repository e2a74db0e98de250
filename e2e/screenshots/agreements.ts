import { createAccount, readData } from "../support";
import { sendAgreement } from "../support/agreements";
import type { CaptureContext, ScreenshotDefinition } from "./runner/definitions";

const account = "lahore-studio";

function buildParams(clientName: string): (context: CaptureContext) => Promise<{ agreementId: string }> {
  return async ({ api }) => {
    const { items } = await readData(api.GET("/agreements"));
    const agreement = items.find((item) => item.clientName === clientName);
    if (!agreement) throw new Error(`No demo agreement has the client ${clientName}`);
    return { agreementId: agreement.id };
  };
}

function buildUrl(clientName: string): (context: CaptureContext) => Promise<string> {
  return async (context) => {
    const { agreementId } = await buildParams(clientName)(context);
    return `${await sendAgreement(context.api, agreementId)}?preview=1&lang=${context.language}`;
  };
}

export const screenshots: ScreenshotDefinition[] = [
  { name: "list", route: "Agreements", account },
  { name: "list-empty", route: "Agreements", account: () => createAccount({ role: "studio" }) },
  { name: "detail-draft", route: "Agreement", account, params: buildParams("Hassan Javed") },
  { name: "detail-sent", route: "Agreement", account, params: buildParams("حاجی رفیق احمد") },
  { name: "detail-signed", route: "Agreement", account, params: buildParams("Mariam Farooq"), height: 2400 },
  { name: "form", route: "AgreementForm", account, height: 1800 },
  { name: "signing", route: "AgreementSigning", account, params: buildParams("Zara Sheikh"), height: 2000 },
  { name: "templates", route: "AgreementTemplates", account },
  {
    name: "template-form",
    route: "AgreementTemplateForm",
    account,
    params: async () => ({ copiedKind: "crew" }),
  },
  { name: "link", account, url: buildUrl("Zara Sheikh") },
  { name: "link-urdu", account, url: buildUrl("حاجی رفیق احمد") },
  { name: "link-signed", account, url: buildUrl("Mariam Farooq") },
];
