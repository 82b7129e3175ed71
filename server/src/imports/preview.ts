import { fullName } from "@rollbook/core/beneficiaries/person";
import type { ImportPreview, NamedPerson } from "@rollbook/core/imports/api";
import type { RosterKind } from "@rollbook/core/rosters/fields";
import type { KnownPerson, RosterPerson } from "@rollbook/core/rosters/roster";
import { compact, keyBy, pick, uniqBy } from "es-toolkit";
import type { Plan } from "./plan";
import type { Reading } from "./reading";
import { problemsOf } from "./reading";

const SHOWN = { sample: 5, problems: 100, duplicates: 100, groups: 50 };

function named(person: RosterPerson<RosterKind> | KnownPerson | undefined): NamedPerson {
  if (!person) return { name: "" };
  if ("fullName" in person) return { name: person.fullName };
  return {
    name: fullName({ firstName: person.firstName, lastName: person.lastName ?? "" }),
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

export function previewOf(reading: Reading, plan: Plan): ImportPreview {
  const { roster, rosterOptions, options } = reading;
  const byRow = keyBy(roster.people, ({ row }) => row);
  const known = keyBy(rosterOptions.known ?? [], ({ id }) => id);
  const leftOut = new Set(plan.faults.filter(({ code }) => code === "duplicate").map(({ row }) => row));
  const wanted = (row: number): boolean => options.importAnyway === "all" || !!options.importAnyway?.includes(row);
  const duplicates = uniqBy(roster.duplicates, ({ row }) => row).filter(({ row }) => leftOut.has(row) || wanted(row));
  return {
    ...pick(roster, ["refusal", "sheets", "sheet", "columns", "questions"]),
    counts: plan.counts,
    sample: roster.people
      .slice(0, SHOWN.sample)
      .map((person) => ({ row: person.row, ...named(person), details: detailsOf(person) })),
    problems: problemsOf(reading, plan)
      .filter(({ code }) => code !== "duplicate")
      .slice(0, SHOWN.problems),
    duplicates: duplicates.slice(0, SHOWN.duplicates).map((duplicate) => ({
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
