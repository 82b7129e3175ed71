import type { ReactNode } from "react";
import { useOnline } from "../data/use-online";
import { useStore } from "../data/use-store";
import { FormDialog } from "../forms/form-dialog";
import { useForm } from "../forms/use-form";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";
import { showDone } from "../messages/outcomes";
import { useAccount } from "./use-account";

type Typed<Name extends string> = Partial<Record<Name, string | null>>;

export function DetailsDialog({ onClose }: { onClose(): void }): ReactNode {
  const online = useOnline();
  const store = useStore();
  const { displayName, phone } = store.membership.member;
  const form = useForm<Typed<"displayName" | "phone">>({ defaults: () => ({ displayName, phone }) });
  const save = (): Promise<void> => online.updateProfile(form.edits).then(() => store.sync());
  return (
    <FormDialog
      title={t("accounts.editDetails")}
      form={form}
      submitLabel={t("common.save")}
      save={save}
      onClose={onClose}
    >
      <TextField {...form.field("displayName", t("accounts.yourName"))} kind="name" />
      <TextField {...form.field("phone", t("fields.phone"))} optional kind="phone" />
    </FormDialog>
  );
}

export function PasswordDialog({ onClose }: { onClose(): void }): ReactNode {
  const { backend } = useAccount();
  const form = useForm<Typed<"currentPassword" | "newPassword">>({ defaults: () => ({}) });
  const save = (): Promise<void> =>
    backend.changePassword(form.values).then(() => showDone(t("accounts.passwordChanged")));
  return (
    <FormDialog
      title={t("accounts.changePassword")}
      form={form}
      submitLabel={t("accounts.changePassword")}
      save={save}
      onClose={onClose}
    >
      <TextField {...form.field("currentPassword", t("accounts.currentPassword"))} kind="password" />
      <TextField
        {...form.field("newPassword", t("accounts.newPassword"))}
        kind="newPassword"
        hint={t("accounts.changeHint")}
      />
    </FormDialog>
  );
}
