import type { Day } from "../calendar/days";
import { GENDERS, type Gender } from "../records/choices";
import { type } from "../records/schema";

/** UNHCR's age bands, each with its lowest age. */
const BANDS = [
  { band: "0-4", from: 0 },
  { band: "5-11", from: 5 },
  { band: "12-17", from: 12 },
  { band: "18-59", from: 18 },
  { band: "60+", from: 60 },
];
const UNKNOWN = "unknown";

export const reachReport = type({
  from: "string",
  to: "string",
  total: "number",
  cells: type({ gender: type.enumerated(...GENDERS), band: "string", count: "number" }).array(),
});

export type ReachReport = typeof reachReport.infer;

/** For a year alone, the age is the difference in years. */
export function ageOn(birthDate: string, day: Day): number {
  const years = Number(day.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return day.slice(4) < birthDate.slice(4) ? years - 1 : years;
}

function bandOn(birthDate: string | null, day: Day): string {
  const age = birthDate ? ageOn(birthDate, day) : -1;
  return BANDS.filter(({ from }) => from <= age).at(-1)?.band ?? UNKNOWN;
}

/** The non-empty cells by gender and age band. Everyone is in exactly one, so they add up to the total. */
export function reachCells(
  people: { gender: Gender; birthDate: string | null; count: number }[],
  day: Day,
): ReachReport["cells"] {
  const bands = [...BANDS.map(({ band }) => band), UNKNOWN];
  const cells = GENDERS.flatMap((gender) => bands.map((band) => ({ gender, band, count: 0 })));
  for (const { gender, birthDate, count } of people) {
    const band = bandOn(birthDate, day);
    const cell = cells.find((candidate) => candidate.gender === gender && candidate.band === band);
    if (cell) cell.count += count;
  }
  return cells.filter(({ count }) => count > 0);
}
