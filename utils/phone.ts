import { type Country, phoneFormats } from "@/constants/countries";
import { toAsciiDigits } from "@/utils/digits";

const SEPARATORS = /[\s().\u200b-\u200f\u202a-\u202e\u2066-\u2069-]/g;
const MAX_NATIONAL_LENGTH = 10;

/** Converts a number as dialled in `country` to E.164 form. Checks its length, not that it exists. */
export function parsePhone(input: string, country: Country): string | null {
  const text = toAsciiDigits(input).replace(SEPARATORS, "").replace(/^00/, "+");
  const { diallingCode } = phoneFormats[country];
  const hasBareDiallingCode = text.length > MAX_NATIONAL_LENGTH && `+${text}`.startsWith(diallingCode);

  let phone = diallingCode + text.replace(/^0/, "");
  if (text.startsWith("+")) phone = text;
  else if (hasBareDiallingCode) phone = `+${text}`;
  return /^\+[1-9]\d{9,14}$/.test(phone) ? phone : null;
}
