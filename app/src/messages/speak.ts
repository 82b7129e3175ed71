import type { Catalogue, Language } from "@rollbook/core/languages/languages";
import { isolate } from "./direction";
import { formatCount } from "./format";
import { i18n } from "./i18n";

/** Each is a download of its own in a browser. */
export const CATALOGUES: Record<Language, () => Promise<Catalogue>> = {
  en: async () => (await import("./en")).en,
  ar: async () => (await import("./ar")).ar,
  fr: async () => (await import("./fr")).fr,
  es: async () => (await import("./es")).es,
};

void i18n.init({
  resources: {},
  fallbackLng: false,
  initAsync: false,
  // React shows text as text, so all that a value needs is to keep its own direction.
  interpolation: { escape: isolate },
});
i18n.services.formatter?.add("number", (count: number) => formatCount(count));

/** Makes it the language of `t`, with the dates and numbers of that region. */
export async function speak(language: Language, region?: string): Promise<void> {
  i18n.addResourceBundle(language, "translation", await CATALOGUES[language]());
  await i18n.changeLanguage(region ? `${language}-${region}` : language);
}
