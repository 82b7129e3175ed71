import { createRequire } from "node:module";
import { createInstance } from "i18next";

// Node takes the app's files for CommonJS, and finds no names in them to import.
const require = createRequire(import.meta.url);

export const { TOUR_STOPS } = require("../../app/src/testing/tour-stops.ts");

export const catalogueOf = (language) => require(`../../app/src/messages/${language}/index.ts`)[language];

export function wordsOf(language) {
  return createInstance().init({ lng: language, resources: { [language]: { translation: catalogueOf(language) } } });
}
