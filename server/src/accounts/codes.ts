import { createHash, randomInt } from "node:crypto";
import { range } from "es-toolkit";

/** Without the characters that people confuse when they copy from a slip. Twelve of them give 59 bits. */
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

/** A one-time code, such as `7KQ2-M9XD-4HTW`. */
export function newCode(blocks = 3): string {
  const block = (): string =>
    range(4)
      .map(() => ALPHABET[randomInt(ALPHABET.length)])
      .join("");
  return range(blocks).map(block).join("-");
}

export function hashCode(code: string): string {
  return createHash("sha256").update(code.toUpperCase().replace(/[\s-]/g, "")).digest("base64");
}
