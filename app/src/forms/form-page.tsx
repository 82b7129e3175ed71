import type { ReactNode } from "react";
import { Banner } from "../kit/banner";
import { type Action, Button } from "../kit/button";
import { Page } from "../kit/page";
import { Column, Row } from "../kit/stack";
import { SubmitContext } from "../kit/text-field";
import { WIDTH } from "../kit/tokens";
import { t } from "../messages/i18n";
import type { Form } from "./use-form";

interface Props<Values> {
  title: string;
  tabTitle?: string;
  /** There is nothing to submit yet. */
  idle?: boolean;
  /** Takes the whole width of a laptop, as a table does. */
  broad?: boolean;
  form: Form<Values>;
  submit: Action;
  alternative?: Action | undefined;
  /** Stays in view with the buttons. */
  aboveButtons?: ReactNode;
  children: ReactNode;
}

export function FormPage<Values>({
  title,
  tabTitle,
  idle,
  broad,
  form,
  submit,
  alternative,
  aboveButtons,
  children,
}: Props<Values>): ReactNode {
  const failure = form.failure();
  const footer = (
    <>
      {failure && <Banner tone="danger" icon="alert" label={failure} />}
      {aboveButtons}
      <Row gap={2} wrap style={broad && { alignSelf: "flex-end", width: "100%", maxWidth: WIDTH.dialog }}>
        {alternative && <Button grow {...alternative} disabled={form.busy} />}
        <Button grow kind="primary" {...submit} disabled={form.busy || idle} />
      </Row>
    </>
  );
  return (
    <Page narrow={!broad} title={title} tabTitle={tabTitle} footer={footer}>
      {form.restored && (
        <Banner
          tone="info"
          icon="edit"
          label={t("common.draftRestored")}
          action={{ label: t("common.discard"), onPress: form.reset }}
        />
      )}
      <SubmitContext value={submit.onPress}>
        <Column gap={4}>{children}</Column>
      </SubmitContext>
    </Page>
  );
}
