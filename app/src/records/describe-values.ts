import { addDays, isDay } from "@rollbook/core/calendar/days";
import type { SyncedCollection } from "@rollbook/core/commands/registry";
import { MOVE_FORM } from "@rollbook/core/enrollments/moves";
import type { MarkStatus } from "@rollbook/core/records/choices";
import { COLLECTIONS, linkKinds } from "@rollbook/core/records/collections";
import { ENTITY_NAMES, fieldsOf } from "@rollbook/core/records/entities";
import type { DataStore } from "@rollbook/core/store/data-store";
import { namesOf } from "../data/labels";
import type { en } from "../messages/en";
import { formatDay, formatList, joinParts } from "../messages/format";
import { i18n, t } from "../messages/i18n";

/** A field's name means the same in every entity, so it alone tells what its ids refer to. */
const REFERENCES = Object.fromEntries(
  [...ENTITY_NAMES.map(fieldsOf), ...COLLECTIONS.map(linkKinds), MOVE_FORM]
    .flatMap((kinds) => Object.entries(kinds))
    .map(([field, { references }]) => [field, references]),
);

/** Where the catalogue words each field's choices. */
const CHOICES: Record<string, string[]> = {
  gender: ["beneficiaries.genders"],
  type: ["activities.types", "customFields.types"],
  role: ["roles"],
  status: ["projects.statuses", "staff.statuses", "sessions.statuses", "members.statuses"],
};

const A_SUNDAY = "2023-01-01";

export function referencedBy(field: string): SyncedCollection | undefined {
  return REFERENCES[field] as SyncedCollection | undefined;
}

export function isLabelled(field: string): field is keyof typeof en.fields {
  return i18n.exists(`fields.${field}`);
}

export function fieldLabel(field: string): string {
  return isLabelled(field) ? t(`fields.${field}`) : field;
}

function describeChoice(field: string, choice: string): string {
  const keys = CHOICES[field]?.map((list) => `${list}.${choice}`);
  return keys ? i18n.t(keys as never, { defaultValue: choice }) : choice;
}

/** A stored value in words. */
export function describeValue(store: DataStore, field: string, value: unknown): string {
  if (value == null || value === "") return t("common.notSet");
  if (typeof value === "boolean") return t(value ? "common.yes" : "common.no");
  if (field === "photoPath" || field === "memberId") return t("common.yes");
  if (field === "weekdays")
    return formatList((value as number[]).map((weekday) => formatDay(addDays(A_SUNDAY, weekday), "weekdayAlone")));
  const referenced = referencedBy(field);
  if (referenced) {
    const ids = [value as string | string[]].flat();
    return namesOf(store, referenced, ids) || t(ids.length > 0 ? "sync.writes.record" : "common.notSet");
  }
  return isDay(String(value)) ? formatDay(String(value)) : describeChoice(field, String(value));
}

export function describeMark(
  mark: { status: MarkStatus | null; note?: string | null | undefined } | null | undefined,
): string {
  return joinParts(mark?.status ? t(`attendance.statuses.${mark.status}`) : t("attendance.unmarked"), mark?.note);
}
