/** Arabic and Persian digits as 0 to 9. In both scripts, a digit's value is the last four bits of its code. */
export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}
