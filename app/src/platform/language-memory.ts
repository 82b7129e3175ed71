import type { Language } from "@rollbook/core/languages/languages";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const KEY = "rollbook.language";

export function recallLanguage(): Promise<string | null> {
  return getItemAsync(KEY);
}

export function rememberLanguage(language: Language | undefined): Promise<void> {
  return language ? setItemAsync(KEY, language) : deleteItemAsync(KEY);
}
