import { buildAccount } from "@/dev/testing/accounts";
import { buildQuotation, buildQuotationItem, QUOTATION_CLIENT } from "@/dev/testing/quotations";
import { buildQuotationPdf, type QuotationDocument } from "@/utils/pdf/quotationDocument";

const MARKUP = "<script>alert(1)</script>";

function renderBody(overrides: Partial<QuotationDocument>): string {
  const document = {
    quotation: buildQuotation(),
    client: QUOTATION_CLIENT,
    owner: buildAccount(),
    ...overrides,
  };
  return buildQuotationPdf({ language: "en", ...document }).body.markup;
}

test("shows a tax that adds up to the rounded total", () => {
  const items = [buildQuotationItem("Film", 1, 51_050)];

  const body = renderBody({
    quotation: buildQuotation({ items, discount: 1000, taxBasisPoints: 1500, total: 57_558 }),
  });

  expect(body).toMatch(/51,050.*1,000.*7,508.*57,558/s);
});

test("keeps markup in every field as text", () => {
  const quotation = buildQuotation({
    title: MARKUP,
    terms: MARKUP,
    taxLabel: MARKUP,
    taxBasisPoints: 100,
    items: [{ description: MARKUP, details: MARKUP, qty: 1, unitPrice: 500 }],
    events: [{ name: MARKUP, date: "2027-04-01", startTime: null, endTime: null, venue: MARKUP }],
  });

  expect(renderBody({ quotation, client: { name: MARKUP, phone: null } })).not.toContain("<script>");
});

test("writes in the chosen language, whatever the interface's is", () => {
  expect(renderBody({ language: "hi" })).toContain("10 मार्च 2099 तक मान्य");
});
