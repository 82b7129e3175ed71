import { createInstance } from "i18next";
import type { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Has no messages until `speak` has loaded a language. */
export const i18n = createInstance();

export const { t } = i18n;
