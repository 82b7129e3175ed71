import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Banner } from "../kit/banner";
import { type Action, Button } from "../kit/button";
import { Dialog } from "../kit/dialog";
import { SubmitContext } from "../kit/text-field";
import { space } from "../kit/tokens";
import type { Form } from "./use-form";

interface Props<Values> {
  title: string;
  form: Form<Values>;
  submitLabel: string;
  save(): Promise<unknown>;
  onClose(): void;
  children: ReactNode;
}

/** A form of a field or two, which closes once it is saved. */
export function FormDialog<Values>({ title, form, submitLabel, save, onClose, children }: Props<Values>): ReactNode {
  const submit: Action["onPress"] = async () => (await form.submit(save)) && onClose();
  const failure = form.failure();
  return (
    <Dialog title={title} onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ flexGrow: 0 }}
        contentContainerStyle={{ gap: space(3), padding: 2 }}
      >
        <SubmitContext value={submit}>{children}</SubmitContext>
      </ScrollView>
      {failure && <Banner tone="danger" icon="alert" label={failure} />}
      <Button kind="primary" label={submitLabel} disabled={form.busy} onPress={submit} />
    </Dialog>
  );
}
