import { takeRightWhile } from "es-toolkit/array";
import { nameOf } from "../data/labels";
import { useCan, useStore } from "../data/use-store";
import type { Action } from "../kit/button";
import type { Fact } from "../kit/facts";
import { t } from "../messages/i18n";
import { type FormParams, type Screened, useNavigator } from "../navigation/routes";

/** Each is undefined for a role that may not do it, so its control is not shown. */
export interface RecordActions {
  create(collection: Screened, under?: FormParams): Required<Action> | undefined;
  edit(collection: Screened, id: string): Required<Action> | undefined;
  open(collection: Screened, id: string | null | undefined): (() => void) | undefined;
  /** Names a record, and leads to it if the role may open it. */
  fact(label: string, collection: Screened, id: string | null | undefined): Fact;
}

export function useRecordActions(): RecordActions {
  const navigator = useNavigator();
  const store = useStore();
  const can = useCan();
  const open: RecordActions["open"] = (collection, id) =>
    id && can(`${collection === "activities" ? "programs" : collection}.browse`)
      ? () => navigator.push(`${collection}.show`, { id })
      : undefined;
  return {
    create: (collection, under) =>
      can(`${collection}.create`)
        ? { icon: "add", label: t(`${collection}.new`), onPress: () => navigator.push(`${collection}.new`, under) }
        : undefined,
    edit: (collection, id) =>
      can(`${collection}.update`)
        ? { icon: "edit", label: t("common.edit"), onPress: () => navigator.push(`${collection}.edit`, { id }) }
        : undefined,
    open,
    fact: (label, collection, id) => [label, nameOf(store, collection, id), open(collection, id)],
  };
}

/** Leaves a deleted record's form, and its page beneath. */
export function useCloseRecord(): (id: string) => void {
  const navigator = useNavigator();
  return (id) => {
    const { routes } = navigator.getState();
    navigator.pop(takeRightWhile(routes, ({ params }) => !!params && "id" in params && params.id === id).length);
  };
}
