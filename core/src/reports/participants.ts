import { uniq } from "es-toolkit/array";
import type { Gender } from "../records/choices";
import type { MarkCounts } from "../sessions/session";
import { attendanceRate } from "./attendance";

/** The key of sessions that belong to no group. */
export const NO_GROUP = "none";

/** Where a session was held, and as what. */
export interface Setting {
  projectId: string;
  centerId: string;
  groupId: string | null;
  activityType: string;
}

/** Someone with at least one mark in a report. Gender and band are unmasked, and are for totals. */
export interface Participant extends MarkCounts {
  id: string;
  code: string;
  gender: Gender;
  band: string;
  /** Where they were present or late. */
  settings: Setting[];
  attendedBefore: boolean;
  left: boolean;
}

export interface Dimension {
  /** Someone counts once under each of their keys. */
  keysOf(person: Participant): string[];
  /** The keys tell something about the person that a mask may withhold. */
  personal?: true;
}

function bySetting(keyOf: (setting: Setting) => string): Dimension {
  return { keysOf: ({ settings }) => uniq(settings.map(keyOf)) };
}

export const DIMENSION_NAMES = ["project", "center", "group", "activityType", "gender"] as const;
export type DimensionName = (typeof DIMENSION_NAMES)[number];

export const DIMENSIONS: Record<DimensionName, Dimension> = {
  project: bySetting(({ projectId }) => projectId),
  center: bySetting(({ centerId }) => centerId),
  group: bySetting(({ groupId }) => groupId ?? NO_GROUP),
  activityType: bySetting(({ activityType }) => activityType),
  gender: { keysOf: ({ gender }) => [gender], personal: true },
};

export function isDimension(by: string): by is DimensionName {
  return Object.hasOwn(DIMENSIONS, by);
}

export function splitBy(people: Participant[], dimension: Dimension): Map<string, Participant[]> {
  const byKey = new Map<string, Participant[]>();
  for (const person of people) {
    for (const key of dimension.keysOf(person)) {
      if (!byKey.get(key)?.push(person)) byKey.set(key, [person]);
    }
  }
  return byKey;
}

export const attended = ({ present, late }: MarkCounts): number => present + late;

export const SUBSET_NAMES = ["marked", "reached", "new", "left", "absent"] as const;

/** A figure and the list behind it both use these, so that they cannot disagree. */
export const SUBSETS: Record<(typeof SUBSET_NAMES)[number], (person: Participant) => boolean> = {
  marked: () => true,
  reached: (person) => attended(person) > 0,
  new: (person) => attended(person) > 0 && !person.attendedBefore,
  left: (person) => attended(person) > 0 && person.left,
  absent: ({ absent }) => absent > 0,
};

export interface Minimum {
  minRate: number | null;
  minSessions: number | null;
}

/** Goes by the rate as it is shown, so that nobody with 70.0 is missing from "at least 70%". */
export function meetsMinimum(counts: MarkCounts, { minRate, minSessions }: Minimum): boolean {
  return attended(counts) >= (minSessions ?? 0) && (attendanceRate(counts) ?? 0) >= (minRate ?? 0);
}
