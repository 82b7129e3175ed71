import { fullName } from "@rollbook/core/beneficiaries/person";
import type { Visible } from "@rollbook/core/records/entities";
import type { ReactNode } from "react";
import { useState } from "react";
import { useCan, useStore } from "../data/use-store";
import { EraseDialog } from "../erasure/erase-dialog";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { ConfirmDialog, ConfirmedButton } from "../kit/dialog";
import { Row } from "../kit/stack";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";

type Person = Visible<"beneficiaries">;

/** Says why someone is hidden, and lets an Admin bring them back or erase them. */
export function HiddenBanner({ person }: { person: Person }): ReactNode {
  const { id, withdrawn } = person;
  const store = useStore();
  const can = useCan();
  const [erasing, setErasing] = useState(false);
  const [asking, setAsking] = useState(false);
  if (person.erased) return <Banner tone="info" icon="members" label={t("problems.person-erased")} />;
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
        action={can("beneficiaries.delete") ? (withdrawn ? renew : restore) : undefined}
      />
      {can("beneficiaries.erase") && (
        <Row>
          <Button destructive label={t("erasure.erase")} onPress={() => setErasing(true)} />
        </Row>
      )}
      {erasing && <EraseDialog person={person} onClose={() => setErasing(false)} />}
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
