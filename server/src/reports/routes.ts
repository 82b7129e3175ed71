import { can } from "@rollbook/core/access/permissions";
import { Problem } from "@rollbook/core/problems/problem";
import { attendanceReport, parseReportFilter, REPORT_FILTER } from "@rollbook/core/reports/attendance";
import { reachReport } from "@rollbook/core/reports/reach";
import type { FastifyInstance } from "fastify";
import { readAs } from "../access/caller";
import { documented, formSchema, jsonSchema } from "../http/openapi";
import { callerOf, queryOf } from "../http/route";
import type { Services } from "../services";
import { reportAttendance } from "./attendance";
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

export function reportRoutes(app: FastifyInstance, services: Services): void {
  for (const { name, summary, schema, compute } of REPORTS) {
    const documentation = documented(() => ({ summary, query: formSchema(REPORT_FILTER), reply: jsonSchema(schema) }));
    app.get(`/orgs/:org/reports/${name}`, documentation, async (request) => {
      const { reader } = await readAs(services, await callerOf(services, request));
      if (!can(reader.actor.member, "reports.browse")) throw new Problem("forbidden");
      const filter = parseReportFilter(queryOf(request));
      return services.database.report(async (sql): Promise<object> => {
        const snapshot = reader.on(sql);
        return compute(snapshot, await select(snapshot, filter));
      });
    });
  }
}
