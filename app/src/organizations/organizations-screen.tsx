import type { Membership } from "@rollbook/core/organizations/organization";
import { type ReactNode, useEffect } from "react";
import { SignOutButton } from "../accounts/sign-out-button";
import { useTwoStepSetup } from "../accounts/two-step-setup";
import { useAccount, useAccountState } from "../accounts/use-account";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { RowsCard } from "../kit/card";
import { EmptyState } from "../kit/empty-state";
import { Icon } from "../kit/icon";
import { ListRow } from "../kit/list-row";
import { Page } from "../kit/page";
import { Column } from "../kit/stack";
import { t } from "../messages/i18n";
import { LanguageButton } from "../messages/language-choice";
import { attempt } from "../messages/outcomes";
import { useNavigator } from "../navigation/routes";

export function OrganizationsScreen(): ReactNode {
  const account = useAccount();
  const navigator = useNavigator();
  const { user, memberships, revocation, organizationId } = useAccountState();
  // Without a connection, the list from the last visit serves.
  useEffect(() => void account.catchUp(), [account]);
  const setup = useTwoStepSetup(() => void account.catchUp());
  const open = ({ organization: { id }, needsTwoStep }: Membership): void => {
    if (needsTwoStep) setup.start();
    else if (id === organizationId) navigator.popToTop();
    else void attempt(account.choose(id));
  };
  const empty = memberships.length === 0;
  return (
    <Page narrow title={t("organizations.title")} subtitle={user?.email}>
      {revocation && (
        <Banner
          tone="warning"
          icon="alert"
          label={
            revocation.handedIn === undefined
              ? t("organizations.handingIn")
              : t("organizations.revoked", { count: revocation.handedIn })
          }
        />
      )}
      {empty ? (
        <EmptyState icon="organizations" title={t("organizations.emptyTitle")} body={t("organizations.emptyBody")} />
      ) : (
        <RowsCard>
          {memberships.map((membership) => (
            <ListRow
              key={membership.member.id}
              leading={<Icon name="organizations" ink="accent" />}
              title={membership.organization.name}
              subtitle={t(membership.needsTwoStep ? "twoStep.required" : `roles.${membership.member.role}`)}
              status={
                membership.organization.id === organizationId
                  ? { tone: "accent", icon: "done", label: t("organizations.current") }
                  : undefined
              }
              onPress={() => open(membership)}
            />
          ))}
        </RowsCard>
      )}
      <Column gap={2}>
        <Button
          kind={empty ? "primary" : "secondary"}
          label={t("organizations.new")}
          onPress={() => navigator.push("organizations.new")}
        />
        <Button label={t("accounts.accept")} onPress={() => navigator.push("accept")} />
        <SignOutButton />
        <LanguageButton />
      </Column>
      {setup.dialog}
    </Page>
  );
}
