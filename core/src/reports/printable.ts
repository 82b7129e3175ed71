import { type } from "../records/schema";
import { attendanceReport, comparisonReport } from "./attendance";
import { staffReport } from "./lists";
import { reachReport, targetsReport } from "./reach";

/** What every export says about itself. */
export const provenance = type({
  organization: "string",
  project: "string | null",
  center: "string | null",
  group: "string | null",
  minRate: "number | null",
  minSessions: "number | null",
  withNames: "boolean",
  /** False when the figures cover only the scope of whoever made them. */
  wholeOrganization: "boolean",
  madeOn: "string",
  madeAt: "string",
  timeZone: "string",
});

/** All the figures of one moment. */
export const printableReport = type({
  about: provenance,
  attendance: attendanceReport,
  comparisons: comparisonReport.array(),
  reach: reachReport,
  targets: targetsReport,
  staff: staffReport,
});

export type Provenance = typeof provenance.infer;
export type PrintableReport = typeof printableReport.infer;
