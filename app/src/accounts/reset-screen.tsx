import { type ReactNode, useState } from "react";
import { FormPage } from "../forms/form-page";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { Text } from "../kit/text";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";
import { OpenInApp, serverField } from "./server-choice";
import { useAccount } from "./use-account";
import { toServerUrl, useServerInfo, useSignIn } from "./use-sign-in";

export function ResetScreen(): ReactNode {
  const account = useAccount();
  const { form, submit, secondStep } = useSignIn("reset");
  const { server, email } = form.values;
  const { sendsMail } = useServerInfo(server);
  const [mailed, setMailed] = useState(false);
  const askForMail = async (): Promise<void> => {
    setMailed(await form.submit(async () => account.backendAt(toServerUrl(server)).requestResetMail({ email })));
    // A form empties itself after a success, and this one is only half done.
    form.set(form.edits);
  };
  return (
    <FormPage title={t("accounts.reset")} form={form} submit={{ label: t("accounts.setPassword"), onPress: submit }}>
      <Text ink="muted">{t(sendsMail ? "accounts.resetByMail" : "accounts.resetByAdmin")}</Text>
      {serverField(form)}
      <TextField {...form.field("email", t("accounts.signInName"))} kind="signInName" />
      {sendsMail && <Button label={t("accounts.mailCode")} disabled={form.busy} onPress={askForMail} />}
      {mailed && <Banner tone="accent" icon="done" label={t("accounts.codeMailed")} />}
      <TextField {...form.field("code", t("accounts.code"))} kind="code" />
      <TextField
        {...form.field("password", t("accounts.newPassword"))}
        kind="newPassword"
        hint={t("accounts.newPasswordHint")}
      />
      <OpenInApp path="reset-password" />
      {secondStep}
    </FormPage>
  );
}
