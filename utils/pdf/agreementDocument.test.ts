import { buildAgreement } from "@/dev/testing/agreements";
import { buildAgreementPdf } from "@/utils/pdf/agreementDocument";

test("keeps markup in the title, text and name as text", () => {
  const markup = "<img src=x onerror=alert(1)>";
  const agreement = buildAgreement({ title: markup, body: `1. ${markup}\n${markup}`, clientName: markup });

  expect(buildAgreementPdf(agreement).body.markup).not.toContain("<img");
});

test("prints the signing time in the server's words", () => {
  const history = [{ kind: "signed" as const, date: "2027-03-11", time: "00:30 IST" }];

  const { markup } = buildAgreementPdf(buildAgreement({ status: "signed", history })).body;

  expect(markup).toMatch(/11 March 2027 · .?00:30 IST/);
});
