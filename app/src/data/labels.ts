import { fullName } from "@rollbook/core/beneficiaries/person";
import type { SyncedCollection } from "@rollbook/core/commands/registry";
import type { Visible } from "@rollbook/core/records/entities";
import { all, EVERYTHING, type Filter, is, type Where } from "@rollbook/core/records/filter";
import { foldForSearch } from "@rollbook/core/records/search";
import type { DataStore } from "@rollbook/core/store/data-store";
import { isEqual } from "es-toolkit/predicate";
import { formatDay, formatList, joinParts } from "../messages/format";
import { t } from "../messages/i18n";

type Describe<C extends SyncedCollection> = (row: Visible<C>, store: DataStore) => string | undefined;

export const DELETED = all(is("deleted", true), is("withdrawn", false), is("mergedInto", null));
export const WITHDRAWN = all(is("withdrawn", true), is("erased", false));

const byName = (row: { name: string }): string => row.name;

const NAMES: { [C in SyncedCollection]: Describe<C> } = {
  projects: byName,
  centers: byName,
  departments: byName,
  groups: byName,
  programs: byName,
  activities: byName,
  staff: (row) => row.fullName,
  beneficiaries: fullName,
  customFields: (row) => row.label,
  closures: (row) => row.reason,
  followUps: (row, store) => t("followUps.about", { name: nameOf(store, "beneficiaries", row.beneficiaryId) ?? "" }),
  enrollments: (row, store) =>
    joinParts(nameOf(store, "beneficiaries", row.beneficiaryId), nameOf(store, "groups", row.groupId)),
  sessions: (row, store) =>
    joinParts(
      nameOf(store, "activities", row.activityId),
      nameOf(store, "groups", row.groupId),
      formatDay(row.date, "weekday"),
    ),
};

/** Only the server gives out codes, so someone who was registered offline has none yet. */
export function codeOf({ code }: Visible<"beneficiaries">): string {
  return code ?? t("beneficiaries.codePending");
}

/** What tells two records of the same name apart. */
const DETAILS: { [C in SyncedCollection]?: Describe<C> } = {
  projects: (row) => row.code,
  groups: (row, store) => joinParts(nameOf(store, "centers", row.centerId), nameOf(store, "projects", row.projectId)),
  programs: (row, store) => nameOf(store, "projects", row.projectId),
  activities: (row, store) => joinParts(nameOf(store, "groups", row.groupId), nameOf(store, "centers", row.centerId)),
  staff: (row) => row.jobRole,
  beneficiaries: (row) => [codeOf(row), ...row.formerCodes].join(", "),
};

export function labelOf<C extends SyncedCollection>(store: DataStore, collection: C, row: Visible<C>): string {
  return NAMES[collection](row, store) ?? "";
}

export function detailOf<C extends SyncedCollection>(
  store: DataStore,
  collection: C,
  row: Visible<C>,
): string | undefined {
  return (DETAILS[collection] as Describe<C> | undefined)?.(row, store);
}

export function nameOf(
  store: DataStore,
  collection: SyncedCollection,
  id: string | null | undefined,
): string | undefined {
  const row = store.get(collection, id);
  return row && labelOf(store, collection, row);
}

export function namesOf(store: DataStore, collection: SyncedCollection, ids: string[]): string {
  return formatList(ids.flatMap((id) => nameOf(store, collection, id) ?? []).sort());
}

export function isArchived(row: object): boolean {
  const { archived, status, active } = row as { archived?: boolean; status?: string; active?: boolean };
  return archived === true || status === "archived" || active === false;
}

/** Comparing folded text is far faster on a phone than `localeCompare`. */
function sortKeyOf(label: string): string {
  return foldForSearch(label).replace(/\d+/g, (digits) => digits.padStart(6, "0"));
}

const personKeys = new WeakMap<Visible<"beneficiaries">, string>();

/** Kept for as long as the row, because there can be 20,000 people to sort again after each sync. */
export function personSortKey(person: Visible<"beneficiaries">): string {
  if (!personKeys.has(person)) personKeys.set(person, sortKeyOf(fullName(person)));
  return personKeys.get(person) as string;
}

/** Records by name; deleted people only for a filter that asks for them alone. */
export function listByName<C extends SyncedCollection>(
  store: DataStore,
  collection: C,
  filter: Where<C> = EVERYTHING,
): Visible<C>[] {
  const sortKey = (row: Visible<C>): string =>
    collection === "beneficiaries"
      ? personSortKey(row as Visible<"beneficiaries">)
      : sortKeyOf(labelOf(store, collection, row));
  return store
    .list(
      collection,
      collection === "beneficiaries" && ![DELETED, WITHDRAWN].some((hidden) => isEqual(filter, hidden))
        ? (all(filter as Filter, is("deleted", false)) as Where<C>)
        : filter,
    )
    .map((row) => ({ row, key: sortKey(row) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key !== b.key)))
    .map(({ row }) => row);
}
