import { addDays, type Day, laterOf } from "@rollbook/core/calendar/days";
import { all, atLeast, atMost, EVERYTHING, type Filter, is, type Where } from "@rollbook/core/records/filter";
import type { SessionState } from "@rollbook/core/reports/attendance";
import type { ReportFilter } from "@rollbook/core/reports/queries";
import { calendarRange, type DayRange } from "@rollbook/core/reports/ranges";
import type { ScopedReader } from "../access/scoped-reader";
import type { Ledger } from "./ledger/ledger";

const DEFAULT_RANGE_DAYS = 30;
export const PLACE_FIELDS = ["projectId", "centerId", "groupId"] as const;

export type Place = Pick<ReportFilter, (typeof PLACE_FIELDS)[number]>;

/** What a report covers, and where it reads. The reader and the ledger both add the scope. */
export interface Selection extends DayRange {
  reader: ScopedReader;
  place: Place;
  ledger: Ledger;
}

export function atPlace(place: Place): Filter<keyof Place> {
  return all(...PLACE_FIELDS.map((field) => (place[field] ? is(field, place[field]) : EVERYTHING)));
}

export function sessionsIn({ place, from, to }: Selection): Where<"sessions"> {
  return all(atPlace(place), atLeast("date", from), atMost("date", to));
}

/** A session that is still to come, or may yet be recorded today, is in no state and so in no figure. */
export function inState(state: SessionState, today: Day): Where<"sessions"> {
  if (state !== "notRecorded") return is("status", state);
  return all(is("status", "scheduled"), atMost("date", addDays(today, -1)));
}

/** A date outranks the period's own. A range that is left open ends on the latest held session, so that it is not empty. */
async function rangeOf(reader: ScopedReader, filter: ReportFilter): Promise<DayRange> {
  const { today } = reader.actor;
  const outermost = async (order: "asc" | "desc", sessions: Where<"sessions">, last: Day): Promise<Day> => {
    const past = reader.from("sessions", all(atPlace(filter), sessions, atMost("date", last)));
    return String((await past.select("date").orderBy("date", order).limit(1).executeTakeFirst())?.date ?? last);
  };
  if (filter.from) return { from: filter.from, to: filter.to ?? laterOf(filter.from, today) };
  if (filter.period === "toDate") {
    const to = filter.to ?? today;
    return { from: await outermost("asc", EVERYTHING, to), to };
  }
  if (!filter.to && filter.period) return calendarRange(filter.period, today);
  const to = filter.to ?? (await outermost("desc", is("status", "held"), today));
  return { from: addDays(to, 1 - DEFAULT_RANGE_DAYS), to };
}

export async function select(reader: ScopedReader, ledger: Ledger, filter: ReportFilter): Promise<Selection> {
  const { projectId, centerId, groupId } = filter;
  return { ...(await rangeOf(reader, filter)), place: { projectId, centerId, groupId }, reader, ledger };
}

/** For what several of a request's reports need. They share the result, so none may change it. */
export function oncePerSelection<Result>(
  read: (selection: Selection) => Promise<Result>,
): (selection: Selection) => Promise<Result> {
  const results = new WeakMap<Selection, Promise<Result>>();
  return (selection) => {
    const result = results.get(selection) ?? read(selection);
    results.set(selection, result);
    return result;
  };
}

export const pagesIn = oncePerSelection(({ ledger, place, from, to }) => ledger(atPlace(place), { from, to }));

/** The selection's pages since the first session. */
export const historyOf = oncePerSelection(({ ledger, place, to }) => ledger(atPlace(place), { to }));
