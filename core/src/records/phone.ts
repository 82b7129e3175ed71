const ARABIC_ZERO = 0x660;
const PERSIAN_ZERO = 0x6f0;
// E.164 allows 15 digits; two more make room for a dialled "00".
const STORED_FORM = /^(\+|00)?\d{3,15}$/;

function toAsciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String(code - (code >= PERSIAN_ZERO ? PERSIAN_ZERO : ARABIC_ZERO));
}

/** Digits with an optional leading "+", or null if the text holds letters or more than one number. */
export function normalizePhone(typed: string): string | null {
  const ascii = typed.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, toAsciiDigit);
  // A slash or comma separates two numbers when there is a whole one on each side.
  const wholeNumbers = ascii.split(/[/,;،؛|]/).filter((part) => part.replace(/\D/g, "").length >= 6);
  if (wholeNumbers.length > 1) return null;
  const phone = ascii.replace(/[\s\p{P}\p{Cf}]/gu, "");
  return STORED_FORM.test(phone) ? phone : null;
}
