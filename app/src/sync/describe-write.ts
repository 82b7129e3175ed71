import type { SheetInput } from "@rollbook/core/attendance/commands";
import type { SyncedCollection } from "@rollbook/core/commands/registry";
import { writableKinds } from "@rollbook/core/records/collections";
import type { StaffMark, StaffSheetInput } from "@rollbook/core/staff/attendance";
import type { DataStore, UnsentWrite } from "@rollbook/core/store/data-store";
import { nameOf, namesOf } from "../data/labels";
import { en } from "../messages/en";
import { formatDay, joinParts } from "../messages/format";
import { t } from "../messages/i18n";

export interface WriteDescription {
  title: string;
  /** What the write says, line by line, so that nothing typed is out of reach. */
  content: [label: string, value: string][];
}

export function fieldLabel(field: string): string {
  return field in en.fields ? t(`fields.${field as keyof typeof en.fields}`) : field;
}

function describeValues(store: DataStore, collection: SyncedCollection, values: object): WriteDescription["content"] {
  const kinds = writableKinds(collection);
  return Object.entries(values).map(([field, value]) => {
    const referenced = kinds[field]?.references as SyncedCollection | undefined;
    const text = typeof value === "boolean" ? t(value ? "sync.yes" : "sync.no") : String(value ?? "");
    return [fieldLabel(field), (referenced ? namesOf(store, referenced, [value].flat()) : text) || t("common.notSet")];
  });
}

export function describeWrite(store: DataStore, { name, input }: UnsentWrite): WriteDescription {
  const unknown = t("sync.writes.record");
  if (name === "attendance.save") {
    const { sessionId, records } = input as SheetInput;
    return {
      title: t("sync.writes.sheet", { name: nameOf(store, "sessions", sessionId) ?? unknown }),
      content: records.map(({ beneficiaryId, status, note }) => [
        nameOf(store, "beneficiaries", beneficiaryId) ?? unknown,
        joinParts(status ? t(`attendance.statuses.${status}`) : t("attendance.unmarked"), note),
      ]),
    };
  }
  if (name === "staffAttendance.save") {
    const { centerId, date, records } = input as StaffSheetInput;
    return {
      title: t("sync.writes.staffSheet", { name: joinParts(nameOf(store, "centers", centerId), formatDay(date)) }),
      content: (records as StaffMark[]).map(({ staffId, status, checkIn, checkOut }) => [
        nameOf(store, "staff", staffId) ?? unknown,
        joinParts(status && t(`staff.statuses.${status}`), checkIn, checkOut),
      ]),
    };
  }
  if (name === "records.saveBatch")
    return { title: t("sync.writes.batch", { count: (input as { records: unknown[] }).records.length }), content: [] };
  const [collection, verb] = name.split(".") as [
    SyncedCollection,
    "save" | "delete" | "cancel" | "restore" | "end" | "setPhoto",
  ];
  const { id, values = {} } = input as { id: string; values?: { name?: string; firstName?: string } };
  const recordName = nameOf(store, collection, id) ?? values.name ?? values.firstName ?? unknown;
  return { title: t(`sync.writes.${verb}`, { name: recordName }), content: describeValues(store, collection, values) };
}
