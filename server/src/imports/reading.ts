import type { Actor } from "@rollbook/core/access/actor";
import type { RowSource } from "@rollbook/core/commands/tables";
import type { ImportProblem } from "@rollbook/core/imports/api";
import type { ImportOptions } from "@rollbook/core/imports/options";
import { IMPORT_ERRORS } from "@rollbook/core/imports/options";
import { EVERYTHING, is } from "@rollbook/core/records/filter";
import type { CustomField, RosterKind } from "@rollbook/core/rosters/fields";
import type { KnownPerson, Roster, RosterBeneficiary, RosterOptions, RosterStaff } from "@rollbook/core/rosters/roster";
import { difference, pick, sortBy } from "es-toolkit";
import type { ScopedReader } from "../access/scoped-reader";
import { readRoster } from "../rosters/rosters";
import type { Plan } from "./plan";
import { planBeneficiaries } from "./plan-beneficiaries";
import { planStaff } from "./plan-staff";

/** A file as read for one importer, with what it was compared against. */
export interface Reading {
  roster: Roster;
  rosterOptions: RosterOptions;
  options: ImportOptions;
}

export async function customColumns(reader: ScopedReader, kind: RosterKind): Promise<CustomField[]> {
  const fields = kind === "beneficiaries" ? await reader.find("customFields", is("archived", false)) : [];
  return sortBy(fields, ["createdAt", "label"]).map((field) => pick(field, ["id", "label", "type", "choices"]));
}

async function knownPeople(reader: ScopedReader, kind: RosterKind): Promise<KnownPerson[]> {
  if (kind === "staff")
    return (await reader.find("staff", EVERYTHING)).map(({ id, fullName: firstName }) => ({ id, firstName }));
  const people = await reader.find("beneficiaries", is("deleted", false));
  return people.map(
    ({ id, code, externalId, firstName, lastName, birthDate, gender }) =>
      ({ id, code, externalId, firstName, lastName, birthDate, gender }) as KnownPerson,
  );
}

/** Runs on a thread of its own, and before any lock is taken. */
export async function readUpload(reader: ScopedReader, file: Uint8Array, options: ImportOptions): Promise<Reading> {
  const { kind, answers = {} } = options;
  const rosterOptions = {
    kind,
    answers,
    today: reader.actor.today,
    customFields: await customColumns(reader, kind),
    known: await knownPeople(reader, kind),
  };
  return { roster: await readRoster(file, rosterOptions), rosterOptions, options };
}

export async function planImport(source: RowSource, actor: Actor, { roster, options }: Reading): Promise<Plan> {
  const { importAnyway = [] } = options;
  const leftOut =
    importAnyway === "all"
      ? []
      : difference(
          roster.duplicates.map(({ row }) => row),
          importAnyway,
        );
  const planning = { source, actor, options, duplicateRows: new Set(leftOut) };
  const plan = await (options.kind === "staff"
    ? planStaff(planning, roster.people as RosterStaff[])
    : planBeneficiaries(planning, roster.people as RosterBeneficiary[]));
  plan.counts.refused += new Set(roster.problems.map(({ row }) => row)).size;
  return plan;
}

/** The reader's problems and the plan's, in the order of the rows. */
export function problemsOf({ roster }: Reading, plan: Plan): ImportProblem[] {
  const planned = plan.faults.map(({ row, field, code }) => {
    const column = roster.columns.find((candidate) => field && candidate.field === field)?.column ?? "";
    return { row, column, field, code, message: IMPORT_ERRORS[code] };
  });
  return [...roster.problems, ...planned].sort((one, other) => one.row - other.row);
}
