import { shownFields } from "@rollbook/core/access/mask";
import { byCode } from "@rollbook/core/beneficiaries/person";
import { all, isEverything, not, type Where } from "@rollbook/core/records/filter";
import { attendanceRate } from "@rollbook/core/reports/attendance";
import { PAGE_SIZE, type PeopleList } from "@rollbook/core/reports/lists";
import { type Participant, SUBSETS } from "@rollbook/core/reports/participants";
import type { ReportQuery } from "@rollbook/core/reports/queries";
import { intersection } from "es-toolkit";
import type { ScopedReader } from "../access/scoped-reader";
import { breakdownBy } from "./breakdown";
import { amongPeople, meeting, takeCensus } from "./census";
import { lookUpPeople } from "./names";
import type { Selection } from "./selection";

type Query = ReportQuery<"people">;
type Order = (a: Participant, b: Participant) => number;

/** Above every rate, so that those who have none come last. */
const NO_RATE = 101;

const ORDERS: Record<Query["order"], Order> = {
  code: byCode,
  rate: (a, b) => (attendanceRate(a) ?? NO_RATE) - (attendanceRate(b) ?? NO_RATE) || byCode(a, b),
  absences: (a, b) => b.absent - a.absent || byCode(a, b),
};

/** Those of `people` whose gender and age the reader may not see, as when they have left the reader's scope. */
export async function findWithheld(reader: ScopedReader, people: Participant[]): Promise<Set<string>> {
  const { mask, masked } = reader.actor.scope.beneficiaries;
  const ids = people.map(({ id }) => id);
  const shown = shownFields("beneficiaries", mask);
  if (!shown.includes("gender") || !shown.includes("birthDate")) return new Set(ids);
  if (isEverything(masked)) return new Set();
  const namedOnly = all(amongPeople(reader, ids), not(masked)) as Where<"beneficiaries">;
  const found = await reader.from("beneficiaries", namedOnly).select("id").execute();
  return new Set(
    intersection(
      ids,
      found.map(({ id }) => String(id)),
    ),
  );
}

function matches(person: Participant, { who, gender, band }: Query): boolean {
  return SUBSETS[who](person) && person.gender === (gender ?? person.gender) && person.band === (band ?? person.band);
}

/** The people behind a figure, with their marks in the whole report. */
export async function listPeople(selection: Selection, query: Query): Promise<PeopleList> {
  const { reader, from, to } = selection;
  const { gender, band, by, key, order, page } = query;
  const { people } = meeting(query, await takeCensus(selection, query.bands));
  const breakdown = by && key ? await breakdownBy(by, reader, people) : undefined;
  const isInRow = (person: Participant): boolean => breakdown?.keysOf(person).some((own) => own === key) ?? true;
  const matching = people.filter((person) => matches(person, query) && isInRow(person));
  const listTells = gender || band || breakdown?.personal;
  const unlisted = await findWithheld(reader, listTells ? matching : []);
  const listed = matching.filter(({ id }) => !unlisted.has(id)).sort(ORDERS[order]);
  const shown = listed.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
  const withheld = await findWithheld(reader, shown);
  const ids = shown.map(({ id }) => id);
  const names = await lookUpPeople(reader, ids);
  const rows = shown.flatMap((person) => {
    const { id, present, late, absent, excused } = person;
    const profile = withheld.has(id) ? { gender: null, band: null } : { gender: person.gender, band: person.band };
    const name = names.get(id);
    return name ? { ...name, ...profile, rate: attendanceRate(person), present, late, absent, excused } : [];
  });
  return { from, to, total: listed.length, withheld: unlisted.size, page, rows };
}
