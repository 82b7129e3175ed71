import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { LANGUAGES } from "@rollbook/core/languages/languages";
import { catalogueFaults, messagesOf } from "@rollbook/core/testing/catalogue-faults";
import { escapeRegExp } from "es-toolkit/string";
import { expo } from "../../app.json";
import { countryName } from "./countries";
import { en } from "./en";
import { CATALOGUES, speak } from "./speak";

test.each(LANGUAGES)("%s has every message, with its placeholders and plural forms, and no other", async (language) => {
  expect(catalogueFaults(en, await CATALOGUES[language](), language)).toEqual([]);
});

test.each(LANGUAGES.filter((language) => language !== "en"))(
  "%s names countries, and asks for the phone's permissions",
  async (language) => {
    await speak(language);
    expect(["JO", "Jordan"]).not.toContain(countryName("JO"));
    expect(expo.locales[language].ios.NSCameraUsageDescription).toContain("Rollbook");
    expect(expo.plugins).toContainEqual(["expo-localization", { supportedLocales: LANGUAGES }]);
  },
);

/** Their keys are names that core gives. */
const WORDED_WHOLE = ["problems.", "fieldErrors.", "fields.", "roles."];

/** Whether a source file spells a key out, names the list that it is in, or puts it together like `roles.${role}`. */
function usesOf(source) {
  const templates = [...source.matchAll(/`((?:[\w.-]|\$\{[^}`]*\})+)`/g)]
    .map(([, template]) => template.split(/\$\{.*?\}/))
    .filter((spelled) => /\w/.test(spelled.join("")))
    .map((spelled) => ({
      pattern: new RegExp(`^${spelled.map(escapeRegExp).join("[\\w-]+")}$`),
      // One like `common.${answer}` would vouch for a whole feature.
      loose: /^\w+\.$/.test(spelled.join("")) && !WORDED_WHOLE.includes(spelled[0]),
    }));
  const words = new Set(source.match(/\w+/g));
  const quotes = (text) => source.includes(`"${text}"`);
  return (key) =>
    quotes(key) ||
    quotes(key.replace(/(?<=\..+)\.[^.]+$/, "")) ||
    templates.some(({ pattern, loose }) => pattern.test(key) && (!loose || words.has(key.split(".")[1])));
}

test("every message is used", () => {
  const folder = join(__dirname, "..");
  const files = readdirSync(folder, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|^testing/.test(file))
    .map((file) => usesOf(readFileSync(join(folder, file), "utf8")));
  expect([...messagesOf(en).keys()].filter((key) => !files.some((uses) => uses(key)))).toEqual([]);
});
