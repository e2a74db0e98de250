import type { LayoutDirection } from "@/constants/languages";

export type Script = "latin" | "devanagari" | "arabic";

const DIRECTION_MARKS: Record<LayoutDirection, string> = { ltr: "\u200e", rtl: "\u200f" };
const ARABIC_LETTER = /[\u0600-\u06ff\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/;
const DEVANAGARI_LETTER = /[\u0900-\u097f]/;
const FIRST_LETTER = /[a-z\u00c0-\u024f\u0621-\u064a\u066e-\u06d3\u0900-\u0963]/i;

// Devanagari words with their joiners, or Latin words and figures with the punctuation between them.
const NON_ARABIC_RUN =
  /([\u0900-\u097f][\u0900-\u097f\u200c\u200d]*|[!-~\u00a1-\u024f₹·–−×](?:[ -~\u00a0-\u024f₹·–−×]*[!-~\u00a1-\u024f₹·–−×])?)/;

/** Returns the script in `text` that needs the tallest line. */
export function detectScript(text: string): Script {
  if (ARABIC_LETTER.test(text)) return "arabic";
  return DEVANAGARI_LETTER.test(text) ? "devanagari" : "latin";
}

/** Returns the direction of a leading direction mark, or else of the first letter. Text without letters is left to right. */
export function detectDirection(text: string): LayoutDirection {
  if (text.startsWith(DIRECTION_MARKS.ltr)) return "ltr";
  if (text.startsWith(DIRECTION_MARKS.rtl)) return "rtl";
  return ARABIC_LETTER.test(FIRST_LETTER.exec(text)?.[0] ?? "") ? "rtl" : "ltr";
}

/** Keeps a sentence in `direction` when it starts with a name in a script of the other direction. */
export function markDirection(sentence: string, direction: LayoutDirection): string {
  const isMixed = ARABIC_LETTER.test(sentence) && detectDirection(sentence) !== direction;
  return isMixed ? DIRECTION_MARKS[direction] + sentence : sentence;
}

/** Splits `text` into runs that each need one font. */
export function splitScriptRuns(text: string): { text: string; script: Script }[] {
  return text
    .split(NON_ARABIC_RUN)
    .filter(Boolean)
    .map((run) => ({ text: run, script: detectScript(run) }));
}

/** Keeps a phone number or a signed amount in order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Joins the present parts with a middle dot. Parts of different directions are isolated from each other. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  const texts = parts.flatMap((part) => part || []);
  const isMixed = new Set(texts.map(detectDirection)).size > 1;
  return texts.map((text) => (isMixed ? `\u2068${text}\u2069` : text)).join(" · ");
}

/** Up to two letters for a Latin name, and one for other scripts, whose letters would join into a word. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => FIRST_LETTER.exec(word)?.[0] ?? []);
  return letters
    .slice(0, detectScript(name) === "latin" ? 2 : 1)
    .join("")
    .toUpperCase();
}
