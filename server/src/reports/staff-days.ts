import { all, EVERYTHING, is } from "@rollbook/core/records/filter";
import type { StaffDayList } from "@rollbook/core/reports/lists";
import type { ReportQuery } from "@rollbook/core/reports/queries";
import { lookUp, lookUpNames } from "./names";
import { readPage } from "./page";
import type { Selection } from "./selection";
import { staffDaysIn } from "./staff";

/** The marks behind the staff's days and hours, the latest first. A day at two centers has a row for each. */
export async function listStaffDays(selection: Selection, query: ReportQuery<"staff-days">): Promise<StaffDayList> {
  const { reader, from, to } = selection;
  const { staffId, page } = query;
  const filter = all(staffDaysIn(selection), staffId ? is("staffId", staffId) : EVERYTHING);
  const { total, rows: days } = await readPage(reader, "staffAttendance", filter, ["date"], page);
  const staff = await lookUp(
    reader,
    "staff",
    days.map((day) => day.staffId),
    ({ fullName }) => fullName,
  );
  const centers = await lookUpNames(
    reader,
    "centers",
    days.map((day) => day.centerId),
  );
  const rows = days.map(({ id, date, status = null, checkIn = null, checkOut = null, ...day }) => ({
    ...{ id, date, status, checkIn, checkOut },
    fullName: staff.get(day.staffId) ?? null,
    center: centers.get(day.centerId) ?? null,
  }));
  return { from, to, total, page, rows };
}
