import { addDays } from "@rollbook/core/calendar/days";
import { currentOn } from "@rollbook/core/enrollments/periods";
import type { Gender } from "@rollbook/core/records/choices";
import { all, atLeast, atMost, EVERYTHING, isEverything, isIn, type Where } from "@rollbook/core/records/filter";
import { type Banding, type BandSet, bandingOn } from "@rollbook/core/reports/age-bands";
import { attended, type Minimum, meetsMinimum, type Participant } from "@rollbook/core/reports/participants";
import { hasMarks, type MarkCounts } from "@rollbook/core/sessions/session";
import { difference, memoize } from "es-toolkit";
import { sql } from "kysely";
import type { ScopedReader } from "../access/scoped-reader";
import { cutTo } from "./ledger/ledger";
import type { Page } from "./ledger/page";
import { atPlace, type Selection } from "./selection";
import { addMarks, countBySeat, whoAttended } from "./tally";

/** Above this many people, reading the whole organization is quicker than looking each one up. */
const FEW_PEOPLE = 5000;

export interface Census {
  people: Participant[];
  banding: Banding;
}

type Profile = [id: string, code: string, gender: Gender, birthDate: string];
type Attendance = MarkCounts & Pick<Participant, "settings">;

/** Those whose last day lies in the range and has passed, and who are in none of the report's groups after it. */
async function findLeavers({ reader, place, from, to }: Selection): Promise<Set<string>> {
  const dayAfter = to < reader.actor.today ? addDays(to, 1) : reader.actor.today;
  const enrolled = async (filter: Where<"enrollments">): Promise<string[]> => {
    // In the table's own order, or SQLite walks it through the index by person, which takes several times as long.
    const rows = await reader
      .from("enrollments", all(filter, atPlace(place)))
      .select("beneficiaryId")
      .orderBy("id")
      .execute();
    return rows.map(({ beneficiaryId }) => String(beneficiaryId));
  };
  const ended = await enrolled(all(atLeast("endDate", from), atMost("endDate", addDays(dayAfter, -1))));
  const staying = await enrolled(all(isIn("beneficiaryId", ended), atMost("startDate", dayAfter), currentOn(dayAfter)));
  return new Set(difference(ended, staying));
}

/** At least these people. */
export function amongPeople({ actor }: ScopedReader, ids: string[]): Where<"beneficiaries"> {
  return ids.length > FEW_PEOPLE && isEverything(actor.scope.beneficiaries.rows) ? EVERYTHING : isIn("id", ids);
}

/** As one text, which takes a third of the time that a row for each person does. None of the fields has a space. */
async function readProfiles({ reader }: Selection, ids: string[]): Promise<Profile[]> {
  const line = sql`cast(id as text) || ' ' || code || ' ' || gender || ' ' || coalesce("birthDate", '')`;
  const { text } = await reader
    .from("beneficiaries", amongPeople(reader, ids))
    .select(sql<string | null>`string_agg(${line}, ',')`.as("text"))
    .executeTakeFirstOrThrow();
  return text?.split(",").map((person) => person.split(" ") as Profile) ?? [];
}

async function attendanceByPerson(reader: ScopedReader, pages: Page[]): Promise<Map<string, Attendance>> {
  const activityIds = pages.map(({ activityId }) => activityId);
  const activities = await reader.from("activities", isIn("id", activityIds)).select(["id", "type"]).execute();
  const types = new Map(activities.map(({ id, type }) => [id, String(type)]));
  const byPerson = new Map<string, Attendance>();
  for (const page of pages) {
    const { projectId, centerId, groupId, activityId } = page;
    const setting = { projectId, centerId, groupId, activityType: types.get(activityId) ?? "other" };
    const countsOf = countBySeat(page);
    page.people.forEach((id, seat) => {
      const counts = countsOf(seat);
      if (!hasMarks(counts)) return;
      const own = byPerson.get(id) ?? { present: 0, late: 0, absent: 0, excused: 0, settings: [] };
      byPerson.set(id, addMarks(own, counts));
      if (attended(counts) > 0) own.settings = [...own.settings, setting];
    });
  }
  return byPerson;
}

/** Everyone who has a mark in the selection. Every figure about people is counted from this. */
export async function takeCensus(selection: Selection, bands: BandSet | null): Promise<Census> {
  const { reader, ledger, place, from, to } = selection;
  const banding = bandingOn(to, bands, reader.actor.organization.ageBands);
  const history = await ledger(atPlace(place), { to });
  const attendance = await attendanceByPerson(
    reader,
    history.map((page) => cutTo(page, { from, to })),
  );
  const dayBefore = addDays(from, -1);
  const earlier = whoAttended(history.map((page) => cutTo(page, { to: dayBefore })));
  const leavers = await findLeavers(selection);
  const bandOf = memoize(banding.bandOf);
  const people: Participant[] = [];
  for (const [id, code, gender, birthDate] of await readProfiles(selection, [...attendance.keys()])) {
    const own = attendance.get(id);
    if (!own) continue;
    const { present, late, absent, excused, settings } = own;
    const [band, attendedBefore, left] = [bandOf(birthDate), earlier.has(id), leavers.has(id)];
    people.push({ id, code, gender, band, present, late, absent, excused, settings, attendedBefore, left });
  }
  return { people, banding };
}

export function meeting(minimum: Minimum, { people, banding }: Census): Census {
  return { people: people.filter((person) => meetsMinimum(person, minimum)), banding };
}
