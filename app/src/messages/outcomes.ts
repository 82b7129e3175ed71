import { toast } from "burnt";
import { AccessibilityInfo, Alert, Platform } from "react-native";
import { t } from "./i18n";
import { errorMessage } from "./problems";

/** An iPhone's toast cuts its text off after one short line, and Android's is gone in two seconds. */
const LONGEST_PHONE_TOAST = 26;

function showToast(title: string, preset: "done" | "error"): void {
  toast({ title, preset, duration: preset === "done" ? 2 : 6 });
  // Screen readers elsewhere say a toast by themselves.
  if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(title);
}

export function showDone(title: string): void {
  showToast(title, "done");
}

export function showFailure(reason: string): void {
  if (Platform.OS === "web" || reason.length <= LONGEST_PHONE_TOAST) showToast(reason, "error");
  else Alert.alert("", reason, [{ text: t("common.close") }], { cancelable: true });
}

/** For an action outside a form: says how it went, and resolves to whether it worked. */
export async function attempt(action: Promise<unknown>, doneTitle?: string): Promise<boolean> {
  try {
    await action;
    if (doneTitle) showDone(doneTitle);
    return true;
  } catch (error) {
    showFailure(errorMessage(error));
    return false;
  }
}
