import { countBy, sortBy } from "es-toolkit/array";
import { fullName } from "../beneficiaries/person";
import { addDays } from "../calendar/days";
import { currentOn } from "../enrollments/periods";
import type { Visible } from "../records/entities";
import { all, atLeast, is, isIn, related } from "../records/filter";
import { AT_RISK } from "../reports/attendance";
import type { DataStore } from "../store/data-store";
import { HISTORY_DAYS } from "../sync/protocol";

export interface PersonAtRisk {
  person: Visible<"beneficiaries">;
  absences: number;
  among: number;
  /** The latest note since the first of those absences. */
  followUp: Visible<"followUps"> | undefined;
}

/** The reports' at-risk rule over the days that a device holds, for people who have not left. Those still to be followed up come first. */
export function findPeopleAtRisk(store: DataStore): PersonAtRisk[] {
  const today = store.today();
  const recent = store.list("sessions", all(is("status", "held"), atLeast("date", addDays(today, 1 - HISTORY_DAYS))));
  const counted = new Set(recent.map(({ id }) => id));
  const marks = store.list("attendance");
  const absences = countBy(
    marks.filter(({ status }) => status === "absent"),
    (mark) => mark.beneficiaryId,
  );
  const candidateIds = Object.keys(absences).filter((id) => Number(absences[id]) >= AT_RISK.absences);
  // One pass, because an index of everyone's marks would hold up an Admin's launch.
  const marksOf = new Map<string, typeof marks>(candidateIds.map((id) => [id, []]));
  for (const mark of marks) if (counted.has(mark.sessionId)) marksOf.get(mark.beneficiaryId)?.push(mark);
  const enrolled = related("id", "enrollments", "beneficiaryId", currentOn(today));

  const atRisk = store
    .list("beneficiaries", all(isIn("id", candidateIds), is("deleted", false), enrolled))
    .flatMap((person) => {
      const last = sortBy(marksOf.get(person.id) ?? [], ["startsAt", "sessionId"]).slice(-AT_RISK.amongLast);
      const missed = last.filter(({ status }) => status === "absent");
      if (missed.length < AT_RISK.absences) return [];
      const since = atLeast("notedOn", String(missed[0]?.startsAt).slice(0, 10));
      const notes = store.list("followUps", all(is("beneficiaryId", person.id), since));
      return { person, absences: missed.length, among: last.length, followUp: sortBy(notes, ["notedOn"]).at(-1) };
    });
  return sortBy(atRisk, [
    ({ followUp }) => followUp !== undefined,
    ({ absences: count }) => -count,
    ({ person }) => fullName(person),
  ]);
}
