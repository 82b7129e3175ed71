import { memoize } from "es-toolkit/function";
import { i18n } from "./i18n";

export type Direction = "ltr" | "rtl";

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;
const LATIN_LETTER = /[a-z]/i;
const [ISOLATE, END_ISOLATE] = ["\u2068", "\u2069"];

// Every text asks, and i18next works it out afresh each time.
const directionOfLanguage = memoize((language: string): Direction => i18n.dir(language));

export function layoutDirection(): Direction {
  return directionOfLanguage(i18n.language);
}

export function isRightToLeft(): boolean {
  return layoutDirection() === "rtl";
}

/** Keeps a part of a text, such as a name or a phone number, in its own order and from reordering the rest. */
export function isolate(part: string): string {
  // What was put together from isolated parts runs with the layout already.
  if (part.includes(ISOLATE)) return part;
  return isRightToLeft() || RIGHT_TO_LEFT_LETTER.test(part) ? ISOLATE + part + END_ISOLATE : part;
}

/** A text runs with the layout, unless it is a single value with no letter of the layout's script. */
export function directionOf(text: string): Direction {
  if (text.includes(ISOLATE)) return layoutDirection();
  if (!RIGHT_TO_LEFT_LETTER.test(text)) return "ltr";
  return LATIN_LETTER.test(text) ? layoutDirection() : "rtl";
}
