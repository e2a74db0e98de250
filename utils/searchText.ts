/** Letters that Arabic, Urdu and Hindi keyboards or spellings use interchangeably. */
const LETTER_VARIANTS: Record<string, string> = {
  ي: "ی",
  ى: "ی",
  ے: "ی",
  ك: "ک",
  ه: "ہ",
  ھ: "ہ",
  ة: "ہ",
  ۃ: "ہ",
  ە: "ہ",
  ں: "ن",
  "\u0901": "\u0902", // Chandrabindu, often typed as anusvara.
};
const LETTER_VARIANT_PATTERN = new RegExp(Object.keys(LETTER_VARIANTS).join("|"), "g");
/** Latin accents, Arabic vowel marks, the nukta, tatweel, zero-width and direction marks. */
const IGNORED_MARK_PATTERN = /[\u0300-\u036f\u064b-\u065f\u0670\u093c]|[\u0640\u200b-\u200f]/g;
const SEPARATOR_PATTERN = /[\s.,'’-]+/g;

/** Removes differences of case, diacritics, letter variants and punctuation from `text`. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(IGNORED_MARK_PATTERN, "")
    .replace(LETTER_VARIANT_PATTERN, (letter) => LETTER_VARIANTS[letter] ?? letter)
    .replace(SEPARATOR_PATTERN, " ")
    .trim();
}
