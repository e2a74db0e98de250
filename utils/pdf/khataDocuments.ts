import type { Schemas } from "@/api/types";
import type { Language } from "@/constants/languages";
import { getTranslator } from "@/locales/i18n";
import { formatAmountInWords } from "@/utils/amountWords";
import { formatDate } from "@/utils/dateFormat";
import type { IsoDate } from "@/utils/dates";
import {
  type Client,
  computeTotals,
  getBalanceStatus,
  type LedgerEntry,
  type LedgerTotals,
  listEffectiveEntries,
  sortEntries,
} from "@/utils/ledger";
import { formatMoney } from "@/utils/money";
import { listPaymentDetails } from "@/utils/paymentRequest";
import { type PdfContent, renderLines } from "@/utils/pdf/document";
import { type Html, html, renderFigure, renderUserText } from "@/utils/pdf/html";

interface Ledger {
  client: Client;
  /** All of the client's entries, with reversals. */
  entries: readonly LedgerEntry[];
  language: Language;
}

type Owner = Pick<Schemas["Account"], "paymentDetails"> & { currency: Schemas["Currency"] };

const RECEIPT_NUMBER_LENGTH = 8;

/** Every effective entry with its running balance, in one table for each currency. */
export function buildStatement(ledger: Ledger, owner: Owner, today: IsoDate): PdfContent {
  const { client, language } = ledger;
  const t = getTranslator(language);
  const entries = sortEntries(listEffectiveEntries(ledger.entries));
  const totals = computeTotals(entries, owner.currency);
  const asksForPayment = client.kind === "client" && totals.some(({ balance }) => balance > 0);

  return {
    language,
    title: t("khata.pdf.statement"),
    references: [formatDate(today, "long", language)],
    body: html`
      ${renderClient(client, t("khata.pdf.preparedFor"))}
      ${totals.map((total) => [
        renderEntries({ ...ledger, entries: entries.filter((entry) => entry.currency === total.currency) }),
        renderTotals(ledger, total),
      ])}
      ${asksForPayment && renderPaymentDetails(owner.paymentDetails, language)}
    `,
  };
}

/** One payment, with the balance just after it, so that a later entry never changes a receipt. */
export function buildReceipt(ledger: Ledger, payment: LedgerEntry): PdfContent {
  const { client, language } = ledger;
  const { id, amount, currency, date, method, note } = payment;
  const t = getTranslator(language);
  const entries = sortEntries(listEffectiveEntries(ledger.entries)).filter(
    (entry) => entry.currency === currency,
  );
  const entriesThroughPayment = entries.slice(0, entries.findIndex((entry) => entry.id === id) + 1);

  return {
    language,
    title: t("khata.pdf.receipt"),
    references: [
      renderFigure(`R-${id.slice(-RECEIPT_NUMBER_LENGTH).toUpperCase()}`),
      formatDate(date, "long", language),
    ],
    body: html`
      ${renderClient(client, t(`khata.${client.kind}.receiptParty`))}
      <section class="panel">
        <p class="amount">${renderFigure(formatMoney(amount, currency))}</p>
        <p class="secondary">${formatAmountInWords(amount, currency, language)}</p>
        ${renderLines([method && `${t("khata.entry.method")}: ${t(`khata.methods.${method}`)}`, note && renderUserText(note)])}
      </section>
      ${computeTotals(entriesThroughPayment, currency).map((total) => renderTotals(ledger, total))}
    `,
  };
}

/** Renders nothing when no way to pay is set. */
export function renderPaymentDetails(details: Owner["paymentDetails"], language: Language): Html | null {
  const lines = listPaymentDetails(details, language).map(
    ({ label, value }) => html`${label}: ${renderUserText(value)}`,
  );
  if (lines.length === 0) return null;
  return html`<section class="panel">
    <h2>${getTranslator(language)("khata.paymentDetails.title")}</h2>
    ${renderLines(lines)}
  </section>`;
}

function renderClient({ name, phone }: Client, heading: string): Html {
  return html`<section>
    <h2>${heading}</h2>
    <p class="large">${renderUserText(name)}</p>
    ${renderLines([phone && renderFigure(phone)])}
  </section>`;
}

function renderEntries({ client, entries, language }: Ledger): Html {
  const t = getTranslator(language);
  let balance = 0;
  const rows = entries.map(({ type, amount, currency, date, dueDate, method, note }) => {
    balance += type === "charge" ? amount : -amount;
    const figure = renderFigure(formatMoney(amount, currency));
    const dueText = dueDate && t("khata.entry.due", { date: formatDate(dueDate, "long", language) });
    const detail = method ? t(`khata.methods.${method}`) : dueText;
    return html`<tr>
      <td class="nowrap">${formatDate(date, "long", language)}</td>
      <td>
        ${renderUserText(note || t(`khata.${client.kind}.${type}`))}${detail && html`<p class="secondary">${detail}</p>`}
      </td>
      <td class="numeric">${type === "charge" && figure}</td>
      <td class="numeric">${type === "received" && figure}</td>
      <td class="numeric">${renderFigure(formatMoney(balance, currency))}</td>
    </tr>`;
  });
  return html`<table>
    <thead>
      <tr>
        <th>${t("khata.entry.date")}</th>
        <th>${t("khata.pdf.details")}</th>
        <th class="numeric">${t(`khata.${client.kind}.charge`)}</th>
        <th class="numeric">${t(`khata.${client.kind}.received`)}</th>
        <th class="numeric">${t("khata.pdf.balance")}</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

function renderTotals(
  { client, language }: Ledger,
  { charged, received, balance, currency }: LedgerTotals,
): Html {
  const t = getTranslator(language);
  const renderRow = (label: string, amount: number, className = ""): Html =>
    html`<tr class="${className}">
      <td>${label}</td>
      <td class="numeric">${renderFigure(formatMoney(amount, currency))}</td>
    </tr>`;
  return html`<table class="totals">
    ${renderRow(t(`khata.${client.kind}.totalCharged`), charged)}
    ${renderRow(t(`khata.${client.kind}.received`), received)}
    ${renderRow(t(`khata.client.${getBalanceStatus(balance)}`), Math.abs(balance), "total")}
  </table>`;
}
