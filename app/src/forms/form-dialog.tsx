import type { ReactNode } from "react";
import { Banner } from "../kit/banner";
import { type Action, Button } from "../kit/button";
import { Dialog } from "../kit/dialog";
import { SubmitContext } from "../kit/text-field";
import type { Form } from "./use-form";

interface Props<Values> {
  title: string;
  form: Form<Values>;
  submitLabel: string;
  destructive?: boolean;
  save(): Promise<unknown>;
  onClose(): void;
  children: ReactNode;
}

/** A form of a field or two, which closes once it is saved. */
export function FormDialog<Values>({
  title,
  form,
  submitLabel,
  destructive,
  save,
  onClose,
  children,
}: Props<Values>): ReactNode {
  const submit: Action["onPress"] = async () => (await form.submit(save)) && onClose();
  const failure = form.failure();
  const footer = (
    <>
      {failure && <Banner tone="danger" icon="alert" label={failure} />}
      <Button kind="primary" destructive={destructive} label={submitLabel} disabled={form.busy} onPress={submit} />
    </>
  );
  return (
    <Dialog title={title} footer={footer} onClose={onClose}>
      <SubmitContext value={submit}>{children}</SubmitContext>
    </Dialog>
  );
}
