import { EVERYTHING, is, isIn } from "@rollbook/core/records/filter";
import type { Invitation } from "@rollbook/core/sync/online-api";
import { type ReactNode, useState } from "react";
import { useOnline } from "../data/use-online";
import { useStore } from "../data/use-store";
import { FormPage } from "../forms/form-page";
import { draftKeyOf } from "../forms/kept-drafts";
import { ReferenceField } from "../forms/reference-field";
import { useForm } from "../forms/use-form";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";
import { useNavigator, useParams } from "../navigation/routes";
import { type Access, accessFields } from "./access-fields";
import { CodePage } from "./code-page";

interface Values extends Access {
  email: string | null | undefined;
  displayName: string | null | undefined;
  staffId: string | null | undefined;
  groupIds: string[];
}

export function InviteForm(): ReactNode {
  const navigator = useNavigator();
  const online = useOnline();
  const store = useStore();
  const params = useParams<{ staffId?: string }>();
  const [invitation, setInvitation] = useState<Invitation>();
  const form = useForm<Values>({
    draftKey: draftKeyOf(store, "members", params.staffId),
    defaults({ staffId = params.staffId }) {
      const staff = store.get("staff", staffId);
      const access = {
        role: "teacher" as const,
        wholeOrganization: false,
        seesPersonalDetails: false,
        projectIds: [],
        centerIds: [],
      };
      return { ...access, email: staff?.email, displayName: staff?.fullName, staffId, groupIds: [] };
    },
  });
  if (invitation)
    return (
      <CodePage
        purpose="join"
        member={invitation}
        code={invitation.invitationCode}
        mailed={invitation.mailed}
        onDone={navigator.goBack}
      />
    );

  const { role, centerIds, groupIds } = form.values;
  const teaches = role === "teacher";
  const invite = async (): Promise<void> => {
    // A group or center that the invitation names may still be waiting to be sent.
    await store.sync();
    setInvitation(await online.invite({ ...form.values, groupIds: teaches ? groupIds : [] }));
  };
  return (
    <FormPage
      title={t("members.new")}
      form={form}
      submit={{ label: t("members.invite"), onPress: () => form.submit(invite) }}
    >
      <TextField {...form.field("email", t("accounts.signInName"))} kind="email" hint={t("members.usernameHint")} />
      <TextField {...form.field("displayName", t("fields.name"))} optional kind="name" />
      {accessFields(form as never)}
      {teaches && (
        <ReferenceField
          {...form.field("groupIds", t("fields.groupIds"))}
          optional
          collection="groups"
          filter={centerIds.length > 0 ? isIn("centerId", centerIds) : EVERYTHING}
          create={{}}
        />
      )}
      <ReferenceField
        {...form.field("staffId", t("members.staffRecord"))}
        optional
        collection="staff"
        filter={is("memberId", null)}
        hint={teaches ? t("members.staffHint") : undefined}
      />
    </FormPage>
  );
}
