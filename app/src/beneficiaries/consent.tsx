import { fullName } from "@rollbook/core/beneficiaries/person";
import type { Visible } from "@rollbook/core/records/entities";
import type { ReactNode } from "react";
import { useState } from "react";
import { useCan, useStore } from "../data/use-store";
import { Banner } from "../kit/banner";
import { ConfirmDialog, ConfirmedButton } from "../kit/dialog";
import { t } from "../messages/i18n";
import { attempt } from "../messages/problems";

type Person = Visible<"beneficiaries">;

/** Says why someone is hidden, and gives an Admin the way back. */
export function HiddenBanner({ person: { id, withdrawn } }: { person: Person }): ReactNode {
  const store = useStore();
  const [asking, setAsking] = useState(false);
  const restore = {
    label: t("beneficiaries.restore"),
    onPress: () => attempt(store.run("beneficiaries.restore", { id })),
  };
  const renew = { label: t("beneficiaries.renewConsent"), onPress: () => setAsking(true) };
  return (
    <>
      <Banner
        tone="warning"
        icon="alert"
        label={t(withdrawn ? "problems.consent-withdrawn" : "problems.person-deleted")}
        action={useCan()("beneficiaries.delete") ? (withdrawn ? renew : restore) : undefined}
      />
      {asking && (
        <ConfirmDialog
          title={renew.label}
          body={t("beneficiaries.renewBody")}
          label={t("beneficiaries.recordConsent")}
          keepLabel={t("common.close")}
          onPress={() => attempt(store.run("beneficiaries.renewConsent", { id }))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function WithdrawButton({ person }: { person: Person }): ReactNode {
  const store = useStore();
  if (!useCan()("beneficiaries.update")) return null;
  return (
    <ConfirmedButton
      label={t("beneficiaries.withdraw")}
      title={t("beneficiaries.withdrawTitle", { name: fullName(person) })}
      body={t("beneficiaries.withdrawBody")}
      onPress={() => attempt(store.run("beneficiaries.withdrawConsent", { id: person.id }))}
    />
  );
}
