import type { ReactNode } from "react";
import { FormPage } from "../forms/form-page";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { Divider } from "../kit/card";
import { Logo } from "../kit/logo";
import { Column, Row } from "../kit/stack";
import { Text } from "../kit/text";
import { SubmitContext, TextField } from "../kit/text-field";
import { WelcomePage } from "../kit/welcome-page";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { OpenInApp, serverField } from "./server-choice";
import { useAccount, useAccountState } from "./use-account";
import { toServerUrl, useServerInfo, useSignIn } from "./use-sign-in";

export function LoginScreen(): ReactNode {
  const account = useAccount();
  const navigator = useNavigator();
  const { expired } = useAccountState();
  const { form, submit, secondStep } = useSignIn("login");
  const { signUpOpen, demoRoles } = useServerInfo(form.values.server);
  const fields = (
    <SubmitContext value={submit}>
      {serverField(form)}
      <TextField {...form.field("email", t("accounts.signInName"))} kind="signInName" />
      <TextField {...form.field("password", t("fields.password"))} kind="password" />
    </SubmitContext>
  );
  const failure = form.failure();
  return (
    <WelcomePage tabTitle={t("accounts.login")}>
      <Column gap={2} style={{ alignItems: "center" }}>
        <Logo size={48} />
        <Text variant="title" role="heading" aria-level={1}>
          {t("appName")}
        </Text>
        <Text ink="muted" centered>
          {t("accounts.tagline")}
        </Text>
      </Column>
      {expired && <Banner tone="info" icon="late" label={t("problems.signed-out")} />}
      {demoRoles.length > 0 && (
        <>
          <Text variant="label">{t("accounts.demo")}</Text>
          <Row wrap gap={2}>
            {demoRoles.map((role) => (
              <Button
                key={role}
                grow
                label={t(`roles.${role}`)}
                disabled={form.busy}
                onPress={() =>
                  form.submit(() => account.signIn({ way: "demo", values: { role } }, toServerUrl(form.values.server)))
                }
              />
            ))}
          </Row>
          <Divider />
        </>
      )}
      {fields}
      {failure && (
        <Banner tone="danger" icon="alert" label={failure} action={{ label: t("common.retry"), onPress: submit }} />
      )}
      <Button kind="primary" label={t("accounts.login")} disabled={form.busy} onPress={submit} />
      <Row wrap style={{ justifyContent: "center" }}>
        {signUpOpen && (
          <Button kind="quiet" label={t("accounts.register")} onPress={() => navigator.push("register")} />
        )}
        <Button kind="quiet" label={t("accounts.accept")} onPress={() => navigator.push("accept")} />
        <Button kind="quiet" label={t("accounts.forgot")} onPress={() => navigator.push("reset")} />
      </Row>
      {secondStep}
    </WelcomePage>
  );
}

export function RegisterScreen(): ReactNode {
  const { form, submit } = useSignIn("register");
  return (
    <FormPage title={t("accounts.register")} form={form} submit={{ label: t("accounts.register"), onPress: submit }}>
      {serverField(form)}
      <TextField {...form.field("name", t("accounts.yourName"))} optional kind="name" />
      <TextField {...form.field("email", t("fields.email"))} kind="signInName" />
      <TextField
        {...form.field("password", t("fields.password"))}
        kind="newPassword"
        hint={t("accounts.newPasswordHint")}
      />
    </FormPage>
  );
}

export function AcceptScreen(): ReactNode {
  const { user } = useAccountState();
  const { form, submit, secondStep } = useSignIn("accept");
  return (
    <FormPage title={t("accounts.accept")} form={form} submit={{ label: t("accounts.join"), onPress: submit }}>
      {serverField(form)}
      <TextField {...form.field("code", t("accounts.invitationCode"))} kind="code" />
      <TextField {...form.field("email", t("accounts.signInName"))} kind="signInName" />
      {!user && <TextField {...form.field("name", t("accounts.yourName"))} optional kind="name" />}
      <TextField
        {...form.field("password", t("fields.password"))}
        kind={user ? "password" : "newPassword"}
        hint={user ? undefined : t("accounts.joinPasswordHint")}
      />
      <OpenInApp path="join" />
      {secondStep}
    </FormPage>
  );
}
