/** Markup that is safe to insert as it is. Only `html` and trusted constants make one. */
export class Html {
  constructor(readonly markup: string) {}
}

/** Null, undefined and false render nothing, and arrays are concatenated. */
export type HtmlValue = Html | string | number | null | undefined | false | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return "";
  if (value instanceof Html) return value.markup;
  if (typeof value === "object") return value.map(renderValue).join("");
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value except `Html`. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((text, index) => text + renderValue(values[index])).join(""));
}

/** A user's own words: they keep their line breaks, and take their direction from their script. */
export function renderUserText(text: string): Html {
  return html`<bdi class="user-text">${text}</bdi>`;
}

/** An amount, phone number or reference, which stays left to right in Urdu. */
export function renderFigure(text: string): Html {
  return html`<bdi class="figure" dir="ltr">${text}</bdi>`;
}
