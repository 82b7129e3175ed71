import type { Day } from "../calendar/days";
import type { Comparable, Likeness } from "../duplicates/likeness";
import type { Gender } from "../records/choices";
import type { RosterAnswers } from "./answers";
import type { CustomField, RosterField, RosterKind } from "./fields";
import type { ChoiceCode, Message, QuestionCode, RefusalCode, RowErrorCode } from "./messages";

export type CustomValue = string | number | boolean;

interface InRow {
  /** The number that a spreadsheet program shows. */
  row: number;
  /** By the custom field's id. */
  custom?: Record<string, CustomValue>;
}

/** An empty cell and a missing column both leave their field out. */
export interface RosterBeneficiary extends InRow {
  code?: string;
  externalId?: string;
  firstName: string;
  lastName?: string;
  birthDate?: string;
  /** Present only when `birthDate` is a year that was worked out from it. */
  age?: number;
  gender?: Gender;
  phone?: string;
  guardianName?: string;
  guardianPhone?: string;
  centerName?: string;
  groupNames?: string[];
  startDate?: Day;
  notes?: string;
  /** Absent when no column gives it, so the importer must attest it. A refusal in such a column is a problem. */
  consent?: true;
}

export interface RosterStaff extends InRow {
  id?: string;
  fullName: string;
  jobRole?: string;
  phone?: string;
  email?: string;
  centerNames?: string[];
  active?: boolean;
}

interface ValuesByKind {
  beneficiaries: RosterBeneficiary;
  staff: RosterStaff;
}

export type RosterPerson<Kind extends RosterKind> = ValuesByKind[Kind];

/** A person to export. Null and absent fields both give an empty cell. */
export type ListRow<Kind extends RosterKind> = {
  [Field in Exclude<keyof ValuesByKind[Kind], "row" | "age">]?:
    | (Field extends "consent" ? boolean : ValuesByKind[Kind][Field])
    | null;
};

/** Someone already in Rollbook. A staff member's full name goes in `firstName`. */
export interface KnownPerson extends Comparable {
  id: string;
  code?: string | null;
  externalId?: string | null;
}

export interface RosterFormat<Kind extends RosterKind = RosterKind> {
  kind: Kind;
  customFields?: readonly CustomField[];
}

export interface RosterOptions<Kind extends RosterKind = RosterKind> extends RosterFormat<Kind> {
  /** The organization's day, for ages, two-digit years and birth dates in the future. */
  today: Day;
  answers?: RosterAnswers;
  known?: readonly KnownPerson[];
}

export interface RosterColumn {
  /** Its letter. */
  column: string;
  title: string;
  /** Null for a column that is left out. */
  field: RosterField | null;
  samples: string[];
}

export interface RosterProblem extends Message<RowErrorCode> {
  row: number;
  column: string;
  field: RosterField | null;
}

export interface RosterChoice extends Message<ChoiceCode> {
  answer: RosterAnswers;
}

export interface RosterQuestion extends Message<QuestionCode> {
  choices: RosterChoice[];
}

/** A row that looks like an earlier row, or like one of the `known` people whom it does not update. */
export type RosterDuplicate = { row: number; likeness: Likeness } & ({ otherRow: number } | { otherId: string });

/** While there is a refusal or a question, there are no people, problems or duplicates. */
export interface Roster<Kind extends RosterKind = RosterKind> {
  refusal?: Message<RefusalCode>;
  /** The names of a workbook's sheets that hold anything, and the one that was read. */
  sheets: string[];
  sheet?: string;
  headerRow?: number;
  columns: RosterColumn[];
  questions: RosterQuestion[];
  /** The rows without a problem. */
  people: RosterPerson<Kind>[];
  problems: RosterProblem[];
  duplicates: RosterDuplicate[];
}
