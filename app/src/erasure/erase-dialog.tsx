import { fullName } from "@rollbook/core/beneficiaries/person";
import { invalid, isProblem } from "@rollbook/core/problems/problem";
import type { Visible } from "@rollbook/core/records/entities";
import { foldForSearch } from "@rollbook/core/records/search";
import type { ReactNode } from "react";
import { useOnline } from "../data/use-online";
import { useStore } from "../data/use-store";
import { FormDialog } from "../forms/form-dialog";
import { useForm } from "../forms/use-form";
import { Banner } from "../kit/banner";
import { Text } from "../kit/text";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";
import { showDone } from "../messages/outcomes";

export function EraseDialog({ person, onClose }: { person: Visible<"beneficiaries">; onClose(): void }): ReactNode {
  const online = useOnline();
  const store = useStore();
  const code = person.code ?? "";
  const form = useForm<{ code?: string | null }>({
    defaults: () => ({}),
    describeFailure: (error) => (isProblem(error, "unreachable") ? t("erasure.needsConnection") : undefined),
  });
  const erase = async (): Promise<void> => {
    if (foldForSearch(form.values.code?.trim() ?? "") !== foldForSearch(code)) throw invalid("code", "other-code");
    await online.erasePerson(person.id);
    await store.sync();
    showDone(t("erasure.done"));
  };
  return (
    <FormDialog
      title={t("erasure.title", { name: fullName(person) })}
      form={form}
      submitLabel={t("erasure.erase")}
      destructive
      save={erase}
      onClose={onClose}
    >
      <Banner tone="warning" icon="alert" label={t("erasure.goes")} />
      <Text variant="small" ink="muted">
        {t("erasure.stays")}
      </Text>
      <TextField {...form.field("code", t("erasure.confirm", { code }))} kind="code" />
    </FormDialog>
  );
}
