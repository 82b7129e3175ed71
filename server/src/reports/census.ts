import { addDays } from "@rollbook/core/calendar/days";
import { currentOn } from "@rollbook/core/enrollments/periods";
import type { Gender } from "@rollbook/core/records/choices";
import { all, atLeast, atMost, isEverything, isIn, not, related, type Where } from "@rollbook/core/records/filter";
import { type Banding, type BandSet, bandingOn } from "@rollbook/core/reports/age-bands";
import { type Minimum, meetsMinimum, type Participant, type Setting } from "@rollbook/core/reports/participants";
import { flatten, memoize } from "es-toolkit";
import { sql } from "kysely";
import { NIL } from "uuid";
import type { ScopedReader } from "../access/scoped-reader";
import { cutTo, type Page } from "./ledger/page";
import { atPlace, historyOf, type Selection } from "./selection";
import { type Tally, tallyPeople, whoAttended } from "./tally";
import { meanwhile, together } from "./together";

/** Above this many people, reading the whole organization is quicker than looking each one up. */
const FEW_PEOPLE = 5000;
/** Without a bound on the key, SQLite walks the table through its smallest index, which takes three times as long. */
const WHOLE_TABLE = atLeast("id", NIL);
const PROFILE = ["id", "code", "gender", "birthDate"];

export interface Census {
  people: Participant[];
  banding: Banding;
}

/** Those whose last day lies in the range and has passed, and who are in none of the report's groups after it. */
async function findLeavers({ reader, place, from, to }: Selection): Promise<Set<string>> {
  const dayAfter = to < reader.actor.today ? addDays(to, 1) : reader.actor.today;
  const { rows: scope } = reader.actor.scope.enrollments;
  const ended = all(atLeast("endDate", from), atMost("endDate", addDays(dayAfter, -1)), atPlace(place));
  const staying = all(
    atMost("startDate", dayAfter),
    currentOn(dayAfter),
    atPlace(place),
    scope,
  ) as Where<"enrollments">;
  const rows = await reader
    .from("enrollments", all(ended, not(related("beneficiaryId", "enrollments", "beneficiaryId", staying))), "probe")
    .select("beneficiaryId")
    // In the table's own order, for the same reason as `WHOLE_TABLE`.
    .orderBy("id")
    .execute();
  return new Set(rows.map(({ beneficiaryId }) => String(beneficiaryId)));
}

/** At least these people. */
export function amongPeople({ actor }: ScopedReader, ids: string[]): Where<"beneficiaries"> {
  return ids.length > FEW_PEOPLE && isEverything(actor.scope.beneficiaries.rows) ? WHOLE_TABLE : isIn("id", ids);
}

/** The `PROFILE` of one person after another, in a fraction of the time that rows take. No field can hold a comma. */
async function readProfiles({ reader }: Selection, pages: Page[]): Promise<string[]> {
  const profile = sql.join(
    PROFILE.map((column) => sql.id(column)),
    sql`, ',', `,
  );
  const { text } = await reader
    .from("beneficiaries", amongPeople(reader, flatten(pages.map(({ people }) => people))))
    .select(sql<string | null>`string_agg(concat(${profile}), ',')`.as("text"))
    .executeTakeFirstOrThrow();
  return text?.split(",") ?? [];
}

async function settingLookup({ reader }: Selection, pages: Page[]): Promise<(page: Page) => Setting> {
  const ids = pages.map(({ activityId }) => activityId);
  const activities = await reader.from("activities", isIn("id", ids)).select(["id", "type"]).execute();
  const types = new Map(activities.map(({ id, type }) => [id, String(type)]));
  return memoize(({ projectId, centerId, groupId, activityId }: Page) => {
    return { projectId, centerId, groupId, activityType: types.get(activityId) ?? "other" };
  });
}

interface Findings {
  profiles: string[];
  within: Map<string, Tally>;
  earlier: Set<string>;
  leavers: Set<string>;
  settingOf(page: Page): Setting;
}

function participantsOf({ profiles, within, earlier, leavers, settingOf }: Findings, banding: Banding): Participant[] {
  const settingsOf = memoize((pages: readonly Page[]) => pages.map(settingOf));
  const people: Participant[] = [];
  for (let at = 0; at < profiles.length; at += PROFILE.length) {
    const id = profiles[at] as string;
    const tally = within.get(id);
    if (!tally) continue;
    people.push({
      id,
      code: profiles[at + 1] as string,
      gender: profiles[at + 2] as Gender,
      band: banding.bandOf(profiles[at + 3] as string),
      present: tally.present,
      late: tally.late,
      absent: tally.absent,
      excused: tally.excused,
      settings: settingsOf(tally.attendedOn),
      attendedBefore: earlier.has(id),
      left: leavers.has(id),
    });
  }
  return people;
}

/** Everyone who has a mark in the selection. Every figure about people is counted from this. */
export async function takeCensus(selection: Selection, bands: BandSet | null): Promise<Census> {
  const { reader, from, to } = selection;
  const banding = bandingOn(to, bands, reader.actor.organization.ageBands);
  const history = await historyOf(selection);
  const dayBefore = addDays(from, -1);
  const pages = history.map((page) => cutTo(page, { from, to })).filter(({ sheets }) => sheets.length > 0);
  const [profiles, settingOf, leavers, within, earlier] = await together([
    readProfiles(selection, pages),
    settingLookup(selection, pages),
    findLeavers(selection),
    meanwhile(() => tallyPeople(pages)),
    meanwhile(() => whoAttended(history.map((page) => cutTo(page, { to: dayBefore })))),
  ]);
  return { people: participantsOf({ profiles, within, earlier, leavers, settingOf }, banding), banding };
}

export function meeting(minimum: Minimum, { people, banding }: Census): Census {
  return { people: people.filter((person) => meetsMinimum(person, minimum)), banding };
}
