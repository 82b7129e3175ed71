import type { ReactNode } from "react";
import { nameOf } from "../data/labels";
import { useCan, useStore } from "../data/use-store";
import type { Action } from "../kit/button";
import { ConfirmedButton } from "../kit/dialog";
import { t } from "../messages/i18n";
import { attempt } from "../messages/problems";
import { type Screened, useNavigator } from "../navigation/routes";
import { MissingRecord } from "../records/missing-record";
import { FormPage } from "./form-page";
import type { RecordForm } from "./use-record-form";

interface Props<C extends Screened, Values> {
  form: RecordForm<C, Values>;
  alternative?: Action | undefined;
  /** What deleting does, where that is not simply final. */
  deleteBody?: string;
  aboveButtons?: ReactNode;
  children: ReactNode;
}

export function RecordFormPage<C extends Screened, Values>({
  form,
  alternative,
  aboveButtons,
  deleteBody = t("common.deleteBody"),
  children,
}: Props<C, Values>): ReactNode {
  const navigator = useNavigator();
  const store = useStore();
  const can = useCan();
  const { id } = form;
  const collection: Screened = form.collection;
  const name = nameOf(store, collection, id) ?? "";
  if (id && !store.get(collection, id)) return <MissingRecord />;

  const save = async (): Promise<void> => {
    if (await form.save()) navigator.goBack();
  };
  const remove = async (recordId: string): Promise<void> => {
    if (!(await attempt(store.run(`${collection}.delete`, { id: recordId }), t("common.deleted")))) return;
    form.reset();
    const { routes } = navigator.getState();
    navigator.pop(routes.filter(({ params }) => params && "id" in params && params.id === recordId).length);
  };
  return (
    <FormPage
      title={t(id ? `${collection}.edit` : `${collection}.new`)}
      form={form}
      submit={{ label: t("common.save"), onPress: save }}
      alternative={alternative}
      aboveButtons={aboveButtons}
    >
      {children}
      {id && can(`${collection}.delete`) && (
        <ConfirmedButton
          label={t("common.delete")}
          title={t("common.deleteTitle", { name })}
          body={deleteBody}
          onPress={() => remove(id)}
        />
      )}
    </FormPage>
  );
}
