import type { plainText } from "../records/field";
import { daySchema, idSchema, text } from "../records/field";
import { type } from "../records/schema";
import { rosterAnswers } from "../rosters/answers";
import { ROSTER_KINDS } from "../rosters/fields";

export const importOptions = type({
  "+": "reject",
  kind: type.enumerated(...ROSTER_KINDS),
  "answers?": rosterAnswers,
  /** For new people whose row names no center. */
  "centerId?": idSchema,
  /** For enrollments whose row has no start date. Today, if left out. */
  "startDate?": daySchema,
  /** Creates the groups that do not exist yet, in this project. */
  "newGroupsProjectId?": idSchema,
  /** For new staff whose row has no job role. */
  "jobRole?": text(80).schema as typeof plainText,
  /** The importer's word that new people without a consent cell have consented. */
  "attestsConsent?": "boolean",
  /** Likely duplicates are left out, except for these rows. */
  "importAnyway?": type("'all'").or(type("number.integer").array().atMostLength(1000)),
});

export type ImportOptions = typeof importOptions.infer;

/** Why a row that was read well cannot be stored. */
export const IMPORT_ERRORS = {
  "unknown-code": "Nobody in your scope has this. Leave it empty for a new person.",
  "out-of-scope": "This belongs to someone outside your scope",
  "shared-number": "Several people have this number. Add their code to the row.",
  "other-person": "This number belongs to another person than the code does",
  "same-person": "An earlier row is about the same person",
  "hidden-person": "This person was deleted, or withdrew their consent",
  "unknown-center": "None of your centers has this name",
  "ambiguous-center": "Several centers have this name",
  "center-needed": "Name a center, in the row or for the whole file",
  "unknown-group": "None of your groups has this name",
  "ambiguous-group": "Several groups have this name",
  "center-not-linked": "The group cannot be created, because this center is not linked to the project",
  "enrollment-overlap": "This person was in the group after this date already",
  "job-role-needed": "Name a job role, in the row or for the whole file",
  duplicate: "Looks like someone who is registered, or like an earlier row",
} as const;

export type ImportErrorCode = keyof typeof IMPORT_ERRORS;
