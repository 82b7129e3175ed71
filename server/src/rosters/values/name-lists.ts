import Papa from "papaparse";

// Not the comma, which is as often a part of one name: "Grade 1, morning".
const SEPARATOR = /[;؛\n]/;

/** The groups or centers in one cell. A name with a separator in it is quoted, as in CSV. */
export function splitNames(text: string): string[] {
  const parsed = text.includes('"') ? Papa.parse<string[]>(text, { delimiter: ";", newline: "\n" }) : undefined;
  const names = parsed && parsed.errors.length === 0 ? parsed.data.flat() : text.split(SEPARATOR);
  return names.map((name) => name.trim()).filter(Boolean);
}

export function joinNames(names: readonly string[]): string {
  return Papa.unparse([names], { delimiter: ";", quotes: (name: string) => SEPARATOR.test(name) });
}
