import { createInstance } from "i18next";
import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React shows text as text, so escaping it here would show the escapes.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
