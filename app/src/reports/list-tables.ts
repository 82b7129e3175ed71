import { fullName } from "@rollbook/core/beneficiaries/person";
import { type MarkStatus, STAFF_STATUSES } from "@rollbook/core/records/choices";
import { hoursOf, type PeopleList, type SessionList, type StaffReport } from "@rollbook/core/reports/lists";
import type { MarkCounts } from "@rollbook/core/sessions/session";
import type { Table } from "../kit/figure-table";
import { formatDay, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { type Cell, countCell, rateCell } from "./cells";
import { type Link, pinned, toSessions } from "./links";
import type { Filters } from "./routes";
import { ageText, genderName } from "./wording";

const STATUSES: MarkStatus[] = ["present", "late", "absent", "excused"];
const statusName = (status: MarkStatus): string => t(`attendance.statuses.${status}`);
const markColumns = (): string[] => [t("reports.columns.rate"), ...STATUSES.map(statusName)];

function markCells(counts: MarkCounts & { rate: number | null }): Cell[] {
  return [rateCell(counts.rate), ...STATUSES.map((status) => countCell(counts[status]))];
}

export function peopleTable(list: PeopleList, filters: Filters): Table<Link> {
  const rows = list.rows.map(({ beneficiaryId, code, gender, band, ...person }) => ({
    key: beneficiaryId,
    label: fullName(person),
    detail: joinParts(code, gender && genderName(gender), band && ageText(band)),
    link: toSessions({ ...pinned(filters, list), beneficiaryId }),
    cells: markCells(person),
  }));
  return { title: t("reports.lists.marked"), subject: t("reports.person"), columns: markColumns(), rows };
}

/** Held sessions have their counts, or one person's mark. The others have nothing to count. */
export function sessionTable({ person, rows }: SessionList, title: string, held: boolean): Table<Link> {
  const markOf = (counts: MarkCounts): Cell[] =>
    STATUSES.filter((status) => counts[status] > 0).map((status) => ({ text: statusName(status) }));
  const [columns, cellsOf] = person ? [[t("reports.mark")], markOf] : [markColumns(), markCells];
  return {
    title,
    subject: t("reports.session"),
    columns: held ? columns : [],
    rows: rows.map((row) => ({
      key: row.sessionId,
      label: joinParts(formatDay(row.date), row.startTime),
      detail: joinParts(row.activity, row.group, row.center),
      link: { screen: "sessions.show", params: { id: row.sessionId } },
      cells: held ? cellsOf(row) : [],
    })),
  };
}

export function staffTable(report: StaffReport, opensStaff: boolean): Table<Link> {
  const cellsOf = (time: StaffReport | StaffReport["rows"][number]): Cell[] => [
    ...STAFF_STATUSES.map((status) => countCell(time[status])),
    countCell(hoursOf(time.minutes)),
  ];
  const rows = report.rows.map((row) => ({
    key: row.staffId,
    label: row.fullName ?? t("common.notSet"),
    link: opensStaff && row.fullName ? ({ screen: "staff.show", params: { id: row.staffId } } as const) : undefined,
    cells: cellsOf(row),
  }));
  return {
    title: t("reports.staffTime"),
    subject: t("reports.staffMember"),
    columns: [...STAFF_STATUSES.map((status) => t(`staff.statuses.${status}`)), t("reports.columns.hours")],
    rows: [{ key: "", label: t("reports.columns.total"), isTotal: true, cells: cellsOf(report) }, ...rows],
  };
}
