import { takeRightWhile } from "es-toolkit/array";
import { useCan } from "../data/use-store";
import type { Action } from "../kit/button";
import { t } from "../messages/i18n";
import { type FormParams, type Screened, useNavigator } from "../navigation/routes";

/** Each is undefined for a role that may not do it, so its control is not shown. */
export interface RecordActions {
  create(collection: Screened, under?: FormParams): Required<Action> | undefined;
  edit(collection: Screened, id: string): Required<Action> | undefined;
  open(collection: Screened, id: string | null | undefined): (() => void) | undefined;
}

export function useRecordActions(): RecordActions {
  const navigator = useNavigator();
  const can = useCan();
  return {
    create: (collection, under) =>
      can(`${collection}.create`)
        ? { icon: "add", label: t(`${collection}.new`), onPress: () => navigator.push(`${collection}.new`, under) }
        : undefined,
    edit: (collection, id) =>
      can(`${collection}.update`)
        ? { icon: "edit", label: t("common.edit"), onPress: () => navigator.push(`${collection}.edit`, { id }) }
        : undefined,
    open: (collection, id) =>
      id && can(`${collection === "activities" ? "programs" : collection}.browse`)
        ? () => navigator.push(`${collection}.show`, { id })
        : undefined,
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
