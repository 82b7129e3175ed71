import { fetchAttendanceReport } from "@rollbook/core/reports/api";
import { type AttendanceReport, parseReportFilter, type ReportFilter } from "@rollbook/core/reports/attendance";
import type { OnlineApi } from "@rollbook/core/sync/online-api";
import { type Answer, useAnswer } from "../data/use-online";

async function fetchReport(online: OnlineApi, filter: Partial<ReportFilter>): Promise<AttendanceReport> {
  return fetchAttendanceReport(online, parseReportFilter(filter));
}

export function useReport(filter: Partial<ReportFilter>): Answer<AttendanceReport> {
  return useAnswer(fetchReport, filter);
}
