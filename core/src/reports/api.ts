import { type } from "../records/schema";
import type { OnlineApi } from "../sync/online-api";
import { type AttendanceReport, attendanceReport, type ReportFilter } from "./attendance";

export function fetchAttendanceReport(online: OnlineApi, query: Partial<ReportFilter>): Promise<AttendanceReport> {
  return online.call({ path: "/reports/attendance", query, frame: attendanceReport });
}

export function fetchExport(online: OnlineApi, query: Partial<ReportFilter>): Promise<Uint8Array<ArrayBuffer>> {
  return online.call({ path: "/reports/export", query, frame: type.instanceOf(Uint8Array), binary: "application/zip" });
}
