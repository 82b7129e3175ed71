import { type ReactNode, useState } from "react";
import { FormDialog } from "../forms/form-dialog";
import { useForm } from "../forms/use-form";
import { Button } from "../kit/button";
import type { FieldProps } from "../kit/field-frame";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";

export function SecondStepField(
  field: Omit<FieldProps<string | null | undefined>, "label"> & { autoFocus?: boolean },
): ReactNode {
  const [recovering, setRecovering] = useState(false);
  return (
    <>
      {recovering ? (
        <TextField
          key="recovery"
          {...field}
          label={t("twoStep.recoveryCode")}
          hint={t("twoStep.recoveryHint")}
          kind="code"
        />
      ) : (
        <TextField {...field} label={t("twoStep.code")} hint={t("twoStep.codeHint")} kind="oneTimeCode" />
      )}
      <Button
        kind="quiet"
        label={t(recovering ? "twoStep.useApp" : "twoStep.useRecovery")}
        onPress={() => setRecovering(!recovering)}
      />
    </>
  );
}

interface Props {
  signIn(twoStepCode: string | null | undefined): Promise<void>;
  onClose(): void;
}

export function SecondStepDialog({ signIn, onClose }: Props): ReactNode {
  const form = useForm<{ twoStepCode?: string | null }>({ defaults: () => ({}) });
  return (
    <FormDialog
      title={t("twoStep.title")}
      form={form}
      submitLabel={t("twoStep.next")}
      save={() => signIn(form.values.twoStepCode)}
      onClose={onClose}
    >
      <SecondStepField {...form.field("twoStepCode", "")} autoFocus />
    </FormDialog>
  );
}
