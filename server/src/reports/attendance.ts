import { setImmediate as nextTurn } from "node:timers/promises";
import { type AttendanceReport, figuresOf } from "@rollbook/core/reports/attendance";
import type { ReportQuery } from "@rollbook/core/reports/queries";
import { previousRange } from "@rollbook/core/reports/ranges";
import { trendOf } from "@rollbook/core/reports/trend";
import { findAtRisk } from "./at-risk";
import { pagesIn, type Selection } from "./selection";
import { countStaffDays } from "./staff";
import { totalsBy } from "./totals";

export async function reportAttendance(
  selection: Selection,
  { unit }: Pick<ReportQuery<"attendance">, "unit">,
): Promise<AttendanceReport> {
  const { from, to } = selection;
  const before = previousRange(selection);
  const days = await totalsBy("date", selection);
  const daysBefore = await totalsBy("date", { ...selection, ...before });
  const pages = await pagesIn(selection);
  // This thread goes through the marks once the database has begun on the staff.
  const [staff, atRisk] = await Promise.all([
    countStaffDays(selection),
    nextTurn().then(() => findAtRisk(selection, pages)),
  ]);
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
