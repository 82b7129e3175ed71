import type { ReactNode } from "react";
import { useMembership, useSyncStatus } from "../data/use-store";
import { Button } from "../kit/button";
import { ConfirmedButton } from "../kit/dialog";
import { Facts } from "../kit/facts";
import { Page } from "../kit/page";
import { Column } from "../kit/stack";
import { t } from "../messages/i18n";
import { attempt } from "../messages/problems";
import { useAccount } from "./use-account";

export function ProfileScreen(): ReactNode {
  const account = useAccount();
  const { organization, member } = useMembership();
  const { waiting, needsAttention } = useSyncStatus();
  const unsent = waiting.length + needsAttention.length;
  const signOut = { label: t("accounts.signOut"), onPress: () => attempt(account.signOut()) };
  return (
    <Page narrow title={t("accounts.profile")}>
      <Facts
        facts={[
          [t("fields.name"), member.displayName],
          [t("accounts.signInName"), member.email],
          [t("fields.phone"), member.phone],
          [t("accounts.organization"), organization.name],
          [t("accounts.role"), t(`roles.${member.role}`)],
        ]}
      />
      <Column gap={2}>
        <Button
          icon="organizations"
          label={t("accounts.switchOrganization")}
          onPress={() => attempt(account.choose(undefined))}
        />
        {unsent > 0 ? (
          <ConfirmedButton
            {...signOut}
            title={t("accounts.unsentTitle")}
            body={t("accounts.unsentBody", { count: unsent })}
            keepLabel={t("accounts.stay")}
          />
        ) : (
          <Button kind="quiet" destructive {...signOut} />
        )}
      </Column>
    </Page>
  );
}
