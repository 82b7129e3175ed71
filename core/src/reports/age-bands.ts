import type { Day } from "../calendar/days";
import { toAsciiDigits } from "../languages/digits";
import { invalid } from "../problems/problem";
import type { Kind } from "../records/field";
import { type } from "../records/schema";

export const BAND_SETS = ["unhcr", "echo", "ocha", "own"] as const;
export type BandSet = (typeof BAND_SETS)[number];

/** The first age of each band. */
const PRESETS = { unhcr: [0, 5, 12, 18, 60], echo: [0, 5, 18, 50], ocha: [0, 18, 60] };
const OLDEST_AGE = 120;
export const UNKNOWN_BAND = "unknown";

/** The first band always starts at 0, so that every age has one. */
function normalizeBands(typed: string): string | undefined {
  const parts = toAsciiDigits(typed)
    .split(/[\s,;،]+/)
    .filter(Boolean);
  const ages = parts.map(Number);
  const rises = ages.every((age, index) => age > (ages[index - 1] ?? -1) && age <= OLDEST_AGE);
  const firstAges = ages[0] === 0 ? ages : [0, ...ages];
  return rises && firstAges.length > 1 && parts.every((part) => /^\d+$/.test(part)) ? firstAges.join(",") : undefined;
}

export const ageBands: Kind<string> = {
  schema: type("string <= 80").pipe((typed, context) => normalizeBands(typed) ?? context.error("rising ages")),
  error: "not-age-bands",
};

export interface Banding {
  set: BandSet;
  /** From the youngest band to the oldest, and then the one for unknown ages. */
  bands: string[];
  bandOf(birthDate: string | null): string;
}

/** For a year alone, the age is the difference in years. */
export function ageOn(birthDate: string, day: Day): number {
  const years = Number(day.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return day.slice(4) < birthDate.slice(4) ? years - 1 : years;
}

/** Without a choice, an organization that has its own bands gets them. */
export function bandingOn(day: Day, chosen: BandSet | null, own: string | null): Banding {
  const set = chosen ?? (own ? "own" : "unhcr");
  const firstAges = set === "own" ? own?.split(",").map(Number) : PRESETS[set];
  if (!firstAges) throw invalid("bands", "not-choice", { choices: Object.keys(PRESETS).join(", ") });
  const bands = firstAges.map((first, index) => {
    const next = firstAges[index + 1];
    return next === undefined ? `${first}+` : next === first + 1 ? `${first}` : `${first}-${next - 1}`;
  });
  return {
    set,
    bands: [...bands, UNKNOWN_BAND],
    bandOf(birthDate) {
      const age = birthDate ? ageOn(birthDate, day) : -1;
      const older = firstAges.findIndex((first) => first > age);
      return bands[(older < 0 ? bands.length : older) - 1] ?? UNKNOWN_BAND;
    },
  };
}
