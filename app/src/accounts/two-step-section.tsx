import type { TwoStepStatus } from "@rollbook/core/accounts/security-api";
import { type ReactNode, useState } from "react";
import { FormDialog } from "../forms/form-dialog";
import { useForm } from "../forms/use-form";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { Section } from "../kit/card";
import { Row } from "../kit/stack";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";
import { RecoveryCodesDialog } from "./recovery-codes";
import { SecondStepField } from "./second-step";
import { useTwoStepSetup } from "./two-step-setup";
import { useAccount } from "./use-account";

interface GuardedProps {
  label: string;
  title: string;
  destructive?: boolean;
  save(bothSteps: object): Promise<unknown>;
}

/** Asks for the password and a code first. */
function GuardedButton({ label, title, destructive, save }: GuardedProps): ReactNode {
  const [asking, setAsking] = useState(false);
  const form = useForm<Partial<Record<"password" | "twoStepCode", string | null>>>({ defaults: () => ({}) });
  const close = (): void => {
    form.reset();
    setAsking(false);
  };
  return (
    <>
      <Button kind="quiet" destructive={destructive} label={label} onPress={() => setAsking(true)} />
      {asking && (
        <FormDialog title={title} form={form} submitLabel={label} save={() => save(form.values)} onClose={close}>
          <TextField {...form.field("password", t("accounts.currentPassword"))} kind="password" />
          <SecondStepField {...form.field("twoStepCode", "")} />
        </FormDialog>
      )}
    </>
  );
}

export function TwoStepSection({ status, onChange }: { status: TwoStepStatus; onChange(): void }): ReactNode {
  const { security } = useAccount().backend;
  const setup = useTwoStepSetup(onChange);
  const [codes, setCodes] = useState<string[]>();
  const renew = async (values: object): Promise<void> => {
    setCodes((await security.renewRecoveryCodes(values)).recoveryCodes);
    onChange();
  };
  const stop = (values: object): Promise<void> => security.stopTwoStep(values).then(onChange);
  return (
    <Section title={t("twoStep.title")} note={t("twoStep.explanation")}>
      {status.on ? (
        <>
          <Banner
            tone={status.recoveryCodesLeft > 2 ? "accent" : "warning"}
            icon="members"
            label={t("twoStep.on", { count: status.recoveryCodesLeft })}
          />
          <Row wrap>
            <GuardedButton label={t("twoStep.renew")} title={t("twoStep.renew")} save={renew} />
            <GuardedButton destructive label={t("twoStep.turnOff")} title={t("twoStep.turnOffTitle")} save={stop} />
          </Row>
        </>
      ) : (
        <Button kind="primary" label={t("twoStep.setUp")} onPress={setup.start} />
      )}
      {setup.dialog}
      {codes && <RecoveryCodesDialog codes={codes} onClose={() => setCodes(undefined)} />}
    </Section>
  );
}
