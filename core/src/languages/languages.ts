export const LANGUAGES = ["en", "ar", "fr", "es"] as const;

export type Language = (typeof LANGUAGES)[number];

export function isLanguage(code: unknown): code is Language {
  return LANGUAGES.includes(code as Language);
}

/** Messages by their keys, in i18next's format. */
export interface Catalogue {
  readonly [key: string]: string | Catalogue;
}
