import { fullName } from "@rollbook/core/beneficiaries/person";
import { type MarkStatus, STAFF_STATUSES } from "@rollbook/core/records/choices";
import {
  hoursOf,
  type PeopleList,
  type SessionList,
  type StaffDayList,
  type StaffReport,
} from "@rollbook/core/reports/lists";
import type { MarkCounts } from "@rollbook/core/sessions/session";
import type { Table, TableRow } from "../kit/table-layout";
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

export function staffTable(report: StaffReport, filters: Filters): Table<Link> {
  const rowOf = (label: string, time: StaffReport | StaffReport["rows"][number], staffId?: string): TableRow<Link> => ({
    key: staffId ?? "",
    label,
    isTotal: !staffId,
    link: { screen: "reports.staffDays", params: { ...pinned(filters, report), staffId } },
    cells: [...STAFF_STATUSES.map((status) => countCell(time[status])), countCell(hoursOf(time.minutes))],
  });
  return {
    title: t("reports.staffTime"),
    subject: t("reports.staffMember"),
    columns: [...STAFF_STATUSES.map((status) => t(`staff.statuses.${status}`)), t("reports.columns.hours")],
    rows: [
      rowOf(t("reports.columns.total"), report),
      ...report.rows.map((row) => rowOf(row.fullName ?? t("common.notSet"), row, row.staffId)),
    ],
  };
}

export function staffDayTable({ rows }: StaffDayList): Table<Link> {
  return {
    title: t("staffAttendance.title"),
    subject: t("fields.date"),
    columns: [t("fields.status"), t("fields.checkIn"), t("fields.checkOut")],
    rows: rows.map(({ id, date, fullName: name, center, status, checkIn, checkOut }) => ({
      key: id,
      label: formatDay(date),
      detail: joinParts(name, center),
      cells: [status && t(`staff.statuses.${status}`), checkIn, checkOut].map((text) => ({
        text: text ?? t("common.notSet"),
      })),
    })),
  };
}
