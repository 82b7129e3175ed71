import type { Visible } from "@rollbook/core/records/entities";
import type { DataStore } from "@rollbook/core/store/data-store";
import { namesOf } from "../data/labels";
import { formatBirthDate, joinParts } from "../messages/format";

export function groupsOf(store: DataStore, personId: string): string {
  return namesOf(store, "groups", store.linkedIds("beneficiaries", personId, "groupIds"));
}

/** What tells a person from a namesake. */
export function tellApart(store: DataStore, person: Visible<"beneficiaries">): string {
  return joinParts(person.code, formatBirthDate(person.birthDate), groupsOf(store, person.id));
}
