import { type ComparisonReport, type Figures, figuresOf, pooled } from "@rollbook/core/reports/attendance";
import { DIMENSIONS, NO_GROUP, splitBy } from "@rollbook/core/reports/participants";
import { groupBy, mapValues } from "es-toolkit";
import { type Census, takeCensus } from "./census";
import { nameKeys } from "./names";
import type { Place, Selection } from "./selection";
import { together } from "./together";
import { totalsByDay, totalsByPlace } from "./totals";

async function figuresByPlace(field: keyof Place, selection: Selection): Promise<Record<string, Figures>> {
  return mapValues(
    groupBy(await totalsByPlace(selection), (total) => total[field] ?? NO_GROUP),
    figuresOf,
  );
}

/** Sessions have no gender, so each row has those of the whole report. */
async function figuresByGender(
  selection: Selection,
  census = takeCensus(selection, null),
): Promise<Record<string, Figures>> {
  const [{ people }, days] = await together([census, totalsByDay(selection)]);
  const whole = figuresOf(days);
  return mapValues(Object.fromEntries(splitBy(people, DIMENSIONS.gender)), (some) => ({ ...whole, ...pooled(some) }));
}

/** A caller that takes the census anyway passes it on. */
export async function reportComparison(
  selection: Selection,
  { by }: Pick<ComparisonReport, "by">,
  census?: Promise<Census>,
): Promise<ComparisonReport> {
  const { reader, from, to } = selection;
  const figures = await (by === "gender" ? figuresByGender(selection, census) : figuresByPlace(`${by}Id`, selection));
  const keys = await nameKeys(reader, by, Object.keys(figures));
  return { from, to, by, rows: keys.map((named) => ({ ...named, ...(figures[named.key] as Figures) })) };
}
