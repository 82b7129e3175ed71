import { requirePermission } from "@rollbook/core/access/permissions";
import { day } from "@rollbook/core/records/field";
import { all, is } from "@rollbook/core/records/filter";
import { asObject, parseFields } from "@rollbook/core/records/parse-fields";
import { STAFF_MARK, type StaffSheetInput } from "@rollbook/core/staff/attendance";
import { pick } from "es-toolkit";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { readAs } from "../access/caller";
import type { ScopedReader } from "../access/scoped-reader";
import { writeAs } from "../commands/write";
import { documented, formSchema, listOf, objectOf } from "../http/openapi";
import { callerOf, recordId } from "../http/route";
import type { Services } from "../services";

type Place = Omit<StaffSheetInput, "records">;

function placeOf(request: FastifyRequest): Place {
  return { centerId: recordId(request), ...parseFields({ date: day }, { date: (request.params as Place).date }) };
}

async function readStaffSheet(reader: ScopedReader, { centerId, date }: Place): Promise<object> {
  requirePermission(reader.actor.member, "staffAttendance.browse");
  await reader.get("centers", centerId);
  const rows = await reader.find("staffAttendance", all(is("centerId", centerId), is("date", date)));
  return { centerId, date, records: rows.map((row) => pick(row, ["staffId", "status", "checkIn", "checkOut"])) };
}

export function staffAttendanceRoutes(app: FastifyInstance, services: Services): void {
  const path = "/orgs/:org/centers/:id/staff-attendance/:date";
  const sheet = (): object => objectOf({ records: listOf(formSchema(STAFF_MARK)) });

  app.get(
    path,
    documented(() => ({ summary: "Read a center's staff attendance for a day", reply: sheet() })),
    async (request) => {
      const { reader } = await readAs(services, await callerOf(services, request));
      return readStaffSheet(reader, placeOf(request));
    },
  );

  app.put(
    path,
    documented(() => ({ summary: "Save staff attendance, all or none", body: sheet(), reply: sheet() })),
    async (request) =>
      writeAs(services, await callerOf(services, request), async ({ run, reader }) => {
        const place = placeOf(request);
        await run("staffAttendance.save", { ...asObject(request.body), ...place } as StaffSheetInput);
        return readStaffSheet(reader, place);
      }),
  );
}
