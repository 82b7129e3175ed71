import type { ReportFilter } from "@rollbook/core/reports/attendance";

export type ReportRoutes = {
  reports: { [Field in keyof ReportFilter]?: string | undefined } | undefined;
};
