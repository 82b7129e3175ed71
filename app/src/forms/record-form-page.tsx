import { StackActions } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useCan, useStore } from "../data/use-store";
import type { Action } from "../kit/button";
import { t } from "../messages/i18n";
import { type Screened, useNavigator } from "../navigation/routes";
import { DeleteButton } from "../records/delete-button";
import { MissingRecord } from "../records/missing-record";
import { FormPage } from "./form-page";
import type { RecordForm } from "./use-record-form";

/** When one of these is made from its list, its page opens: to be filled, or because a person is lost in a long list. */
const OPENED_WHEN_MADE: Screened[] = ["projects", "centers", "groups", "programs", "beneficiaries"];

interface Props<C extends Screened, Values> {
  form: RecordForm<C, Values>;
  alternative?: Action | undefined;
  deletable?: boolean;
  aboveButtons?: ReactNode;
  children: ReactNode;
}

export function RecordFormPage<C extends Screened, Values>({
  form,
  alternative,
  aboveButtons,
  deletable = true,
  children,
}: Props<C, Values>): ReactNode {
  const navigator = useNavigator();
  const store = useStore();
  const can = useCan();
  const { id } = form;
  const collection: Screened = form.collection;
  if (id && !store.get(collection, id)) return <MissingRecord />;

  const save = async (): Promise<void> => {
    const savedId = await form.save();
    if (!savedId) return;
    const fromItsList = navigator.getState().routes.at(-2)?.name === collection;
    if (fromItsList && OPENED_WHEN_MADE.includes(collection))
      navigator.dispatch(StackActions.replace(`${collection}.show`, { id: savedId }));
    else navigator.goBack();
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
      {id && deletable && can(`${collection}.delete`) && (
        <DeleteButton collection={collection} id={id} onDone={form.reset} />
      )}
    </FormPage>
  );
}
