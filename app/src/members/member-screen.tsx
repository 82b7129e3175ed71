import type { Member } from "@rollbook/core/records/entities";
import { is } from "@rollbook/core/records/filter";
import { pick } from "es-toolkit/object";
import { type ReactNode, useState } from "react";
import { NoAnswer } from "../data/no-answer";
import { useOnline } from "../data/use-online";
import { useStore } from "../data/use-store";
import { FormPage } from "../forms/form-page";
import { draftKeyOf } from "../forms/kept-drafts";
import { useForm } from "../forms/use-form";
import { RowsCard } from "../kit/card";
import { ConfirmedButton } from "../kit/dialog";
import { Facts } from "../kit/facts";
import { ListRow } from "../kit/list-row";
import { Page } from "../kit/page";
import { t } from "../messages/i18n";
import { attempt, showDone } from "../messages/outcomes";
import { useNavigator, useParams } from "../navigation/routes";
import { MissingRecord } from "../records/missing-record";
import { type Access, accessFields } from "./access-fields";
import { CodePage } from "./code-page";
import { describeScope } from "./describe-scope";
import { memberName, useMembers } from "./use-members";

type Code = Pick<Parameters<typeof CodePage>[0], "purpose" | "code" | "mailed">;

function MemberForm({ member }: { member: Member }): ReactNode {
  const navigator = useNavigator();
  const online = useOnline();
  const store = useStore();
  const [code, setCode] = useState<Code>();
  const access = pick(member, ["role", "wholeOrganization", "projectIds", "centerIds", "seesPersonalDetails"]);
  const form = useForm<Access>({
    draftKey: draftKeyOf(store, "members", member.id),
    defaults: () => access,
  });
  if (code) return <CodePage {...code} member={member} onDone={navigator.goBack} />;

  const { id, userId, email, status } = member;
  const [staff] = store.list("staff", is("memberId", id));
  const isActiveColleague = status === "active" && id !== store.membership.member.id;
  const save = async (): Promise<void> => {
    if (!(await form.submit(() => store.sync().then(() => online.updateMember(id, form.edits))))) return;
    showDone(t("common.saved"));
    navigator.goBack();
  };
  const inviteAgain = async (): Promise<void> => {
    await store.sync();
    const { invitationCode, mailed } = await online.invite({ email, ...form.values });
    setCode({ purpose: "join", code: invitationCode, mailed });
  };
  const issueResetCode = (): Promise<void> =>
    online.issueResetCode(id).then(({ resetCode }) => setCode({ purpose: "reset", code: resetCode }));
  const revoke = async (): Promise<void> => {
    if (await attempt(online.revokeMember(id), t("members.statuses.revoked"))) navigator.goBack();
  };
  return (
    <FormPage
      title={memberName(member)}
      tabTitle={t("members.title")}
      form={form}
      submit={{ label: t("common.save"), onPress: save }}
    >
      <Facts
        facts={[
          [t("accounts.signInName"), email],
          [t("fields.status"), t(`members.statuses.${status}`)],
          [t("fields.phone"), member.phone],
          [t("members.scope"), describeScope(store, member)],
        ]}
      />
      {accessFields(form)}
      <RowsCard>
        {staff && (
          <ListRow title={t("members.openStaff")} onPress={() => navigator.push("staff.show", { id: staff.id })} />
        )}
        {userId && <ListRow title={t("audit.title")} onPress={() => navigator.push("profile.audit", { userId })} />}
        {isActiveColleague && <ListRow title={t("members.resetPassword")} onPress={() => attempt(issueResetCode())} />}
        {status !== "active" && <ListRow title={t("members.inviteAgain")} onPress={() => form.submit(inviteAgain)} />}
      </RowsCard>
      {isActiveColleague && (
        <ConfirmedButton
          label={t("members.signOut")}
          title={t("security.endTitle", { name: memberName(member) })}
          body={t("members.signOutBody")}
          onPress={() => attempt(online.signOutMember(id), t("security.ended"))}
        />
      )}
      {status !== "revoked" && (
        <ConfirmedButton
          label={t("members.revoke")}
          title={t("members.revokeTitle", { name: memberName(member) })}
          body={t("members.revokeBody")}
          onPress={revoke}
        />
      )}
    </FormPage>
  );
}

export function MemberScreen(): ReactNode {
  const { id } = useParams();
  const answer = useMembers();
  const member = answer.kept?.find((candidate) => candidate.id === id);
  if (member) return <MemberForm member={member} />;
  if (answer.result) return <MissingRecord />;
  return (
    <Page title={t("members.title")}>
      <NoAnswer answer={answer} offline={t("members.needsConnection")} />
    </Page>
  );
}
