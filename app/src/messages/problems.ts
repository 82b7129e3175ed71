import { type FieldError, isProblem } from "@rollbook/core/problems/problem";
import { toast } from "burnt";
import { t } from "./i18n";

export function fieldMessage({ code, params }: FieldError): string {
  return t(`fieldErrors.${code}`, { max: 0, choices: "", reason: "", ...params });
}

/** The store rejects with a `Problem` for every rule, so anything else is its storage failing. */
export function errorMessage(error: unknown): string {
  if (!isProblem(error)) return t("problems.device");
  return error.errors.length > 0 ? error.errors.map(fieldMessage).join(". ") : t(`problems.${error.code}`);
}

export function toastDone(title: string): void {
  toast({ title, preset: "done", duration: 2 });
}

export function toastFailure(title: string): void {
  toast({ title, preset: "error", duration: 6 });
}

/** For an action outside a form: says how it went, and resolves to whether it worked. */
export async function attempt(action: Promise<unknown>, doneTitle?: string): Promise<boolean> {
  try {
    await action;
    if (doneTitle) toastDone(doneTitle);
    return true;
  } catch (error) {
    toastFailure(errorMessage(error));
    return false;
  }
}
