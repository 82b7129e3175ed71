import { mapValues, pickBy } from "es-toolkit/object";
import type { Day } from "../calendar/days";
import { currentOn } from "../enrollments/periods";
import { type EntityName, fieldsOf, type Row } from "./entities";
import { type Kinds, referenceList } from "./field";
import type { Filter } from "./filter";
import { all, EVERYTHING, isIn } from "./filter";

/** The entities that are edited as records of their own, and have REST routes. */
export const COLLECTIONS = [
  "projects",
  "centers",
  "departments",
  "groups",
  "staff",
  "beneficiaries",
  "enrollments",
  "programs",
  "activities",
  "sessions",
  "closures",
  "followUps",
  "customFields",
  "members",
] as const satisfies readonly EntityName[];

export type Collection = (typeof COLLECTIONS)[number];

/** A record's list of ids that is stored as rows of another entity, each with its own scope. */
export interface Link {
  through: "projectCenters" | "staffCenters" | "groupTeachers" | "enrollments";
  ownField: string;
  otherField: string;
  other: EntityName;
}

const LINKS = {
  projects: {
    centerIds: { through: "projectCenters", ownField: "projectId", otherField: "centerId", other: "centers" },
  },
  centers: {
    projectIds: { through: "projectCenters", ownField: "centerId", otherField: "projectId", other: "projects" },
  },
  staff: { centerIds: { through: "staffCenters", ownField: "staffId", otherField: "centerId", other: "centers" } },
  groups: { teacherStaffIds: { through: "groupTeachers", ownField: "groupId", otherField: "staffId", other: "staff" } },
  beneficiaries: {
    groupIds: { through: "enrollments", ownField: "beneficiaryId", otherField: "groupId", other: "groups" },
  },
} as const satisfies Partial<Record<Collection, Record<string, Link>>>;

export type LinkValues<C extends Collection> = C extends keyof typeof LINKS
  ? { -readonly [Name in keyof (typeof LINKS)[C]]: string[] }
  : unknown;

/** What a caller may send for a record. Omitted fields stay as they are, and null clears. */
export type RecordInput<C extends Collection> = {
  [Name in keyof (Row<C> & LinkValues<C>)]?: (Row<C> & LinkValues<C>)[Name] | null;
};

export function linksOf(collection: Collection): Record<string, Link> {
  return (LINKS as Partial<Record<Collection, Record<string, Link>>>)[collection] ?? {};
}

export function linkKinds(collection: Collection): Kinds {
  return mapValues(linksOf(collection), (link) => referenceList(link.other));
}

export function writableKinds(collection: Collection): Kinds {
  return { ...(pickBy(fieldsOf(collection), (field) => !field.derived) as Kinds), ...linkKinds(collection) };
}

/** The rows that make up the lists of some records on a day. */
export function linksFrom({ through, ownField }: Link, ids: string[], day: Day): Filter {
  return all(isIn(ownField, ids), through === "enrollments" ? currentOn(day) : EVERYTHING);
}
