import { type ReactNode, useState } from "react";
import { useCan, useMembership } from "../data/use-store";
import { RowsCard } from "../kit/card";
import { ConfirmedButton } from "../kit/dialog";
import { Facts } from "../kit/facts";
import { ListRow } from "../kit/list-row";
import { Page } from "../kit/page";
import { Column } from "../kit/stack";
import { t } from "../messages/i18n";
import { attempt } from "../messages/problems";
import { useNavigator } from "../navigation/routes";
import { DetailsDialog, PasswordDialog } from "./profile-dialogs";
import { SignOutButton } from "./sign-out-button";
import { useAccount } from "./use-account";

export function ProfileScreen(): ReactNode {
  const account = useAccount();
  const { organization, member } = useMembership();
  const navigator = useNavigator();
  const can = useCan();
  const [Dialog, setDialog] = useState<typeof DetailsDialog>();
  return (
    <Page narrow title={t("accounts.profile")}>
      <Facts
        facts={[
          [t("fields.name"), member.displayName],
          [t("accounts.signInName"), member.email],
          [t("fields.phone"), member.phone],
          [t("accounts.organization"), organization.name],
          [t("fields.role"), t(`roles.${member.role}`)],
        ]}
      />
      <RowsCard>
        <ListRow title={t("accounts.editDetails")} onPress={() => setDialog(() => DetailsDialog)} />
        <ListRow title={t("accounts.changePassword")} onPress={() => setDialog(() => PasswordDialog)} />
        {can("organization.update") && (
          <ListRow title={t("organizations.settings")} onPress={() => navigator.push("profile.settings")} />
        )}
        {can("customFields.update") && (
          <ListRow title={t("customFields.title")} onPress={() => navigator.push("profile.customFields")} />
        )}
        <ListRow title={t("accounts.switchOrganization")} onPress={() => attempt(account.choose(undefined))} />
      </RowsCard>
      <Column gap={2}>
        <SignOutButton />
        <ConfirmedButton
          label={t("accounts.signOutEverywhere")}
          title={t("accounts.signOutEverywhere")}
          body={t("accounts.everywhereBody")}
          keepLabel={t("accounts.stay")}
          onPress={() => attempt(account.signOutEverywhere())}
        />
      </Column>
      {Dialog && <Dialog onClose={() => setDialog(undefined)} />}
    </Page>
  );
}
