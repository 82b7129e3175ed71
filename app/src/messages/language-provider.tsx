import { isLanguage, type Language } from "@rollbook/core/languages/languages";
import { retry } from "es-toolkit/function";
import { type Locale, useLocales } from "expo-localization";
import { createContext, type ReactNode, useEffect, useState } from "react";
import { recallLanguage, rememberLanguage } from "../platform/language-memory";
import { i18n } from "./i18n";
import { speak } from "./speak";

interface Spoken {
  /** Like "ar-JO". What was drawn under another must be drawn afresh. */
  tag: string;
  /** Without one, the app follows the device. */
  chosen: Language | undefined;
}

type LanguageChoice = Spoken & { choose(language: Language | undefined): Promise<void> };

export const LanguageContext = createContext<LanguageChoice>({ tag: "", chosen: undefined, choose: async () => {} });

/** English of no region would put the month first, which few places do. */
const USUAL_REGIONS: Partial<Record<Language, string>> = { en: "GB" };
const RETRY_MS = 2000;

async function adopt(chosen: Language | undefined, device: Locale[]): Promise<Spoken> {
  const language = chosen ?? device.map(({ languageCode }) => languageCode).find(isLanguage) ?? "en";
  const own = device.find(({ languageCode }) => languageCode === language);
  await speak(language, own?.regionCode ?? USUAL_REGIONS[language]);
  return { chosen, tag: i18n.language };
}

/** Shows its children once there are messages for them. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const device = useLocales();
  const [spoken, setSpoken] = useState<Spoken>();
  useEffect(() => {
    const start = async (): Promise<void> => {
      // The app must still be able to say that its storage fails.
      const remembered = await recallLanguage().catch(() => null);
      setSpoken(await adopt(isLanguage(remembered) ? remembered : undefined, device));
    };
    // Until a catalogue has arrived, there are no words in which to offer a retry.
    void retry(start, { delay: RETRY_MS });
  }, [device]);
  if (!spoken) return null;
  const choose = async (language: Language | undefined): Promise<void> => {
    setSpoken(await adopt(language, device));
    await rememberLanguage(language);
  };
  return <LanguageContext value={{ ...spoken, choose }}>{children}</LanguageContext>;
}
