import type { Visible } from "@rollbook/core/records/entities";
import { Linking } from "react-native";
import type { Action } from "../kit/button";
import { t } from "../messages/i18n";
import { showFailure } from "../messages/outcomes";

/** Undefined for someone without any number. */
export function callAction({ guardianPhone, phone }: Visible<"beneficiaries">): Required<Action> | undefined {
  const number = guardianPhone ?? phone;
  if (!number) return undefined;
  return {
    icon: "call",
    label: t(guardianPhone ? "followUps.callGuardian" : "followUps.call"),
    onPress: () => Linking.openURL(`tel:${number}`).catch(() => showFailure(t("followUps.cannotCall", { number }))),
  };
}
