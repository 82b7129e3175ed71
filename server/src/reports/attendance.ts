import { type AttendanceReport, figuresOf } from "@rollbook/core/reports/attendance";
import type { ReportQuery } from "@rollbook/core/reports/queries";
import { previousRange } from "@rollbook/core/reports/ranges";
import { trendOf } from "@rollbook/core/reports/trend";
import { findAtRisk } from "./at-risk";
import { pagesIn, type Selection } from "./selection";
import { countStaffDays } from "./staff";
import { meanwhile, together } from "./together";
import { totalsByDay } from "./totals";

/** A caller that makes the staff's report anyway passes it on. */
export async function reportAttendance(
  selection: Selection,
  { unit }: Pick<ReportQuery<"attendance">, "unit">,
  staffReport?: Promise<AttendanceReport["staff"]>,
): Promise<AttendanceReport> {
  const { from, to } = selection;
  const before = previousRange(selection);
  const pages = await pagesIn(selection);
  const [days, daysBefore, { present, absent, leave }, atRisk] = await together([
    totalsByDay(selection),
    totalsByDay({ ...selection, ...before }),
    staffReport ?? countStaffDays(selection),
    meanwhile(() => findAtRisk(selection, pages)),
  ]);
  return {
    from,
    to,
    ...figuresOf(days),
    previous: { ...before, ...figuresOf(daysBefore) },
    trend: trendOf({ from, to, days }, { ...before, days: daysBefore }, unit),
    staff: { present, absent, leave },
    atRisk,
  };
}
