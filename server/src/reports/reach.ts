import { SUBSETS, splitBy } from "@rollbook/core/reports/participants";
import { type ReachReport, reachOf } from "@rollbook/core/reports/reach";
import { breakdownBy } from "./breakdown";
import type { Census } from "./census";
import type { Selection } from "./selection";

export async function reportReach(
  { reader, from, to }: Selection,
  { people, banding: { set, bands } }: Census,
  by: string | null,
): Promise<ReachReport> {
  const whole = { from, to, ...reachOf(people, bands), bandSet: set, bands, by };
  if (!by) return { ...whole, fieldLabel: null, rows: [] };
  const reached = people.filter(SUBSETS.reached);
  const breakdown = await breakdownBy(by, reader, reached);
  const parts = splitBy(reached, breakdown);
  const keys = await breakdown.name([...parts.keys()]);
  const rows = keys.map((named) => ({ ...named, ...reachOf(parts.get(named.key) ?? [], bands) }));
  return { ...whole, fieldLabel: breakdown.label, rows };
}
