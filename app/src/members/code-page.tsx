import type { Member } from "@rollbook/core/records/entities";
import type { ReactNode } from "react";
import { useAccountState } from "../accounts/use-account";
import { useServerInfo } from "../accounts/use-sign-in";
import { useMembership } from "../data/use-store";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { Facts } from "../kit/facts";
import { Page } from "../kit/page";
import { QrCode } from "../kit/qr-code";
import { Cell, Column, Row } from "../kit/stack";
import { Text } from "../kit/text";
import { t } from "../messages/i18n";
import { showDone, showFailure } from "../messages/outcomes";
import { handOverText, printPage } from "../platform/hand-over";
import { type Slip, slipHtml } from "./slip";

const PATHS = { join: "join", reset: "reset-password" };

interface Props {
  purpose: keyof typeof PATHS;
  member: Member;
  code: string;
  mailed?: boolean;
  onDone(): void;
}

/** A one-time code in each form in which it can be handed over. The server keeps only its hash. */
export function CodePage({ purpose, member, code, mailed, onDone }: Props): ReactNode {
  const { serverUrl } = useAccountState();
  const { publicUrl, sendsMail } = useServerInfo();
  const { organization } = useMembership();
  const server = publicUrl ?? serverUrl;
  // The link leaves out the sign-in name, which would end up in proxies' logs.
  const link = `${server}/${PATHS[purpose]}?code=${code}`;
  const slip: Slip = {
    title: t(`members.codes.${purpose}.slipTitle`, { organization: organization.name }),
    instructions: t(`members.codes.${purpose}.instructions`),
    validity: t(`members.codes.${purpose}.validity`),
    name: member.displayName,
    link,
    facts: [
      [t("accounts.code"), code],
      [t("accounts.signInName"), member.email],
      [t("accounts.server"), server],
    ],
  };
  const failed = (): void => showFailure(t("members.handOverFailed"));
  const share = (): Promise<void> =>
    handOverText(link).then((how) => (how === "copied" ? showDone(t("members.copied")) : undefined), failed);
  const mailFailed = purpose === "join" && sendsMail && !mailed && member.email.includes("@");
  return (
    <Page
      narrow
      title={t(`members.codes.${purpose}.title`)}
      footer={<Button kind="primary" label={t("common.done")} onPress={onDone} />}
    >
      {mailed && <Banner tone="accent" icon="done" label={t("members.mailed", { email: member.email })} />}
      {mailFailed && <Banner tone="warning" icon="alert" label={t("members.mailFailed")} />}
      <Text>{t(`members.codes.${purpose}.explanation`)}</Text>
      <Column style={{ alignItems: "center" }}>
        <QrCode text={link} label={t("members.qrCode")} size={200} />
      </Column>
      <Row wrap gap={2}>
        <Cell minWidth={140}>
          <Button icon="link" label={t("members.shareLink")} onPress={share} />
        </Cell>
        <Cell minWidth={140}>
          <Button icon="print" label={t("members.print")} onPress={() => printPage(slipHtml(slip)).catch(failed)} />
        </Cell>
      </Row>
      <Facts facts={[...slip.facts, [t("members.link"), link]]} />
    </Page>
  );
}
