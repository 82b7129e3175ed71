import type { Catalogue, Language } from "@rollbook/core/languages/languages";
import type { MessageParams } from "@rollbook/core/problems/problem";
import { mapValues } from "es-toolkit";
import { createInstance } from "i18next";

type WithoutPluralForm<Key extends string> = Key extends `${infer Base}_${Intl.LDMLPluralRule}` ? Base : Key;

type KeyOf<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string
    ? WithoutPluralForm<Key>
    : `${Key}.${KeyOf<Messages[Key]>}`;
}[keyof Messages & string];

export type Translate<English> = (key: KeyOf<English>, params?: MessageParams) => string;

/** For what the server words itself. Its refusals carry codes instead, which the app words. */
export function translator<English extends Catalogue>(
  catalogues: Record<Language, Catalogue> & { en: English },
): (language: Language) => Translate<English> {
  const i18n = createInstance();
  void i18n.init({
    resources: mapValues(catalogues, (translation) => ({ translation })),
    fallbackLng: "en",
    initAsync: false,
    // None of it is HTML.
    interpolation: { escapeValue: false },
  });
  return (lng) => (key: string, params) => i18n.t(key, { ...params, lng });
}
