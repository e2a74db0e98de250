import { type Language, languageDirections } from "@/constants/languages";
import { Html, html, type HtmlValue, renderUserText } from "@/utils/pdf/html";
import { PRINT_STYLES } from "@/utils/pdf/styles";

export interface PdfContent {
  language: Language;
  /** The kind of document, such as "Statement". */
  title: string;
  /** Lines under the title, such as a number and a date. */
  references: HtmlValue[];
  /** Blocks that use the classes of `PRINT_STYLES`. */
  body: Html;
}

export interface PdfIssuer {
  name: string;
  /** Lines under the name, such as the city and phone number. */
  details: HtmlValue[];
  logoDataUri: string | null;
}

/** Returns the base64 contents of the bundled font `name`, a key of `fontAssets`. */
export type FontReader = (name: string) => Promise<string>;

const FONT_WEIGHTS = [400, 700];
const FONT_FAMILIES = [
  { family: "Inter", characters: /./ },
  { family: "Devanagari", characters: /[\u0900-\u097f]/ },
  { family: "Nastaliq", characters: /[\u0600-\u06ff\u0750-\u077f\ufb50-\ufefc]/ },
];

/** Builds a self-contained A4 document: expo-print on iOS loads no file URL, and there may be no network. */
export async function buildPdfDocument(
  content: PdfContent,
  issuer: PdfIssuer,
  readFont: FontReader,
): Promise<string> {
  const page = html`
    <header>
      ${issuer.logoDataUri && html`<img src="${issuer.logoDataUri}" alt="" />`}
      <div class="issuer"><strong>${renderUserText(issuer.name)}</strong>${renderLines(issuer.details)}</div>
      <div class="document">
        <h1>${content.title}</h1>
        ${renderLines(content.references)}
      </div>
    </header>
    <main>${content.body}</main>
  `;
  const styleElement = new Html(
    `<style>${await buildFontFaces(page.markup, readFont)}${PRINT_STYLES}</style>`,
  );
  return html`<!doctype html>
    <html lang="${content.language}" dir="${languageDirections[content.language]}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${content.title}</title>
        ${styleElement}
      </head>
      <body>
        ${page}
      </body>
    </html>`.markup;
}

/** Renders each present value as a paragraph. */
export function renderLines(lines: HtmlValue[]): Html[] {
  return lines.filter(Boolean).map((line) => html`<p>${line}</p>`);
}

/** Embeds only the fonts of the scripts that occur in `markup`. */
async function buildFontFaces(markup: string, readFont: FontReader): Promise<string> {
  const fontFaces = FONT_FAMILIES.filter(({ characters }) => characters.test(markup)).flatMap(({ family }) =>
    FONT_WEIGHTS.map(async (weight) => {
      const source = `url(data:font/ttf;base64,${await readFont(`${family}-${weight}`)})`;
      return `@font-face { font-family: ${family}; font-weight: ${weight}; src: ${source}; }`;
    }),
  );
  return (await Promise.all(fontFaces)).join("\n");
}
