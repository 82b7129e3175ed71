import { currentOn } from "@rollbook/core/enrollments/periods";
import { type Collection, linksOf } from "@rollbook/core/records/collections";
import type { AnyRow } from "@rollbook/core/records/entities";
import { all, EVERYTHING, is } from "@rollbook/core/records/filter";
import type { DataStore } from "@rollbook/core/store/data-store";
import { uniq } from "es-toolkit/array";
import { todayOf } from "./use-store";

/** One of a record's lists, such as a project's `centerIds`. */
export function linkedIds(store: DataStore, collection: Collection, id: string, list: string): string[] {
  const link = linksOf(collection)[list];
  if (!link) throw new Error(`${collection} has no list ${list}`);
  const current = link.through === "enrollments" ? currentOn(todayOf(store)) : EVERYTHING;
  const rows = store.list(link.through, all(is(link.ownField, id), current) as never) as AnyRow[];
  return uniq(rows.map((row) => String(row[link.otherField])));
}
