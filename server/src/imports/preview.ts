import { setImmediate as nextTurn } from "node:timers/promises";
import { fullName } from "@rollbook/core/beneficiaries/person";
import type { ImportPreview, NamedPerson } from "@rollbook/core/imports/api";
import { isIn } from "@rollbook/core/records/filter";
import type { RosterKind } from "@rollbook/core/rosters/fields";
import type { KnownPerson, RosterPerson } from "@rollbook/core/rosters/roster";
import { compact, keyBy, pick } from "es-toolkit";
import type { ScopedReader } from "../access/scoped-reader";
import { unpackPeople } from "../rosters/packed-people";
import type { PackedRoster } from "../rosters/packed-roster";
import type { Plan } from "./plan";
import type { Reading } from "./reading";
import { problemsOf } from "./reading";
import { PROBLEMS_SHOWN } from "./recent-rosters";

const SHOWN = { sample: 5, duplicates: 100, groups: 50 };

function named(person: Partial<KnownPerson & { fullName: string }> = {}): NamedPerson {
  if (person.fullName) return { name: person.fullName };
  return {
    name: fullName({ firstName: person.firstName ?? "", lastName: person.lastName ?? "" }),
    birthDate: person.birthDate,
    code: person.code,
  };
}

function detailsOf(person: RosterPerson<RosterKind>): string[] {
  return compact(
    "fullName" in person
      ? [person.jobRole, person.phone, ...(person.centerNames ?? [])]
      : [person.guardianPhone ?? person.phone, person.centerName, ...(person.groupNames ?? [])],
  );
}

async function peopleInRows({ parts }: PackedRoster, rows: number[]): Promise<RosterPerson<RosterKind>[]> {
  const wanted = new Set(rows);
  const found: RosterPerson<RosterKind>[] = [];
  for (const part of parts) {
    if (found.length === wanted.size) break;
    found.push(...unpackPeople<RosterPerson<RosterKind>>(part).filter(({ row }) => wanted.has(row)));
    await nextTurn();
  }
  return found;
}

export async function previewOf(reader: ScopedReader, reading: Reading, plan: Plan): Promise<ImportPreview> {
  const { roster, options } = reading;
  const leftOut = new Set(plan.faults.filter(({ code }) => code === "duplicate").map(({ row }) => row));
  const wanted = (row: number): boolean => options.importAnyway === "all" || !!options.importAnyway?.includes(row);
  const duplicates = roster.duplicates.filter(({ row }) => leftOut.has(row) || wanted(row)).slice(0, SHOWN.duplicates);
  const rows = duplicates.flatMap((pair) => ("otherRow" in pair ? [pair.row, pair.otherRow] : pair.row));
  const byRow = keyBy(await peopleInRows(roster, rows), ({ row }) => row);
  const otherIds = duplicates.flatMap((pair) => ("otherId" in pair ? pair.otherId : []));
  const known = keyBy(await reader.find(options.kind, isIn("id", otherIds)), ({ id }) => id);
  const firstPeople: RosterPerson<RosterKind>[] = roster.parts[0] ? unpackPeople(roster.parts[0]) : [];
  return {
    ...pick(roster, ["refusal", "sheets", "sheet", "columns", "questions"]),
    counts: plan.counts,
    sample: firstPeople
      .slice(0, SHOWN.sample)
      .map((person) => ({ row: person.row, ...named(person), details: detailsOf(person) })),
    problems: [...roster.problems, ...problemsOf(reading, plan)]
      .sort((one, other) => one.row - other.row)
      .filter(({ code }) => code !== "duplicate")
      .slice(0, PROBLEMS_SHOWN),
    duplicates: duplicates.map((duplicate) => ({
      row: duplicate.row,
      person: named(byRow[duplicate.row]),
      imported: wanted(duplicate.row),
      ...("otherRow" in duplicate
        ? { otherRow: duplicate.otherRow, other: named(byRow[duplicate.otherRow]) }
        : { other: named(known[duplicate.otherId]) }),
    })),
    unknownGroups: [...plan.unknownGroups].slice(0, SHOWN.groups),
    withoutConsent: plan.withoutConsent,
  };
}
