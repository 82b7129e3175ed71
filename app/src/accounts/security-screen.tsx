import type { SignedInDevice, TwoStepStatus } from "@rollbook/core/accounts/security-api";
import type { OnlineApi } from "@rollbook/core/sync/online-api";
import { sortBy } from "es-toolkit/array";
import type { ReactNode } from "react";
import { NoAnswer } from "../data/no-answer";
import { useAnswer } from "../data/use-online";
import { useStore } from "../data/use-store";
import { Badge } from "../kit/badge";
import { RowsCard, Section } from "../kit/card";
import { ConfirmedButton } from "../kit/dialog";
import { Page } from "../kit/page";
import { Column, Row } from "../kit/stack";
import { Text } from "../kit/text";
import { space } from "../kit/tokens";
import { formatInstant } from "../messages/format";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";
import { TwoStepSection } from "./two-step-section";
import { useAccount } from "./use-account";

async function fetchSecurity({ security }: OnlineApi): Promise<{ twoStep: TwoStepStatus; devices: SignedInDevice[] }> {
  const [twoStep, { items }] = await Promise.all([security.twoStep(), security.devices()]);
  return { twoStep, devices: sortBy(items, [({ current }) => !current]) };
}

function DeviceRow({ device, onEnded }: { device: SignedInDevice; onEnded(): void }): ReactNode {
  const { security } = useAccount().backend;
  const store = useStore();
  const name = device.device || t("security.otherDevice");
  return (
    <Column role="group" aria-label={name} style={{ padding: space(4), paddingTop: space(1) }}>
      <Row wrap style={{ justifyContent: "space-between", alignContent: "center", minHeight: space(11) }}>
        <Text variant="strong">{name}</Text>
        {device.current ? (
          <Badge tone="accent" icon="done" label={t("security.thisDevice")} />
        ) : (
          <ConfirmedButton
            label={t("accounts.signOut")}
            title={t("security.endTitle", { name })}
            body={t("security.endBody")}
            onPress={() => attempt(security.endDevice(device.id), t("security.ended")).then(onEnded)}
          />
        )}
      </Row>
      <Text variant="small" ink="muted">
        {t("security.signedInAt", { when: formatInstant(device.startedAt, store) })}
      </Text>
      {!device.current && (
        <Text variant="small" ink="muted">
          {t("security.lastUsed", { when: formatInstant(device.lastUsedAt, store) })}
        </Text>
      )}
    </Column>
  );
}

export function SecurityScreen(): ReactNode {
  const account = useAccount();
  const answer = useAnswer(fetchSecurity, null);
  const { kept: result, retry } = answer;
  return (
    <Page narrow title={t("security.title")}>
      {result ? (
        <>
          <TwoStepSection status={result.twoStep} onChange={retry} />
          <Section title={t("security.devices")}>
            <RowsCard>
              {result.devices.map((device) => (
                <DeviceRow key={device.id} device={device} onEnded={retry} />
              ))}
            </RowsCard>
            <ConfirmedButton
              label={t("accounts.signOutEverywhere")}
              title={t("accounts.signOutEverywhere")}
              body={t("accounts.everywhereBody")}
              keepLabel={t("accounts.stay")}
              onPress={() => attempt(account.signOutEverywhere())}
            />
          </Section>
        </>
      ) : (
        <NoAnswer answer={answer} offline={t("security.needsConnection")} />
      )}
    </Page>
  );
}
