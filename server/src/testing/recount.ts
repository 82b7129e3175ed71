import { addDays } from "@rollbook/core/calendar/days";
import { EVERYTHING } from "@rollbook/core/records/filter";
import { groupBy, keyBy, mapValues, sortBy, sumBy, uniq } from "es-toolkit";
import { SqlRows } from "../database/sql-rows";
import { TODAY } from "./test-server";

const ENTITIES = ["members", "activities", "beneficiaries", "enrollments", "sessions", "attendance", "staffAttendance"];
const came = ({ status }) => status === "present" || status === "late";

export async function everyRow(database, orgId) {
  const source = new SqlRows(database, orgId);
  const rows = {};
  for (const entity of ENTITIES) rows[entity] = await source.find(entity, EVERYTHING);
  return rows;
}

export function markFigures(marks) {
  const count = (wanted) => marks.filter(({ status }) => status === wanted).length;
  const due = marks.length - count("excused");
  const rate = due === 0 ? null : Math.round((marks.filter(came).length * 1000) / due) / 10;
  return { rate, present: count("present"), late: count("late"), absent: count("absent"), excused: count("excused") };
}

function ochaBand(birthDate, day) {
  const age =
    birthDate && Math.floor((day.replaceAll("-", "") - birthDate.replaceAll("-", "").padEnd(8, "0")) / 10_000);
  return !birthDate || age < 0 ? "unknown" : age < 18 ? "0-17" : age < 60 ? "18-59" : "60+";
}

/** A report counted one row at a time from the definitions in the manual, with none of the reports' own code. */
export function recount(rows, memberId, { from, to, projectId, centerId, groupId, minRate = 0, minSessions = 0 }) {
  const member = rows.members.find(({ id }) => id === memberId);
  const isPlaced = (row) =>
    (member.wholeOrganization ||
      member.projectIds.includes(row.projectId) ||
      member.centerIds.includes(row.centerId)) &&
    Object.entries({ projectId, centerId, groupId }).every(([field, id]) => !id || row[field] === id);
  const types = mapValues(
    keyBy(rows.activities, ({ id }) => id),
    ({ type }) => type,
  );
  const placed = rows.sessions
    .filter(isPlaced)
    .map((session) => ({ ...session, activityType: types[session.activityId] }));
  const held = keyBy(
    placed.filter(({ status }) => status === "held"),
    ({ id }) => id,
  );
  const everyMark = sortBy(
    rows.attendance.flatMap((mark) => (held[mark.sessionId] ? { ...held[mark.sessionId], ...mark } : [])),
    ["date", "startTime", "sessionId"],
  );
  const between = (first, last) => (row) => first <= row.date && row.date <= last;
  const figures = (matches) => {
    const sessions = placed.filter(matches);
    return {
      ...markFigures(everyMark.filter(matches)),
      sessionsHeld: sessions.filter(({ status }) => status === "held").length,
      sessionsCancelled: sessions.filter(({ status }) => status === "cancelled").length,
      sessionsNotRecorded: sessions.filter(({ status, date }) => status === "scheduled" && date < TODAY).length,
    };
  };

  const marksByPerson = groupBy(everyMark, (mark) => mark.beneficiaryId);
  const dayAfter = to < TODAY ? addDays(to, 1) : TODAY;
  const everyone = rows.beneficiaries.flatMap((person) => {
    const ever = marksByPerson[person.id] ?? [];
    const marks = ever.filter(between(from, to));
    const enrollments = rows.enrollments.filter((row) => row.beneficiaryId === person.id && isPlaced(row));
    const ended = enrollments.some(({ endDate }) => endDate && from <= endDate && endDate < dayAfter);
    const stays = enrollments.some(
      ({ startDate, endDate }) => startDate <= dayAfter && (!endDate || dayAfter <= endDate),
    );
    const attended = marks.filter(came);
    const recentAbsences = marks.slice(-5).filter(({ status }) => status === "absent").length;
    const isNew = !ever.some((mark) => came(mark) && mark.date < from);
    const band = ochaBand(person.birthDate, to);
    return marks.length > 0 ? { ...person, marks, attended, recentAbsences, band, isNew, left: ended && !stays } : [];
  });
  const counted = everyone.filter(
    ({ marks, attended }) => attended.length >= minSessions && (markFigures(marks).rate ?? 0) >= minRate,
  );
  return { between, figures, everyone, counted, reached: counted.filter(({ attended }) => attended.length > 0) };
}

/** For the whole organization. */
export function recountStaff(rows, { from, to }) {
  const minuteOf = (time) => time.slice(0, 2) * 60 + Number(time.slice(3));
  const marks = rows.staffAttendance.filter(({ date }) => from <= date && date <= to);
  const days = Object.values(groupBy(marks, ({ date, staffId }) => date + staffId)).map((day) =>
    ["present", "leave", "absent"].find((wanted) => day.some(({ status }) => status === wanted)),
  );
  const count = (wanted) => days.filter((status) => status === wanted).length;
  return {
    staffIds: uniq(marks.map(({ staffId }) => staffId)),
    days: { present: count("present"), absent: count("absent"), leave: count("leave") },
    minutes: sumBy(marks, ({ checkIn, checkOut }) =>
      checkIn && checkOut ? minuteOf(checkOut) - minuteOf(checkIn) : 0,
    ),
  };
}
