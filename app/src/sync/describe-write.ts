import type { SheetInput } from "@rollbook/core/attendance/commands";
import type { WalkInInput } from "@rollbook/core/attendance/walk-in";
import { fullName } from "@rollbook/core/beneficiaries/person";
import type { SyncedCollection } from "@rollbook/core/commands/registry";
import { customValuesOf } from "@rollbook/core/custom-fields/values";
import type { ProblemDocument } from "@rollbook/core/problems/problem";
import type { StaffMark, StaffSheetInput } from "@rollbook/core/staff/attendance";
import type { DataStore, UnsentWrite } from "@rollbook/core/store/data-store";
import { savedAsNew } from "@rollbook/core/sync/targets";
import { partition, uniqBy } from "es-toolkit/array";
import { customFacts } from "../custom-fields/definitions";
import { nameOf } from "../data/labels";
import { formatDay, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { fieldMessage } from "../messages/problems";
import { describeMark, describeValue, fieldLabel, isLabelled } from "../records/describe-values";

type Write = Pick<UnsentWrite, "name" | "input">;
type Content = [label: string, value: string][];

export interface WriteDescription {
  title: string;
  /** What the write says, line by line, so that nothing typed is out of reach. */
  content: Content;
}

interface RecordWrite {
  id?: string;
  values?: { name?: string; firstName?: string; lastName?: string; fullName?: string };
}

function describeValues(store: DataStore, values: object = {}): Content {
  return Object.entries(values)
    .filter(([field, value]) => isLabelled(field) && value !== undefined)
    .map(([field, value]) => [fieldLabel(field), describeValue(store, field, value)] as [string, string])
    .concat(customFacts(store, customValuesOf(values)));
}

interface Batch {
  collection: SyncedCollection;
  records: { values: { groupId?: string; reason?: string } }[];
}

function describeBatch(store: DataStore, { collection, records }: Batch): WriteDescription {
  const { groupId, reason = "" } = records[0]?.values ?? {};
  // What the records share, such as their group and date, is said once.
  const content = uniqBy(
    records.flatMap(({ values }) => describeValues(store, values)),
    String,
  );
  if (collection === "closures") return { title: t("closures.closed", { reason }), content };
  const group = collection === "enrollments" && nameOf(store, "groups", groupId);
  return {
    title: group ? t("sync.writes.enroll", { name: group }) : t("sync.writes.batch", { count: records.length }),
    content,
  };
}

/** A long sheet shows only its first lines, and the absences are what its reader looks for. */
export function exceptionsFirst(records: SheetInput["records"]): SheetInput["records"] {
  return partition(records, ({ status }) => status !== "present").flat();
}

/** What a record that the store does not hold was going to be called. */
function typedName({ values }: RecordWrite): string | undefined {
  return (
    values?.name ??
    values?.fullName ??
    (values?.firstName && fullName({ firstName: values.firstName, lastName: values.lastName ?? "" }))
  );
}

/** `others` are the writes listed with it, which may be what creates a record that it names. */
export function describeWrite(store: DataStore, { name, input }: Write, others: Write[] = []): WriteDescription {
  const named = (collection: SyncedCollection, id: string | undefined): string =>
    nameOf(store, collection, id) ??
    [input, ...others.map((other) => other.input)].flatMap(
      (other) => ((other as RecordWrite).id === id && typedName(other as RecordWrite)) || [],
    )[0] ??
    t(collection === "sessions" ? "sync.writes.session" : "sync.writes.record");

  if (name === "attendance.save") {
    const { sessionId, records } = input as SheetInput;
    return {
      title: t("sync.writes.sheet", { name: named("sessions", sessionId) }),
      content: exceptionsFirst(records).map((record) => [
        named("beneficiaries", record.beneficiaryId),
        describeMark(record),
      ]),
    };
  }
  if (name === "staffAttendance.save") {
    const { centerId, date, records } = input as StaffSheetInput;
    return {
      title: t("sync.writes.staffSheet", { name: joinParts(nameOf(store, "centers", centerId), formatDay(date)) }),
      content: (records as StaffMark[]).map(({ staffId, status, checkIn, checkOut }) => [
        named("staff", staffId),
        joinParts(status && describeValue(store, "status", status), checkIn, checkOut),
      ]),
    };
  }
  if (name === "attendance.registerWalkIn") {
    const { sessionId, values } = input as WalkInInput;
    return {
      title: t("sync.writes.walkIn", { name: named("sessions", sessionId) }),
      content: describeValues(store, values),
    };
  }
  if (name === "records.saveBatch") return describeBatch(store, input as Batch);
  const [collection, verb] = name.split(".") as [SyncedCollection, "save"];
  const { id, values } = input as RecordWrite;
  const isNew = savedAsNew({ name, input }).length > 0;
  return {
    title: t(`sync.writes.${isNew ? "create" : verb}`, { name: named(collection, id) }),
    content: describeValues(store, values),
  };
}

export function describeProblem({ code, errors }: ProblemDocument): string {
  return (
    errors?.map((error) => joinParts(fieldLabel(error.field), fieldMessage(error))).join("\n") ?? t(`problems.${code}`)
  );
}
