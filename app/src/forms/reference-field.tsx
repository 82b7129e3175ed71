import type { SyncedCollection } from "@rollbook/core/commands/registry";
import { EVERYTHING, type Where } from "@rollbook/core/records/filter";
import type { DataStore } from "@rollbook/core/store/data-store";
import type { ReactNode } from "react";
import { detailOf, isArchived, labelOf, listByName } from "../data/labels";
import { useCan, useQuery } from "../data/use-store";
import type { FieldProps } from "../kit/field-frame";
import type { Option } from "../kit/option-dialog";
import { PickerField } from "../kit/picker-field";
import { t } from "../messages/i18n";
import { type FormParams, type Screened, useNavigator } from "../navigation/routes";

export function optionsFrom<C extends SyncedCollection>(
  store: DataStore,
  collection: C,
  filter: Where<C> = EVERYTHING,
): (Option & { archived: boolean })[] {
  return listByName(store, collection, filter).map((row) => ({
    id: row.id,
    label: labelOf(store, collection, row),
    detail: detailOf(store, collection, row),
    archived: isArchived(row),
  }));
}

/** A filter as text, so that an equal filter does not sort a long list again at every keystroke. */
function optionsByText(
  store: DataStore,
  collection: SyncedCollection,
  filterText: string,
): ReturnType<typeof optionsFrom> {
  return optionsFrom(store, collection, JSON.parse(filterText));
}

/** The id of the only record that fits, which a new form may then take for granted. */
export function onlyId<C extends SyncedCollection>(
  store: DataStore,
  collection: C,
  filter: Where<C> = EVERYTHING,
): string | undefined {
  const rows = store.list(collection, filter).filter((row) => !isArchived(row));
  return rows.length === 1 ? rows[0]?.id : undefined;
}

interface Props<C extends SyncedCollection, Value> extends FieldProps<Value> {
  collection: C;
  filter?: Where<C> | undefined;
  /** Offers to create the record from inside the picker, and chooses it once it is saved. */
  create?: C extends Screened ? Omit<FormParams, "forDraft" | "forField"> : never;
}

export function ReferenceField<C extends SyncedCollection, Value extends string | string[] | null | undefined>({
  collection,
  filter = EVERYTHING,
  create,
  ...field
}: Props<C, Value>): ReactNode {
  const navigator = useNavigator();
  const can = useCan();
  const chosenIds: unknown[] = [field.value].flat();
  const options = useQuery(optionsByText, collection, JSON.stringify(filter)).filter(
    ({ id, archived }) => !archived || chosenIds.includes(id),
  );
  const target = collection as Screened;
  const openForm = (): void => {
    // Puts the present choice into the draft, for the new record to join.
    field.onChange((field.value ?? null) as Value);
    navigator.push(`${target}.new`, { ...create, forDraft: field.source?.draftKey, forField: field.source?.name });
  };
  const canCreate = create && can(`${target}.create`);
  return (
    <PickerField
      {...field}
      options={options}
      create={canCreate ? { icon: "add", label: t(`${target}.new`), onPress: openForm } : undefined}
    />
  );
}
