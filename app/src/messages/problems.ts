import { type FieldError, isProblem } from "@rollbook/core/problems/problem";
import { t } from "./i18n";

export function fieldMessage({ code, params }: FieldError): string {
  return t(`fieldErrors.${code}`, { max: 0, choices: "", reason: "", ...params });
}

/** The store rejects with a `Problem` for every rule, so anything else is its storage failing. */
export function errorMessage(error: unknown): string {
  if (!isProblem(error)) return t("problems.device");
  return error.errors.length > 0 ? error.errors.map(fieldMessage).join(". ") : t(`problems.${error.code}`);
}
