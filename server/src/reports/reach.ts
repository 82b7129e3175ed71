import { type DimensionName, SUBSETS, splitBy } from "@rollbook/core/reports/participants";
import { type ReachReport, reachOf } from "@rollbook/core/reports/reach";
import type { Census } from "./census";
import { nameKeys } from "./names";
import type { Selection } from "./selection";

export async function reportReach(
  { reader, from, to }: Selection,
  { people, banding: { set, bands } }: Census,
  by: DimensionName | null,
): Promise<ReachReport> {
  const parts = by && splitBy(people.filter(SUBSETS.reached), by);
  const keys = by && parts ? await nameKeys(reader, by, [...parts.keys()]) : [];
  const rows = keys.map((named) => ({ ...named, ...reachOf(parts?.get(named.key) ?? [], bands) }));
  return { from, to, ...reachOf(people, bands), bandSet: set, bands, by, rows };
}
