import { markList, type SheetInput } from "@rollbook/core/attendance/commands";
import { personMarks, toPersonMarks } from "@rollbook/core/attendance/person-marks";
import { rollFilter, sheetLines } from "@rollbook/core/attendance/sheet";
import { MARK_STATUSES } from "@rollbook/core/records/choices";
import { joinedId, type Visible } from "@rollbook/core/records/entities";
import { EVERYTHING, is, isIn } from "@rollbook/core/records/filter";
import { asObject } from "@rollbook/core/records/parse-fields";
import { pick } from "es-toolkit";
import type { FastifyInstance } from "fastify";
import { readAs } from "../access/caller";
import type { ScopedReader } from "../access/scoped-reader";
import { type Writer, writeAs } from "../commands/write";
import { documented, jsonSchema, listOf, objectOf, TEXT } from "../http/openapi";
import { callerOf, recordId } from "../http/route";
import type { Services } from "../services";

const TEXT_OR_NULL = { type: ["string", "null"] };
const LINE = objectOf(
  {
    ...{ id: TEXT, beneficiaryId: TEXT, code: TEXT, firstName: TEXT, lastName: TEXT },
    status: { enum: [...MARK_STATUSES, null] },
    ...{ note: TEXT_OR_NULL, recordedBy: TEXT_OR_NULL, recordedAt: TEXT_OR_NULL, syncedLate: { type: "boolean" } },
  },
  ["id", "beneficiaryId", "status"],
);
const SHEET = objectOf({
  sessionId: TEXT,
  status: TEXT,
  projectId: TEXT,
  centerId: TEXT,
  groupId: TEXT_OR_NULL,
  records: listOf(LINE),
});

/** Everyone on a session's roll or marked in it, with only the fields that every mask shows. */
async function peopleOn(reader: ScopedReader, session: Visible<"sessions">): Promise<Visible<"beneficiaries">[]> {
  const marked = reader.from("attendance", is("sessionId", session.id)).select("beneficiaryId");
  const enrolled = reader.from("enrollments", rollFilter(session)).select("beneficiaryId");
  const people = await reader
    .from("beneficiaries", EVERYTHING, "probe")
    .where("id", "in", marked.unionAll(enrolled))
    .select(["id", "code", "firstName", "lastName", "deleted"])
    .execute();
  return people.map((person) => ({ ...person, deleted: Boolean(person.deleted) }) as Visible<"beneficiaries">);
}

async function readSheet(reader: ScopedReader, sessionId: string): Promise<object> {
  const [session, marks] = await Promise.all([
    reader.get("sessions", sessionId),
    reader.find("attendance", is("sessionId", sessionId)),
  ]);
  const people = await peopleOn(reader, session);
  const records = sheetLines(people, marks).map(({ person, mark }) => ({
    id: joinedId(sessionId, person.id),
    beneficiaryId: person.id,
    ...pick(person, ["code", "firstName", "lastName"]),
    ...(mark ? pick(mark, ["status", "note", "recordedBy", "recordedAt", "syncedLate"]) : { status: null }),
  }));
  return { sessionId, ...pick(session, ["status", "projectId", "centerId", "groupId"]), records };
}

export function attendanceRoutes(app: FastifyInstance, services: Services): void {
  const path = "/orgs/:org/sessions/:id/attendance";

  app.get(
    path,
    documented(() => ({ summary: "Read a whole sheet", reply: SHEET })),
    async (request) => {
      const { reader } = await readAs(services, await callerOf(services, request));
      return readSheet(reader, recordId(request));
    },
  );

  const ofPerson = documented(() => ({ summary: "A person's marks in held sessions", reply: jsonSchema(personMarks) }));
  app.get("/orgs/:org/beneficiaries/:id/attendance", ofPerson, async (request) => {
    const { reader } = await readAs(services, await callerOf(services, request));
    const { id } = await reader.get("beneficiaries", recordId(request));
    const marks = await reader.find("attendance", is("beneficiaryId", id));
    return {
      items: toPersonMarks(
        marks,
        await reader.find(
          "sessions",
          isIn(
            "id",
            marks.map((mark) => mark.sessionId),
          ),
        ),
      ),
    };
  });

  const saving = documented(() => ({
    summary: "Save marks, all or none",
    body: objectOf({ records: jsonSchema(markList) }),
    reply: SHEET,
  }));
  // The app saves through the queue, so this small reply rarely crosses a slow network.
  app.put(path, { ...saving, compress: false }, async (request) => {
    const caller = await callerOf(services, request);
    const input = { ...asObject(request.body), sessionId: recordId(request) } as SheetInput;
    const save = ({ run, reader }: Writer): Promise<ScopedReader> => run("attendance.save", input).then(() => reader);
    const reader = await writeAs(services, caller, save, input.sessionId);
    // Read after the commit, so that other writes do not wait for it.
    return readSheet(reader.on(services.database.sql), input.sessionId);
  });
}
