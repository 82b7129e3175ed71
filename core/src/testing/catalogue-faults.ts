import { difference, flattenObject, groupBy, xor } from "es-toolkit";

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

/** Each message's texts by plural form. A message without forms has one text, under "". */
export function messagesOf(catalogue) {
  const texts = groupBy(Object.entries(flattenObject(catalogue)), ([key]) => key.replace(PLURAL_FORM, ""));
  const byForm = (entries) =>
    Object.fromEntries(entries.map(([key, text]) => [PLURAL_FORM.exec(key)?.[1] ?? "", text]));
  return new Map(Object.entries(texts).map(([key, entries]) => [key, byForm(entries)]));
}

const placeholdersOf = (text) => [...text.matchAll(/{{-?\s*(\w+)/g)].map(([, name]) => name);

function formFaults(english, translated, language) {
  const forms = Object.keys(translated);
  // Where English needs no forms for a count, another language may.
  const counts = !("" in english) || (placeholdersOf(english[""]).includes("count") && !("" in translated));
  const needed = counts ? new Intl.PluralRules(language).resolvedOptions().pluralCategories : [""];
  if ("zero" in english && !needed.includes("zero")) needed.push("zero");
  return [
    ...difference(needed, forms).map((form) => `lacks the form "${form}"`),
    ...difference(forms, needed).map((form) => `has no use for the form "${form}"`),
  ];
}

function textFaults(english, translated) {
  return Object.entries(translated).flatMap(([form, text]) => {
    if (!text.trim()) return "is empty";
    const source = english[form] ?? english.other ?? english[""];
    // These forms can say their number in a word, as Arabic's dual does.
    const optional = ["zero", "one", "two"].includes(form) ? ["count"] : [];
    const unmatched = difference(xor(placeholdersOf(source), placeholdersOf(text)), optional);
    return unmatched.map((name) => `differs from English in {{${name}}}`);
  });
}

/** What keeps a catalogue from being a whole translation of the English one. */
export function catalogueFaults(en, catalogue, language) {
  const [english, translated] = [en, catalogue].map(messagesOf);
  const surplus = difference([...translated.keys()], [...english.keys()]).map((key) => `${key} is not in English`);
  const faults = [...english].flatMap(([key, source]) => {
    const own = translated.get(key);
    const found = own ? [...formFaults(source, own, language), ...textFaults(source, own)] : ["is missing"];
    return found.map((fault) => `${key} ${fault}`);
  });
  return [...faults, ...surplus];
}
