import { clsx } from "clsx";

import type { Schemas } from "@/api/types";
import type { Language } from "@/constants/languages";
import { getTranslator } from "@/locales/i18n";
import { formatDate, formatTimeRange } from "@/utils/dateFormat";
import { getLocalDate } from "@/utils/dates";
import { formatMoney } from "@/utils/money";
import { type PdfContent, renderLines } from "@/utils/pdf/document";
import { type Html, html, renderFigure, renderUserText } from "@/utils/pdf/html";
import { renderPaymentDetails } from "@/utils/pdf/khataDocuments";
import { type AmountLine, listAdjustmentLines, listInstalmentLines } from "@/utils/quotations/lines";
import { formatQuotationNumber, type Quotation } from "@/utils/quotations/quotation";

export interface QuotationDocument {
  quotation: Quotation;
  client: Pick<Schemas["ClientRecord"], "name" | "phone">;
  owner: Pick<Schemas["Account"], "paymentDetails" | "timeZone">;
  language: Language;
}

/** Longer terms take the page's width, and may continue on the next page. */
const MAX_COLUMN_TERMS_LENGTH = 400;

export function buildQuotationPdf(document: QuotationDocument): PdfContent {
  const { quotation, owner, language } = document;
  const t = getTranslator(language);
  const number = formatQuotationNumber(quotation.number);
  const revision = quotation.revision > 1 && ` · ${t("quotations.revision", { number: quotation.revision })}`;
  return {
    language,
    title: t("quotations.singular"),
    references: [
      number && html`${renderFigure(number)}${revision}`,
      formatDate(getLocalDate(quotation.updatedAt, owner.timeZone), "long", language),
    ],
    body: html`${[renderIntroduction, renderEvents, renderItems, renderSums, renderClosing].map((render) => render(document))}`,
  };
}

function renderIntroduction({ quotation, client, owner, language }: QuotationDocument): Html {
  const t = getTranslator(language);
  const { title, status, answeredAt, validUntil, total, currency } = quotation;
  const acceptanceDate = status === "accepted" && answeredAt && getLocalDate(answeredAt, owner.timeZone);
  const standing = t(acceptanceDate ? "quotations.acceptedOn" : "quotations.validUntilDate", {
    date: formatDate(acceptanceDate || validUntil, "long", language),
  });
  return html`<section class="columns">
    <div>
      <h2>${t("quotations.pdf.preparedFor")}</h2>
      <p class="large">${renderUserText(title || client.name)}</p>
      ${renderLines([title && renderUserText(client.name), client.phone && renderFigure(client.phone)])}
    </div>
    <div class="numeric">
      <h2>${t("quotations.total")}</h2>
      <p class="amount">${renderFigure(formatMoney(total, currency))}</p>
      <p class="secondary">${standing}</p>
    </div>
  </section>`;
}

function renderEvents({ quotation, language }: QuotationDocument): Html | null {
  if (quotation.events.length === 0) return null;
  const tiles = quotation.events.map(({ name, date, startTime, endTime, venue }) => {
    const details = [
      startTime && formatTimeRange(startTime, endTime, language),
      venue && renderUserText(venue),
    ];
    return html`<div class="panel">
      <strong>${renderUserText(name)}</strong>
      <p>${formatDate(date, "long", language)}</p>
      <div class="secondary">${renderLines(details)}</div>
    </div>`;
  });
  return html`<section class="tiles">${tiles}</section>`;
}

function renderItems({ quotation: { items, currency }, language }: QuotationDocument): Html {
  const t = getTranslator(language);
  const rows = items.map(
    ({ description, details, qty, unitPrice }) =>
      html`<tr>
        <td>
          <strong>${renderUserText(description)}</strong>
          ${details && html`<p class="secondary">${renderUserText(details)}</p>`}
        </td>
        <td class="numeric">${qty}</td>
        <td class="numeric">${renderFigure(formatMoney(unitPrice, currency))}</td>
        <td class="numeric">${renderFigure(formatMoney(qty * unitPrice, currency))}</td>
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th>${t("quotations.pdf.item")}</th>
        <th class="numeric">${t("quotations.item.qty")}</th>
        <th class="numeric">${t("quotations.item.unitPrice")}</th>
        <th class="numeric">${t("quotations.amount")}</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

/** The payment schedule beside the totals. */
function renderSums({ quotation, language }: QuotationDocument): Html {
  const t = getTranslator(language);
  const renderRow = ({ label, detail, amount }: AmountLine, isTotal = false): Html =>
    html`<tr class="${clsx({ total: isTotal })}">
      <td>${label}${detail && html`<span class="secondary"> · ${detail}</span>`}</td>
      <td class="numeric">${renderFigure(formatMoney(amount, quotation.currency))}</td>
    </tr>`;
  const instalmentRows = listInstalmentLines(quotation, language).map((line) => renderRow(line));
  const schedule = html`<div class="panel">
    <h2>${t("quotations.payments")}</h2>
    <table class="totals">
      ${instalmentRows}
    </table>
  </div>`;
  return html`<section class="columns unbroken">
    <div>${instalmentRows.length > 0 && schedule}</div>
    <div>
      <table class="totals">
        ${listAdjustmentLines(quotation, language).map((line) => renderRow(line))}
        ${renderRow({ label: t("quotations.total"), amount: quotation.total }, true)}
      </table>
    </div>
  </section>`;
}

function renderClosing({ quotation, owner: { paymentDetails }, language }: QuotationDocument): Html {
  const t = getTranslator(language);
  const { taxNumber } = paymentDetails;
  const terms = html`<section>
    <h2>${t("quotations.terms")}</h2>
    <p class="user-text" dir="auto">${quotation.terms}</p>
  </section>`;
  const sections = [quotation.terms && terms, renderPaymentDetails(paymentDetails, language)];
  const fitsColumn = quotation.terms.length <= MAX_COLUMN_TERMS_LENGTH;
  return html`${fitsColumn ? html`<div class="columns unbroken">${sections}</div>` : sections}
    <p class="secondary footnote">
      ${taxNumber && html`${t("quotations.pdf.taxNumber")}: ${renderUserText(taxNumber)} · `}
      ${t("quotations.pdf.notAnInvoice")}
    </p>`;
}
