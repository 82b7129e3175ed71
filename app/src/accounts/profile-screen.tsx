import { type ReactNode, useState } from "react";
import { useCan, useMembership } from "../data/use-store";
import { RowsCard, Section } from "../kit/card";
import { Facts } from "../kit/facts";
import { ListRow } from "../kit/list-row";
import { Page } from "../kit/page";
import { t } from "../messages/i18n";
import { LanguageRow } from "../messages/language-choice";
import { useNavigator } from "../navigation/routes";
import { ExportDialog } from "../organizations/export-dialog";
import { DetailsDialog, PasswordDialog } from "./profile-dialogs";
import { SignOutButton } from "./sign-out-button";

export function ProfileScreen(): ReactNode {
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
      <Section title={t("accounts.yourAccount")}>
        <RowsCard>
          <ListRow title={t("accounts.editDetails")} onPress={() => setDialog(() => DetailsDialog)} />
          <LanguageRow />
          <ListRow title={t("accounts.changePassword")} onPress={() => setDialog(() => PasswordDialog)} />
          <ListRow title={t("security.title")} onPress={() => navigator.push("profile.security")} />
        </RowsCard>
      </Section>
      <Section title={t("accounts.organization")}>
        <RowsCard>
          {can("organization.update") && (
            <ListRow title={t("organizations.settings")} onPress={() => navigator.push("profile.settings")} />
          )}
          {can("customFields.update") && (
            <ListRow title={t("customFields.title")} onPress={() => navigator.push("profile.customFields")} />
          )}
          {can("history.browse") && (
            <ListRow title={t("audit.title")} onPress={() => navigator.push("profile.audit")} />
          )}
          {can("organization.export") && (
            <ListRow title={t("exportAll.title")} onPress={() => setDialog(() => ExportDialog)} />
          )}
          <ListRow title={t("accounts.switchOrganization")} onPress={() => navigator.push("profile.organizations")} />
        </RowsCard>
      </Section>
      <SignOutButton />
      {Dialog && <Dialog onClose={() => setDialog(undefined)} />}
    </Page>
  );
}
