import type { Schemas } from "@/api/types";
import { getTranslator } from "@/locales/i18n";
import { formatHistoryTime, listClauses } from "@/utils/agreements/lines";
import type { PdfContent } from "@/utils/pdf/document";
import { type Html, html, renderFigure, renderUserText } from "@/utils/pdf/html";

type Agreement = Schemas["Agreement"];

/** The signature, or room to sign on paper. */
function renderSignature({ language, signature, signerName, clientName }: Agreement): Html {
  return html`<div class="panel">
    <h2>${getTranslator(language)("agreements.signature")}</h2>
    ${signature ? html`<img class="signature" src="${signature}" alt="" />` : html`<div class="signature"></div>`}
    <p><strong>${renderUserText(signerName ?? clientName)}</strong></p>
  </div>`;
}

function renderHistory({ language, history }: Agreement): Html {
  const t = getTranslator(language);
  const lines = history.map(
    (event) =>
      html`<p>
        ${t(`agreements.events.${event.kind}`)}
        <span class="secondary">${formatHistoryTime(event, language)}</span>
      </p>`,
  );
  return html`<div class="panel">
    <h2>${t("agreements.history")}</h2>
    ${lines}
  </div>`;
}

/** The agreement in its own language. A signed one includes the signature, the history and the hash. */
export function buildAgreementPdf(agreement: Agreement): PdfContent {
  const { language, status, bodySha256 } = agreement;
  const t = getTranslator(language);
  const clauses = listClauses(agreement).map(
    ({ heading, text }) =>
      html`<section>
        ${heading && html`<h2>${renderUserText(heading)}</h2>`}
        <p class="user-text">${text}</p>
      </section>`,
  );
  return {
    language,
    title: t("agreements.singular"),
    references: [t(`agreements.statuses.${status}`), agreement.isImported && t("agreements.imported")],
    body: html`<p class="large">${renderUserText(agreement.title)}</p>
      ${clauses}
      <div class="columns unbroken">
        ${renderSignature(agreement)}${status === "signed" && renderHistory(agreement)}
      </div>
      ${bodySha256 && html`<p class="secondary footnote">${t("agreements.fingerprint")}<br />${renderFigure(bodySha256)}</p>`}`,
  };
}
