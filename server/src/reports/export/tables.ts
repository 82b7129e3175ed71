import type { StaffReport } from "@rollbook/core/reports/lists";
import type { ReportQuery } from "@rollbook/core/reports/queries";
import { totalMarks } from "@rollbook/core/sessions/session";
import { sumBy } from "es-toolkit";
import type { Cell } from "../../exports/files/table";
import { findBreakdownFields } from "../breakdown";
import { meeting } from "../census";
import { lookUpNames, lookUpPeople } from "../names";
import { reportReach } from "../reach";
import type { Selection } from "../selection";
import { staffDaysIn } from "../staff";
import { columnsNamed, withoutNameColumns } from "./columns";
import { gatherFigures } from "./figures";
import { peopleTable } from "./people-table";
import { readByDate } from "./read-by-date";
import { sessionTables } from "./session-tables";
import { summaryTables } from "./summary-tables";
import type { ReportTable, Wording } from "./wording";

const REACH_BREAKDOWNS = ["project", "center", "activityType"] as const;

async function staffDaysTable(selection: Selection, staff: StaffReport): Promise<ReportTable> {
  const { reader } = selection;
  const fields = ["date", "centerId", "staffId", "status", "checkIn", "checkOut"] as const;
  const days = await readByDate(reader, "staffAttendance", staffDaysIn(selection), [...fields]);
  const centerIds = days.map(({ centerId }) => centerId);
  const centers = await lookUpNames(reader, "centers", centerIds);
  const names = new Map(staff.rows.map(({ staffId, fullName }) => [staffId, fullName]));
  function* rows(): Generator<Cell[]> {
    for (const { date, centerId, staffId, status, checkIn, checkOut } of days)
      yield [date, centers.get(centerId), staffId, names.get(staffId), status, checkIn, checkOut];
  }
  const columns = columnsNamed(["date", "center", "staffId", "fullName", "status", "checkIn", "checkOut"]);
  return { name: "staff_attendance", columns, rowCount: days.length, rows: rows() };
}

/** Reads all that an export needs from one snapshot, so its totals equal its rows and a slow download locks nothing. */
export async function gatherTables(
  selection: Selection,
  query: ReportQuery<"export">,
  t: Wording,
): Promise<ReportTable[]> {
  const { reader } = selection;
  const { figures, census } = await gatherFigures(selection, { ...query, unit: null, by: null });
  const { people } = census;
  const breakdowns = [];
  const fieldIds = (await findBreakdownFields(reader)).map(({ id }) => id);
  for (const by of [...REACH_BREAKDOWNS, ...fieldIds])
    breakdowns.push(await reportReach(selection, meeting(query, census), by));
  const ids = people.map(({ id }) => id);
  const names = await lookUpPeople(reader, ids);
  const tables = [
    ...summaryTables(figures, breakdowns, t),
    await peopleTable(reader, people, names, query),
    ...(await sessionTables(selection, names, sumBy(people, totalMarks))),
    await staffDaysTable(selection, figures.staff),
  ];
  return figures.about.withNames ? tables : tables.map(withoutNameColumns);
}
