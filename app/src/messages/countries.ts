import { getName, registerLocale } from "i18n-iso-countries";
import ar from "i18n-iso-countries/langs/ar.json";
import en from "i18n-iso-countries/langs/en.json";
import es from "i18n-iso-countries/langs/es.json";
import fr from "i18n-iso-countries/langs/fr.json";
import { i18n } from "./i18n";

// Hermes lacks Intl.DisplayNames.
for (const names of [en, ar, fr, es]) registerLocale(names);

export function countryName(code: string): string {
  return getName(code, i18n.resolvedLanguage ?? "en") ?? code;
}
