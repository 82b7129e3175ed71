import {
  type ComparisonReport,
  type Figures,
  figuresOf,
  pooled,
  type SessionTotal,
} from "@rollbook/core/reports/attendance";
import { DIMENSIONS, NO_GROUP, splitBy } from "@rollbook/core/reports/participants";
import { groupBy, mapValues } from "es-toolkit";
import { type Census, takeCensus } from "./census";
import { nameKeys } from "./names";
import { type Place, pagesIn, type Selection } from "./selection";
import { marksOn } from "./tally";
import { missedTotalsBy, totalsByDay } from "./totals";

/** The ledger has the held sessions by place already, which leaves the database only the few others to sort. */
async function figuresByPlace(field: keyof Place, selection: Selection): Promise<Record<string, Figures>> {
  const held = (await pagesIn(selection))
    .filter(({ sheets }) => sheets.length > 0)
    .map(
      (page): SessionTotal => ({
        key: page[field] ?? NO_GROUP,
        state: "held",
        sessions: page.sheets.length,
        ...marksOn(page),
      }),
    );
  const missed = await missedTotalsBy(field, selection);
  return mapValues(
    groupBy([...held, ...missed], ({ key }) => key ?? NO_GROUP),
    figuresOf,
  );
}

/** Sessions have no gender, so each row has those of the whole report. */
async function figuresByGender(selection: Selection, census: Census | undefined): Promise<Record<string, Figures>> {
  const whole = figuresOf(await totalsByDay(selection));
  const { people } = census ?? (await takeCensus(selection, null));
  return mapValues(Object.fromEntries(splitBy(people, DIMENSIONS.gender)), (some) => ({ ...whole, ...pooled(some) }));
}

/** A caller that has taken the census already passes it on. */
export async function reportComparison(
  selection: Selection,
  { by }: Pick<ComparisonReport, "by">,
  census?: Census,
): Promise<ComparisonReport> {
  const { reader, from, to } = selection;
  const figures = await (by === "gender" ? figuresByGender(selection, census) : figuresByPlace(`${by}Id`, selection));
  const keys = await nameKeys(reader, by, Object.keys(figures));
  return { from, to, by, rows: keys.map((named) => ({ ...named, ...(figures[named.key] as Figures) })) };
}
