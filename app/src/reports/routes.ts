import type { Asked } from "@rollbook/core/reports/queries";

/** What the report is of: its dates and its place. */
export type Filters = Asked<"staff">;

/** Everything that is chosen on the Reports screen, so that its URL can be kept or sent. */
export type ReportParams = Asked<"printable"> & { [Name in "tab" | "compare" | "order" | "page"]?: string | undefined };

export type ReportRoutes = {
  reports: ReportParams | undefined;
  "reports.people": Asked<"people">;
  "reports.sessions": Asked<"sessions">;
  "reports.staffDays": Asked<"staff-days">;
  "reports.atRisk": Filters;
};
