import { type ComparisonReport, type Figures, figuresOf, pooled } from "@rollbook/core/reports/attendance";
import { DIMENSIONS, NO_GROUP, splitBy } from "@rollbook/core/reports/participants";
import { groupBy, mapValues } from "es-toolkit";
import { type Census, takeCensus } from "./census";
import { nameKeys } from "./names";
import type { Selection } from "./selection";
import { totalsBy } from "./totals";

async function figuresBy(
  by: ComparisonReport["by"],
  selection: Selection,
  census?: Census,
): Promise<Record<string, Figures>> {
  if (by !== "gender") {
    const totals = await totalsBy(`${by}Id`, selection);
    return mapValues(
      groupBy(totals, ({ key }) => key ?? NO_GROUP),
      figuresOf,
    );
  }
  // Sessions have no gender, so each row has those of the whole report.
  const whole = figuresOf(await totalsBy("date", selection));
  const { people } = census ?? (await takeCensus(selection, null));
  return mapValues(Object.fromEntries(splitBy(people, DIMENSIONS[by])), (some) => ({ ...whole, ...pooled(some) }));
}

/** A caller that has taken the census already passes it on. */
export async function reportComparison(
  selection: Selection,
  { by }: Pick<ComparisonReport, "by">,
  census?: Census,
): Promise<ComparisonReport> {
  const { reader, from, to } = selection;
  const figures = await figuresBy(by, selection, census);
  const keys = await nameKeys(reader, by, Object.keys(figures));
  return { from, to, by, rows: keys.map((named) => ({ ...named, ...(figures[named.key] as Figures) })) };
}
