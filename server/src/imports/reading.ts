import type { Actor } from "@rollbook/core/access/actor";
import type { ImportProblem } from "@rollbook/core/imports/api";
import type { ImportOptions } from "@rollbook/core/imports/options";
import { IMPORT_ERRORS } from "@rollbook/core/imports/options";
import { all, EVERYTHING, type Filter, is, not, type Where } from "@rollbook/core/records/filter";
import type { CustomField, RosterKind } from "@rollbook/core/rosters/fields";
import type { KnownPerson, RosterOptions } from "@rollbook/core/rosters/roster";
import { difference, pick, sortBy } from "es-toolkit";
import type { ScopedReader } from "../access/scoped-reader";
import type { Query, SqlRows } from "../database/sql-rows";
import { readColumns } from "../exports/pages";
import type { PackedRoster } from "../rosters/packed-roster";
import type { Plan, Planning } from "./plan";
import { planBeneficiaries } from "./plan-beneficiaries";
import { planStaff } from "./plan-staff";
import { recallOrRead } from "./recent-rosters";

/** A file as read for one importer. */
export interface Reading {
  roster: PackedRoster;
  rosterOptions: RosterOptions;
  options: ImportOptions;
}

export async function customColumns(reader: ScopedReader, kind: RosterKind): Promise<CustomField[]> {
  const fields = kind === "beneficiaries" ? await reader.find("customFields", is("archived", false)) : [];
  return sortBy(fields, ["createdAt", "label"]).map((field) => pick(field, ["id", "label", "type", "choices"]));
}

/** Hidden people too, or an old list would register anew someone who has withdrawn their consent. */
async function knownPeople(reader: ScopedReader, kind: RosterKind): Promise<KnownPerson[]> {
  if (kind === "staff")
    return (await reader.find("staff", EVERYTHING)).map(({ id, fullName: firstName }) => ({ id, firstName }));
  // Those who may import see all of a person, or only the name of one who is hidden or has left their scope.
  const { masked } = reader.actor.scope.beneficiaries;
  const people = (filter: Filter): Query =>
    reader.from("beneficiaries", all(is("erased", false), filter) as Where<"beneficiaries">);
  const names = ["id", "code", "firstName", "lastName"] as const;
  return [
    ...(await readColumns<KnownPerson>(people(masked), [...names, "externalId", "birthDate", "gender"])),
    ...(await readColumns<KnownPerson>(people(not(masked)), [...names])),
  ];
}

/** Runs on a thread of its own, and before any lock is taken. */
export async function readUpload(reader: ScopedReader, file: Uint8Array, options: ImportOptions): Promise<Reading> {
  const { kind, answers = {} } = options;
  const rosterOptions = {
    kind,
    answers,
    today: reader.actor.today,
    customFields: await customColumns(reader, kind),
  };
  const known = await knownPeople(reader, kind);
  return {
    roster: await recallOrRead(String(reader.actor.member.userId), file, { ...rosterOptions, known }),
    rosterOptions,
    options,
  };
}

export async function planImport(
  source: SqlRows,
  actor: Actor,
  { roster, options }: Reading,
  store?: Planning["store"],
): Promise<Plan> {
  const { importAnyway = [] } = options;
  const leftOut =
    importAnyway === "all"
      ? []
      : difference(
          roster.duplicates.map(({ row }) => row),
          importAnyway,
        );
  const planning = { source, actor, roster, options, store, duplicateRows: new Set(leftOut) };
  const plan = await (options.kind === "staff" ? planStaff(planning) : planBeneficiaries(planning));
  plan.counts.refused += roster.refusedRows;
  return plan;
}

/** Why rows that were read well are left out. */
export function problemsOf({ roster }: Reading, plan: Plan): ImportProblem[] {
  return plan.faults.map(({ row, field, code }) => {
    const column = roster.columns.find((candidate) => field && candidate.field === field)?.column ?? "";
    return { row, column, field, code, message: IMPORT_ERRORS[code] };
  });
}
