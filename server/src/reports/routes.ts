import { can } from "@rollbook/core/access/permissions";
import { Problem } from "@rollbook/core/problems/problem";
import {
  attendanceReport,
  parseReportFilter,
  REPORT_FILTER,
  type ReportFilter,
} from "@rollbook/core/reports/attendance";
import { reachReport } from "@rollbook/core/reports/reach";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { readAs } from "../access/caller";
import { documented, formSchema, jsonSchema } from "../http/openapi";
import { callerOf, queryOf } from "../http/route";
import type { Services } from "../services";
import { reportAttendance } from "./attendance";
import { exportZip, type ReadPage } from "./export";
import { reportReach } from "./reach";
import { select } from "./selection";

const REPORTS = [
  {
    name: "attendance",
    summary: "Attendance rate, sessions and people at risk",
    schema: attendanceReport,
    compute: reportAttendance,
  },
  { name: "reach", summary: "People reached, by gender and age band", schema: reachReport, compute: reportReach },
];

async function reportReader(
  services: Services,
  request: FastifyRequest,
): Promise<{ read: ReadPage; filter: ReportFilter }> {
  const { reader } = await readAs(services, await callerOf(services, request));
  if (!can(reader.actor.member, "reports.browse")) throw new Problem("forbidden");
  return {
    filter: parseReportFilter(queryOf(request)),
    read: (work) => services.database.report((sql) => work(reader.on(sql))),
  };
}

export function reportRoutes(app: FastifyInstance, services: Services): void {
  for (const { name, summary, schema, compute } of REPORTS) {
    const documentation = documented(() => ({ summary, query: formSchema(REPORT_FILTER), reply: jsonSchema(schema) }));
    app.get(`/orgs/:org/reports/${name}`, documentation, async (request) => {
      const { read, filter } = await reportReader(services, request);
      return read(async (reader): Promise<object> => compute(reader, await select(reader, filter)));
    });
  }

  const zip = { content: { "application/zip": { schema: { type: "string", format: "binary" } } } };
  const exporting = documented(() => ({
    summary: "The rows behind a report, as a zip of CSV files",
    query: formSchema(REPORT_FILTER),
    reply: zip,
  }));
  app.get("/orgs/:org/reports/export", exporting, async (request, reply) => {
    const { read, filter } = await reportReader(services, request);
    const { from, to, sessions, staffDays } = await read((reader) => select(reader, filter));
    reply.type("application/zip").header("content-disposition", `attachment; filename="rollbook-${from}-to-${to}.zip"`);
    return reply.send(await exportZip(read, sessions, staffDays));
  });
}
