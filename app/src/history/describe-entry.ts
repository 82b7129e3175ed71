import type { SheetAudit } from "@rollbook/core/attendance/commands";
import type { CustomValues } from "@rollbook/core/custom-fields/values";
import type { HistoryEntry } from "@rollbook/core/history/api";
import type { AnyRow, EntityName, Member } from "@rollbook/core/records/entities";
import type { DataStore } from "@rollbook/core/store/data-store";
import { sortBy } from "es-toolkit/array";
import { customFieldsIn, describeCustomValue } from "../custom-fields/definitions";
import { nameOf } from "../data/labels";
import { formatInstant, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { describeMark, describeValue, fieldLabel, isLabelled } from "../records/describe-values";
import type { WriteDescription } from "../sync/describe-write";

/** Rows that belong to the record on the page, each with the field that names its other end. */
const OTHER_ENDS: Partial<Record<HistoryEntry["entity"], string>> = {
  enrollments: "groupId",
  projectCenters: "centerId",
  groupTeachers: "staffId",
  staffCenters: "centerId",
  staffAttendance: "date",
};
const IMPLIED = ["projectId", "centerId", "groupId", "staffId", "beneficiaryId", "date"];
/** Changes that are told as a deed, and not field by field. */
const DEEDS = ["erased", "resetCodeIssued", "signedOut", "declinedWrite"] as const;
/** Beyond this, the time between making and arriving is worth telling. */
const QUEUED_MS = 5 * 60_000;

export function describeAuthorship(store: DataStore, { author, approver, madeAt, at }: HistoryEntry): string {
  const when = formatInstant(at, store);
  const arrived = Date.parse(at) - Date.parse(madeAt) > QUEUED_MS && t("history.arrived", { when });
  return joinParts(
    author,
    formatInstant(madeAt, store),
    approver ? t("history.approved", { name: approver, when }) : arrived,
  );
}

function describeSheet(store: DataStore, { changes }: HistoryEntry): WriteDescription["content"] {
  const marks = sortBy(Object.entries(changes as SheetAudit), [
    ([, { before, after }]) => (before ? 0 : after?.status === "present" ? 2 : 1),
  ]);
  return marks.map(([personId, { before, after, lost }]) => {
    const change = { before: describeMark(before), after: describeMark(after) };
    const value = lost ? t("history.outranked", change) : before ? t("history.change", change) : change.after;
    return [nameOf(store, "beneficiaries", personId) ?? t("sync.writes.record"), value];
  });
}

function describeCustom(store: DataStore, { action, changes }: HistoryEntry): WriteDescription["content"] {
  const { custom = [], privateCustom = [] } = changes as Record<string, (CustomValues | null)[] | undefined>;
  const [was = {}, now = {}] = [0, 1].map((side) => ({ ...custom[side], ...privateCustom[side] }));
  return customFieldsIn(store)
    .filter(({ id }) => was[id] !== now[id])
    .map((definition) => {
      const [before = t("common.notSet"), after = t("common.notSet")] = [was, now].map((values) =>
        describeCustomValue(definition, values[definition.id]),
      );
      return [definition.label, action === "create" ? after : t("history.change", { before, after })];
    });
}

function otherEndOf(store: DataStore, { entity, entityId, changes }: HistoryEntry, field: string): string {
  const [before, after] = (changes[field] ?? []) as unknown[];
  const stored = store.get(entity as EntityName, entityId) as AnyRow | undefined;
  // A staff day's id begins with its date.
  return describeValue(store, field, after ?? before ?? stored?.[field] ?? entityId.split("_")[0]);
}

function describeDeed(changes: HistoryEntry["changes"]): string | undefined {
  const deed = DEEDS.find((name) => name in changes);
  if (deed) return t(`audit.deeds.${deed}`);
  const { withdrawn } = changes as { withdrawn?: boolean[] };
  return withdrawn && t(withdrawn[1] ? "fields.withdrawn" : "beneficiaries.renewConsent");
}

function describeMembership({ status, role }: HistoryEntry["changes"]): string {
  const [, now] = (status ?? []) as Member["status"][];
  if (now) return t(`audit.membership.${now}`);
  return t(role ? "audit.membership.role" : "history.actions.update");
}

export function describeEntry(store: DataStore, entry: HistoryEntry): WriteDescription {
  const { entity, action, changes } = entry;
  if (entity === "attendance")
    return {
      title: t(`history.sheet.${action === "create" ? action : "update"}`),
      content: describeSheet(store, entry),
    };
  const deed = action === "update" && describeDeed(changes);
  if (deed) return { title: deed, content: [] };
  const otherEnd = OTHER_ENDS[entity];
  const shown = Object.entries(changes as Record<string, [unknown, unknown]>).filter(
    ([field, [, now]]) =>
      isLabelled(field) && !(otherEnd && IMPLIED.includes(field)) && (action !== "create" || (now && String(now))),
  );
  const content = shown.map(([field, [was, now]]): [string, string] => {
    const change = { before: describeValue(store, field, was), after: describeValue(store, field, now) };
    if (field === "photoPath" && now) return [fieldLabel(field), t("history.newPhoto")];
    return [
      fieldLabel(field),
      { create: change.after, update: t("history.change", change), delete: change.before }[action],
    ];
  });
  if (entity === "beneficiaries") content.push(...describeCustom(store, entry));
  if (entity === "followUps") return { title: t(`history.followUp.${action}`), content };
  if (entity === "members") return { title: describeMembership(changes), content };
  if (!otherEnd) return { title: t(`history.actions.${action}`), content };
  const kind = entity === "enrollments" ? "enrollment" : entity === "staffAttendance" ? "staffDay" : "link";
  return { title: t(`history.${kind}.${action}`, { name: otherEndOf(store, entry, otherEnd) }), content };
}
