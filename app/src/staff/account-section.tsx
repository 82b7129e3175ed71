import type { Visible } from "@rollbook/core/records/entities";
import { type ReactNode, useState } from "react";
import { useOnline } from "../data/use-online";
import { useCan, useStore } from "../data/use-store";
import { FormDialog } from "../forms/form-dialog";
import { useForm } from "../forms/use-form";
import { Button } from "../kit/button";
import { Card, Section } from "../kit/card";
import { ConfirmedButton } from "../kit/dialog";
import type { FieldProps } from "../kit/field-frame";
import { PickerField } from "../kit/picker-field";
import { Row } from "../kit/stack";
import { Text } from "../kit/text";
import { TextField } from "../kit/text-field";
import { memberName, useMembers } from "../members/use-members";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";
import { useNavigator } from "../navigation/routes";

function MemberPicker(field: FieldProps<string | null | undefined>): ReactNode {
  const members = useMembers().result?.filter(({ status }) => status !== "revoked") ?? [];
  return (
    <PickerField
      {...field}
      label={t("staff.account")}
      options={members.map((member) => ({ id: member.email, label: memberName(member), detail: member.email }))}
    />
  );
}

function LinkDialog({ staffId, onClose }: { staffId: string; onClose(): void }): ReactNode {
  const online = useOnline();
  const store = useStore();
  const listsMembers = useCan()("members.browse");
  const form = useForm<{ email?: string | null }>({ defaults: () => ({}) });
  const field = form.field("email", t("accounts.signInName"));
  const save = async (): Promise<void> => {
    // The staff record itself may still be waiting to be sent.
    await store.sync();
    await online.linkAccount(staffId, form.values.email);
    await store.sync();
  };
  return (
    <FormDialog title={t("staff.link")} form={form} submitLabel={t("staff.link")} save={save} onClose={onClose}>
      {listsMembers ? <MemberPicker {...field} /> : <TextField {...field} kind="email" hint={t("staff.linkHint")} />}
    </FormDialog>
  );
}

export function AccountSection({ staff }: { staff: Visible<"staff"> }): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const mayInvite = useCan()("members.create");
  const [linking, setLinking] = useState(false);
  const unlink = (): Promise<boolean> => attempt(store.save("staff", staff.id, { memberId: null }));
  return (
    <Section title={t("staff.account")}>
      <Card padded>
        <Text ink="muted">{t(staff.memberId ? "staff.linked" : "staff.notLinked")}</Text>
        <Row wrap gap={2}>
          {staff.memberId ? (
            <ConfirmedButton
              label={t("staff.unlink")}
              title={t("staff.unlink")}
              body={t("staff.unlinkBody")}
              onPress={unlink}
            />
          ) : (
            <Button label={t("staff.link")} onPress={() => setLinking(true)} />
          )}
          {!staff.memberId && mayInvite && (
            <Button label={t("members.new")} onPress={() => navigator.push("members.new", { staffId: staff.id })} />
          )}
        </Row>
      </Card>
      {linking && <LinkDialog staffId={staff.id} onClose={() => setLinking(false)} />}
    </Section>
  );
}
