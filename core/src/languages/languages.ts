export const LANGUAGES = ["en", "ar", "fr", "es"] as const;

export type Language = (typeof LANGUAGES)[number];
