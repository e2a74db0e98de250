import { buildPdfDocument } from "@/utils/pdf/document";
import { type Html, html, renderUserText } from "@/utils/pdf/html";

function buildDocument(body: Html): Promise<string> {
  return buildPdfDocument(
    { language: "en", title: "Statement", references: [], body },
    { name: "Noor Films", details: [], logoDataUri: null },
    async (name) => name,
  );
}

test("keeps markup in a value as text", () => {
  expect(html`<p title="${'"'}">${["<b>", "&"]}</p>`.markup).toBe('<p title="&#34;">&#60;b&#62;&#38;</p>');
});

test("renders zero, and nothing for an absent value", () => {
  expect(html`${0}${null}${undefined}${false}`.markup).toBe("0");
});

test("embeds the fonts of only the scripts in the document", async () => {
  const document = await buildDocument(renderUserText("ولیمہ"));

  expect(document).toContain("base64,Nastaliq-400");
  expect(document).not.toContain("base64,Devanagari-400");
});
