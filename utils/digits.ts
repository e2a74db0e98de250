/** Code points of zero in Arabic-Indic, Urdu and Devanagari digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966];

export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g, (digit) => {
    const offsets = ZERO_CODE_POINTS.map((zero) => digit.charCodeAt(0) - zero);
    return String(offsets.find((offset) => offset >= 0 && offset <= 9));
  });
}
