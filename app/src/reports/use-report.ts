import { type AttendanceReport, parseReportFilter, type ReportFilter } from "@rollbook/core/reports/attendance";
import type { OnlineApi } from "@rollbook/core/sync/online-api";
import { type Answer, useAnswer } from "../data/use-online";

async function fetchReport(online: OnlineApi, filter: Partial<ReportFilter>): Promise<AttendanceReport> {
  return online.attendanceReport(parseReportFilter(filter));
}

export function useReport(filter: Partial<ReportFilter>): Answer<AttendanceReport> {
  return useAnswer(fetchReport, filter);
}
