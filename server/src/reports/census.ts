import { addDays } from "@rollbook/core/calendar/days";
import { currentOn } from "@rollbook/core/enrollments/periods";
import type { Gender } from "@rollbook/core/records/choices";
import { all, atLeast, atMost, isEverything, isIn, type Where } from "@rollbook/core/records/filter";
import { type Banding, type BandSet, bandingOn } from "@rollbook/core/reports/age-bands";
import { type Minimum, meetsMinimum, type Participant, type Setting } from "@rollbook/core/reports/participants";
import { difference, memoize } from "es-toolkit";
import { sql } from "kysely";
import { NIL } from "uuid";
import type { ScopedReader } from "../access/scoped-reader";
import { cutTo, type Page } from "./ledger/page";
import { meanwhile } from "./meanwhile";
import { atPlace, type Selection } from "./selection";
import { tallyPeople, whoAttended } from "./tally";

/** Above this many people, reading the whole organization is quicker than looking each one up. */
const FEW_PEOPLE = 5000;
/** Without a bound on the key, SQLite walks the table through its smallest index, which takes three times as long. */
const WHOLE_TABLE = atLeast("id", NIL);

export interface Census {
  people: Participant[];
  banding: Banding;
}

type Profile = [id: string, code: string, gender: Gender, birthDate: string];

/** Those whose last day lies in the range and has passed, and who are in none of the report's groups after it. */
async function findLeavers({ reader, place, from, to }: Selection): Promise<Set<string>> {
  const dayAfter = to < reader.actor.today ? addDays(to, 1) : reader.actor.today;
  const enrolled = async (filter: Where<"enrollments">): Promise<string[]> => {
    // In the table's own order, for the same reason as `WHOLE_TABLE`.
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
  return ids.length > FEW_PEOPLE && isEverything(actor.scope.beneficiaries.rows) ? WHOLE_TABLE : isIn("id", ids);
}

/** As one JSON text, which takes a third of the time that a row for each person does. No field needs escaping. */
async function readProfiles({ reader }: Selection, ids: string[]): Promise<Profile[]> {
  const profile = sql`concat('["', id, '","', code, '","', gender, '","', "birthDate", '"]')`;
  const { text } = await reader
    .from("beneficiaries", amongPeople(reader, ids))
    .select(sql<string | null>`string_agg(${profile}, ',')`.as("text"))
    .executeTakeFirstOrThrow();
  return JSON.parse(`[${text ?? ""}]`);
}

async function settingLookup({ reader }: Selection, pages: Page[]): Promise<(page: Page) => Setting> {
  const ids = pages.map(({ activityId }) => activityId);
  const activities = await reader.from("activities", isIn("id", ids)).select(["id", "type"]).execute();
  const types = new Map(activities.map(({ id, type }) => [id, String(type)]));
  return memoize(({ projectId, centerId, groupId, activityId }: Page) => {
    return { projectId, centerId, groupId, activityType: types.get(activityId) ?? "other" };
  });
}

/** Everyone who has a mark in the selection. Every figure about people is counted from this. */
export async function takeCensus(selection: Selection, bands: BandSet | null): Promise<Census> {
  const { reader, ledger, place, from, to } = selection;
  const banding = bandingOn(to, bands, reader.actor.organization.ageBands);
  const history = await ledger(atPlace(place), { to });
  const dayBefore = addDays(from, -1);
  const pages = history.map((page) => cutTo(page, { from, to })).filter(({ sheets }) => sheets.length > 0);
  const seated = pages.flatMap((page) => page.people);
  const [profiles, { within, earlier }] = await meanwhile(readProfiles(selection, seated), () => ({
    within: tallyPeople(pages),
    earlier: whoAttended(history.map((page) => cutTo(page, { to: dayBefore }))),
  }));
  const settingOf = await settingLookup(selection, pages);
  const leavers = await findLeavers(selection);
  const bandOf = memoize(banding.bandOf);
  const people: Participant[] = [];
  for (const [id, code, gender, birthDate] of profiles) {
    const tally = within.get(id);
    if (!tally) continue;
    const { present, late, absent, excused } = tally;
    const settings = tally.attendedOn.map(settingOf);
    const [band, attendedBefore, left] = [bandOf(birthDate), earlier.has(id), leavers.has(id)];
    people.push({ id, code, gender, band, present, late, absent, excused, settings, attendedBefore, left });
  }
  return { people, banding };
}

export function meeting(minimum: Minimum, { people, banding }: Census): Census {
  return { people: people.filter((person) => meetsMinimum(person, minimum)), banding };
}
