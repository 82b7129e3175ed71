import type { TwoStepKey } from "@rollbook/core/accounts/security-api";
import { type ReactNode, useState } from "react";
import { Linking, Platform } from "react-native";
import { FormDialog } from "../forms/form-dialog";
import { useForm } from "../forms/use-form";
import { Button } from "../kit/button";
import { Facts } from "../kit/facts";
import { QrCode } from "../kit/qr-code";
import { Column } from "../kit/stack";
import { Text } from "../kit/text";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";
import { showFailure } from "../messages/outcomes";
import { RecoveryCodesDialog } from "./recovery-codes";
import { useAccount } from "./use-account";
import { useServerInfo } from "./use-sign-in";

interface Step<Result> {
  onResult(result: Result): void;
  onClose(): void;
}

function PasswordStep({ onResult, onClose }: Step<TwoStepKey>): ReactNode {
  const { security } = useAccount().backend;
  const isDemo = useServerInfo().demoRoles.length > 0;
  const form = useForm<{ password?: string | null }>({ defaults: () => ({}) });
  const save = (): Promise<void> => security.startTwoStep(form.values).then(onResult);
  return (
    <FormDialog title={t("twoStep.setUp")} form={form} submitLabel={t("twoStep.next")} save={save} onClose={onClose}>
      <Text>{t("twoStep.explanation")}</Text>
      <TextField
        {...form.field("password", t("accounts.currentPassword"))}
        kind="password"
        hint={isDemo ? t("twoStep.demoHint") : undefined}
      />
    </FormDialog>
  );
}

function ScanStep({ secret, uri, onResult, onClose }: TwoStepKey & Step<string[]>): ReactNode {
  const { security } = useAccount().backend;
  const form = useForm<{ twoStepCode?: string | null }>({ defaults: () => ({}) });
  const save = async (): Promise<void> => onResult((await security.confirmTwoStep(form.values)).recoveryCodes);
  // A phone cannot scan its own screen.
  const openApp = (): Promise<unknown> => Linking.openURL(uri).catch(() => showFailure(t("twoStep.noApp")));
  return (
    <FormDialog title={t("twoStep.setUp")} form={form} submitLabel={t("twoStep.turnOn")} save={save} onClose={onClose}>
      <Text>{t("twoStep.scan")}</Text>
      <Column style={{ alignItems: "center" }}>
        <QrCode text={uri} label={t("twoStep.qrCode")} size={190} />
      </Column>
      {Platform.OS !== "web" && <Button label={t("twoStep.openApp")} onPress={openApp} />}
      <Facts facts={[[t("twoStep.key"), secret.replace(/.{4}(?!$)/g, "$& ")]]} />
      <TextField {...form.field("twoStepCode", t("twoStep.code"))} hint={t("twoStep.codeHint")} kind="oneTimeCode" />
    </FormDialog>
  );
}

/** The three dialogs that turn two-step sign-in on, each of which opens the next. */
export function useTwoStepSetup(onDone: () => void): { start(): void; dialog: ReactNode } {
  const [started, setStarted] = useState(false);
  const [key, setKey] = useState<TwoStepKey>();
  const [codes, setCodes] = useState<string[]>();
  const finish = (): void => {
    setCodes(undefined);
    onDone();
  };
  return {
    start: () => setStarted(true),
    dialog:
      (codes && <RecoveryCodesDialog codes={codes} onClose={finish} />) ||
      (key && <ScanStep {...key} onResult={setCodes} onClose={() => setKey(undefined)} />) ||
      (started && <PasswordStep onResult={setKey} onClose={() => setStarted(false)} />),
  };
}
