import { GENDERS } from "../records/choices";
import { type } from "../records/schema";
import { BAND_SETS } from "./age-bands";
import { NAMED_KEY, RANGE } from "./attendance";
import { type Participant, SUBSETS } from "./participants";

const reach = type({
  total: "number",
  new: "number",
  left: "number",
  /** Only those that are not empty. Everyone is in exactly one, so they add up to the total. */
  cells: type({ gender: type.enumerated(...GENDERS), band: "string", count: "number" }).array(),
});

export const reachReport = reach.and({
  ...RANGE,
  bandSet: type.enumerated(...BAND_SETS),
  bands: "string[]",
  /** A dimension, or the id of the custom field that `fieldLabel` names. */
  by: "string | null",
  fieldLabel: "string | null",
  /** Someone may be in several rows, and is in the report's own total once. */
  rows: reach.and(NAMED_KEY).array(),
});

/** Each project from its first session to the end of the range. */
export const targetsReport = type({
  to: "string",
  projects: type({
    projectId: "string",
    name: "string",
    reached: "number",
    targetReach: "number | null",
    rate: "number | null",
    targetRate: "number | null",
    /** The reader sees only some of the project's centers. */
    partial: "boolean",
  }).array(),
});

export type Reach = typeof reach.infer;
export type ReachReport = typeof reachReport.infer;
export type TargetsReport = typeof targetsReport.infer;

export function reachOf(people: Participant[], bands: string[]): Reach {
  const totals = { total: 0, new: 0, left: 0 };
  const cells = GENDERS.flatMap((gender) => bands.map((band) => ({ gender, band, count: 0 })));
  for (const person of people) {
    if (!SUBSETS.reached(person)) continue;
    totals.total++;
    if (SUBSETS.new(person)) totals.new++;
    if (SUBSETS.left(person)) totals.left++;
    const cell = cells[GENDERS.indexOf(person.gender) * bands.length + bands.indexOf(person.band)];
    if (cell) cell.count++;
  }
  return { ...totals, cells: cells.filter(({ count }) => count > 0) };
}

/** The people of one gender, one band, both or neither. */
export function countIn({ cells }: Reach, { gender, band }: { gender?: string; band?: string }): number {
  return cells
    .filter((cell) => cell.gender === (gender ?? cell.gender) && cell.band === (band ?? cell.band))
    .reduce((sum, { count }) => sum + count, 0);
}
