import { REPLIES, type Reply, type ReportName } from "@rollbook/core/reports/api";
import { QUERIES, type ReportQuery } from "@rollbook/core/reports/queries";
import type { FastifyInstance } from "fastify";
import { documented, formSchema, jsonSchema } from "../http/openapi";
import type { Services } from "../services";
import { reportAttendance } from "./attendance";
import { meeting, takeCensus } from "./census";
import { reportComparison } from "./comparison";
import { exportRoutes } from "./export/routes";
import { listPeople } from "./people";
import { reportReach } from "./reach";
import { openReport } from "./request";
import type { Selection } from "./selection";
import { listSessions } from "./sessions";
import { reportStaff } from "./staff";
import { listStaffDays } from "./staff-days";
import { reportTargets } from "./targets";

export function reportRoutes(app: FastifyInstance, services: Services): void {
  function serve<Name extends ReportName>(
    name: Name,
    summary: string,
    compute: (selection: Selection, query: ReportQuery<Name>) => Promise<Reply<Name>>,
  ): void {
    const documentation = documented(() => ({
      summary,
      query: formSchema(QUERIES[name]),
      reply: jsonSchema(REPLIES[name]),
    }));
    app.get(`/orgs/:org/reports/${name}`, documentation, async (request): Promise<object> => {
      const { read, query } = await openReport(services, request, name);
      return read((selection) => compute(selection, query));
    });
  }

  serve("attendance", "Attendance rate, its trend, and people at risk", reportAttendance);
  serve("comparison", "Attendance by center, group, project or gender", reportComparison);
  serve("reach", "People reached, by gender and age band", async (selection, query) =>
    reportReach(selection, meeting(query, await takeCensus(selection, query.bands)), query.by),
  );
  serve("targets", "Each project's progress against its targets", reportTargets);
  serve("staff", "Days and time worked by each staff member", reportStaff);
  serve("staff-days", "A page of the marks behind the staff's days and time", listStaffDays);
  serve("people", "A page of the people behind a figure", listPeople);
  serve("sessions", "A page of the sessions behind a figure", listSessions);
  exportRoutes(app, services);
}
