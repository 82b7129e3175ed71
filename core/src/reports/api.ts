import { type } from "../records/schema";
import type { OnlineApi } from "../sync/online-api";
import { attendanceReport, comparisonReport } from "./attendance";
import { peopleList, sessionList, staffDayList, staffReport } from "./lists";
import { printableReport } from "./printable";
import { type Asked, type EXPORT_FORMATS, parseQuery, type QueryName, takenBy } from "./queries";
import type { DayRange } from "./ranges";
import { reachReport, targetsReport } from "./reach";

export const REPLIES = {
  attendance: attendanceReport,
  comparison: comparisonReport,
  reach: reachReport,
  targets: targetsReport,
  staff: staffReport,
  "staff-days": staffDayList,
  sessions: sessionList,
  people: peopleList,
  printable: printableReport,
};

export type ReportName = keyof typeof REPLIES;
export type Reply<Name extends ReportName> = (typeof REPLIES)[Name]["infer"];
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const MEDIA_TYPES: Record<ExportFormat, string> = {
  zip: "application/zip",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};

/** From 0 to 1, or null if this server process is not making that export. */
export const exportProgress = type({ share: "number | null" });

export function exportName({ from, to }: DayRange, extension: ExportFormat | "pdf"): string {
  return `rollbook-${from}-to-${to}.${extension}`;
}

/** Refuses a bad value without asking the server. */
function queryFor<Name extends QueryName>(name: Name, asked: Asked<Name>): Asked<Name> {
  const query = takenBy(name, asked);
  parseQuery(name, query);
  return query;
}

export async function fetchReport<Name extends ReportName>(
  online: OnlineApi,
  name: Name,
  asked: Asked<Name>,
): Promise<Reply<Name>> {
  return online.call({ path: `/reports/${name}`, query: queryFor(name, asked), frame: REPLIES[name] });
}

export async function fetchExport(
  online: OnlineApi,
  asked: Asked<"export"> & { format: ExportFormat },
): Promise<Uint8Array<ArrayBuffer>> {
  const query = queryFor("export", asked);
  return online.call({
    path: "/reports/export",
    query,
    frame: type.instanceOf(Uint8Array),
    binary: MEDIA_TYPES[asked.format],
  });
}

export function fetchExportProgress(online: OnlineApi, ticket: string): Promise<typeof exportProgress.infer> {
  return online.call({ path: "/reports/export-progress", query: { ticket }, frame: exportProgress });
}
