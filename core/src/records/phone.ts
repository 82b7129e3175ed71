import { toAsciiDigits } from "../languages/digits";

// E.164 allows 15 digits; two more make room for a dialled "00".
const STORED_FORM = /^(\+|00)?\d{3,15}$/;

/** Digits with an optional leading "+", or null if the text holds letters or more than one number. */
export function normalizePhone(typed: string): string | null {
  const ascii = toAsciiDigits(typed);
  // A slash or comma separates two numbers when there is a whole one on each side.
  const wholeNumbers = ascii.split(/[/,;،؛|]/).filter((part) => part.replace(/\D/g, "").length >= 6);
  if (wholeNumbers.length > 1) return null;
  const phone = ascii.replace(/[\s\p{P}\p{Cf}]/gu, "");
  return STORED_FORM.test(phone) ? phone : null;
}
