import type { Language } from "@rollbook/core/languages/languages";

const KEY = "rollbook.language";

export async function recallLanguage(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function rememberLanguage(language: Language | undefined): Promise<void> {
  if (language) localStorage.setItem(KEY, language);
  else localStorage.removeItem(KEY);
}
