import { type AttendanceReport, figuresOf } from "@rollbook/core/reports/attendance";
import type { ReportQuery } from "@rollbook/core/reports/queries";
import { previousRange } from "@rollbook/core/reports/ranges";
import { trendOf } from "@rollbook/core/reports/trend";
import { findAtRisk } from "./at-risk";
import { meanwhile } from "./meanwhile";
import { pagesIn, type Selection } from "./selection";
import { countStaffDays } from "./staff";
import { totalsByDay } from "./totals";

export async function reportAttendance(
  selection: Selection,
  { unit }: Pick<ReportQuery<"attendance">, "unit">,
): Promise<AttendanceReport> {
  const { from, to } = selection;
  const before = previousRange(selection);
  const days = await totalsByDay(selection);
  const daysBefore = await totalsByDay({ ...selection, ...before });
  const pages = await pagesIn(selection);
  const [staff, atRisk] = await meanwhile(countStaffDays(selection), () => findAtRisk(selection, pages));
  return {
    from,
    to,
    ...figuresOf(days),
    previous: { ...before, ...figuresOf(daysBefore) },
    trend: trendOf({ from, to, days }, { ...before, days: daysBefore }, unit),
    staff,
    atRisk,
  };
}
