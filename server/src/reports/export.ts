import { Readable } from "node:stream";
import type { EntityName, Visible } from "@rollbook/core/records/entities";
import { all, is, isIn, type Where } from "@rollbook/core/records/filter";
import { compact, groupBy, keyBy, sortBy, uniq } from "es-toolkit";
import { sql } from "kysely";
import type { ScopedReader } from "../access/scoped-reader";
import type { Query } from "../database/sql-rows";

/** Reads off the main thread, one page at a time, so that a slow download holds up no other report. */
export type ReadPage = <Result>(read: (reader: ScopedReader) => Promise<Result>) => Promise<Result>;

type Line = (string | null | undefined)[];
type Dated = "sessions" | "staffAttendance";

const PAGE_ROWS = 200;
const ATTENDANCE_HEADER = [
  "date",
  "startTime",
  "endTime",
  "project",
  "center",
  "group",
  "activity",
  "sessionId",
  "code",
  "firstName",
  "lastName",
  "status",
];
const STAFF_HEADER = ["date", "center", "staffId", "fullName", "status", "checkIn", "checkOut"];

async function byId<E extends EntityName>(
  reader: ScopedReader,
  entity: E,
  ids: (string | null)[],
): Promise<Record<string, Visible<E> | undefined>> {
  return keyBy(await reader.find(entity, isIn("id", uniq(compact(ids)))), (row) => row.id);
}

async function attendanceLines(reader: ScopedReader, sessions: Visible<"sessions">[]): Promise<Line[]> {
  const marks = await reader.find(
    "attendance",
    isIn(
      "sessionId",
      sessions.map(({ id }) => id),
    ),
  );
  const people = await byId(
    reader,
    "beneficiaries",
    marks.map((mark) => mark.beneficiaryId),
  );
  const projects = await byId(
    reader,
    "projects",
    sessions.map((session) => session.projectId),
  );
  const centers = await byId(
    reader,
    "centers",
    sessions.map((session) => session.centerId),
  );
  const groups = await byId(
    reader,
    "groups",
    sessions.map((session) => session.groupId),
  );
  const activities = await byId(
    reader,
    "activities",
    sessions.map((session) => session.activityId),
  );
  const sheets = groupBy(sortBy(marks, [(mark) => people[mark.beneficiaryId]?.code]), (mark) => mark.sessionId);
  return sessions.flatMap(({ id, date, startTime, endTime, projectId, centerId, groupId, activityId }) => {
    const place = [projects[projectId], centers[centerId], groups[groupId ?? ""], activities[activityId]].map(
      (row) => row?.name,
    );
    return (sheets[id] ?? []).map(({ beneficiaryId, status }) => {
      const person = people[beneficiaryId];
      return [date, startTime, endTime, ...place, id, person?.code, person?.firstName, person?.lastName, status];
    });
  });
}

async function staffLines(reader: ScopedReader, days: Visible<"staffAttendance">[]): Promise<Line[]> {
  const staff = await byId(
    reader,
    "staff",
    days.map((day) => day.staffId),
  );
  const centers = await byId(
    reader,
    "centers",
    days.map((day) => day.centerId),
  );
  return days.map(({ date, centerId, staffId, status, checkIn, checkOut }) => [
    date,
    centers[centerId]?.name,
    staffId,
    staff[staffId]?.fullName,
    status,
    checkIn,
    checkOut,
  ]);
}

async function* csvFile<E extends Dated>(
  readPage: ReadPage,
  header: string[],
  [entity, filter]: [E, Where<E>],
  toLines: (reader: ScopedReader, rows: Visible<E>[]) => Promise<Line[]>,
): AsyncGenerator<Buffer> {
  const { default: Papa } = await import("papaparse");
  // The library's own pattern misses a formula that goes on over several lines.
  const csv = (lines: Line[]): string => `${Papa.unparse(lines, { escapeFormulae: /^\s*[=+\-@]|^[\t\r]/ })}\r\n`;
  // Without the byte-order mark, Excel garbles every name that is not ASCII.
  yield Buffer.from(`\ufeff${csv([header])}`);
  let last: Visible<Dated> | undefined;
  do {
    const after = last && sql<boolean>`(date, id) > (${last.date}, ${last.id})`;
    const refine = (query: Query): Query =>
      (after ? query.where(after) : query).orderBy("date").orderBy("id").limit(PAGE_ROWS);
    const lines = await readPage(async (reader) => {
      const rows = await reader.find(entity, filter, { refine });
      last = rows.at(-1) as Visible<Dated> | undefined;
      return toLines(reader, rows);
    });
    if (lines.length > 0) yield Buffer.from(csv(lines));
  } while (last);
}

/** A zip of the rows behind a report, without personal details. Both files are in it even when empty. */
export async function exportZip(
  readPage: ReadPage,
  sessions: Where<"sessions">,
  staffDays: Where<"staffAttendance">,
): Promise<Readable> {
  const { default: JSZip } = await import("jszip");
  const held = all(sessions, is("status", "held"));
  const stream = (file: AsyncGenerator<Buffer>): Readable => Readable.from(file, { objectMode: false });
  const zip = new JSZip()
    .file("attendance.csv", stream(csvFile(readPage, ATTENDANCE_HEADER, ["sessions", held], attendanceLines)))
    .file("staff_attendance.csv", stream(csvFile(readPage, STAFF_HEADER, ["staffAttendance", staffDays], staffLines)));
  return new Readable().wrap(
    zip.generateNodeStream({ streamFiles: true, compression: "DEFLATE", compressionOptions: { level: 1 } }),
  );
}
