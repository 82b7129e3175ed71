import type { Gender } from "@rollbook/core/records/choices";
import { foldForSearch } from "@rollbook/core/records/search";
import { phrases } from "../columns/known-titles";
import { LIST_MESSAGES } from "../messages";

// English, French, Spanish and Arabic, in that order. All but the English are model-translated.

export const ROLLBOOK_CODE = /^B-\d{5,}$/i;

/** As search folds it, with ASCII dashes, single spaces and no invisible direction marks. */
export function foldValue(text: string): string {
  return foldForSearch(text)
    .replace(/\p{Cf}/gu, "")
    .replace(/\p{Pd}/gu, "-")
    .replace(/\s+/g, " ")
    .trim();
}

function dictionary<Value>(...entries: [Value, string][]): Map<string, Value> {
  return new Map(entries.flatMap(([value, list]) => phrases(list).map((phrase) => [foldValue(phrase), value])));
}

const WRITTEN = Object.values(LIST_MESSAGES);

/** The letters M and G are not here, because their sense depends on the language. */
export const GENDER_WORDS = dictionary<Gender>(
  [
    "f",
    "f, female, girl, woman, féminin, féminine, fille, femme, femenino, femenina, mujer, niña, chica, أنثى, بنت, فتاة, أ",
  ],
  ["m", "male, boy, b, man, masculin, garçon, homme, h, masculino, hombre, niño, chico, varón, v, ذكر, ولد, صبي, ذ"],
  ["other", "other, non-binary, autre, non binaire, otro, otra, no binario, آخر, أخرى"],
  ["unstated", "unstated, not stated, prefer not to say, non précisé, no indicado, sin especificar, غير محدد"],
  ...WRITTEN.flatMap(({ genders }) => Object.entries(genders) as [Gender, string][]),
);

/** X is not here: it is a tick to some and a cross to others. */
export const YES_OR_NO = dictionary(
  [true, "yes, y, true, 1, ✓, ✔, ☑, ✅, oui, o, vrai, sí, s, verdadero, نعم, موافق, موافقة, صحيح"],
  [false, "no, n, false, 0, ✗, ✘, ☐, ❌, non, faux, falso, لا, كلا, غير موافق, خطأ"],
  [true, WRITTEN.map(({ yes }) => yes).join()],
  [false, WRITTEN.map(({ no }) => no).join()],
);

const NOTHING = dictionary([
  true,
  `-, --, ---, ?, n/a, na, none, null, unknown, inconnu, inconnue, néant, aucun, n/d, desconocido, desconocida, ninguno,
  غير معروف, لا يوجد`,
]);

/** What people type where they have no value. */
export function meansNothing(text: string): boolean {
  return !/\d/.test(text) && NOTHING.has(foldValue(text));
}

export const MONTHS = dictionary(
  [1, "january, jan, janvier, janv, enero, ene, يناير, كانون الثاني, جانفي"],
  [2, "february, feb, février, févr, fév, febrero, فبراير, شباط, فيفري"],
  [3, "march, mar, mars, marzo, مارس, آذار"],
  [4, "april, apr, avril, avr, abril, abr, أبريل, نيسان, أفريل"],
  [5, "may, mai, mayo, مايو, أيار, ماي"],
  [6, "june, jun, juin, junio, يونيو, حزيران, جوان"],
  [7, "july, jul, juillet, juil, julio, يوليو, تموز, جويلية, يوليوز"],
  [8, "august, aug, août, agosto, ago, أغسطس, آب, أوت, غشت"],
  [9, "september, sep, sept, septembre, septiembre, setiembre, set, سبتمبر, أيلول, شتنبر"],
  [10, "october, oct, octobre, octubre, أكتوبر, تشرين الأول"],
  [11, "november, nov, novembre, noviembre, نوفمبر, تشرين الثاني, نونبر"],
  [12, "december, dec, décembre, diciembre, dic, ديسمبر, كانون الأول, دجنبر"],
);
