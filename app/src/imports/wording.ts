import type { ImportCounts, NamedPerson } from "@rollbook/core/imports/api";
import type { RosterField, StandardField } from "@rollbook/core/rosters/fields";
import type { Message } from "@rollbook/core/rosters/messages";
import type { DataStore } from "@rollbook/core/store/data-store";
import { formatBirthDate, joinParts } from "../messages/format";
import { i18n, t } from "../messages/i18n";

export function sayMessage(
  list: "refusals" | "questions" | "choices" | "errors",
  { code, message, params }: Message<string>,
): string {
  return i18n.t(`rosters.${list}.${code}` as never, { ...params, defaultValue: message });
}

export function columnTitle(store: DataStore, field: RosterField): string {
  return field.startsWith("custom:")
    ? (store.get("customFields", field.slice("custom:".length))?.label ?? "")
    : t(`rosters.titles.${field as StandardField}`);
}

export function describePerson({ name, birthDate, code }: NamedPerson): string {
  return joinParts(name, formatBirthDate(birthDate), code);
}

export function describeCounts({ added, updated, newGroups }: ImportCounts): string {
  return joinParts(
    t("imports.added", { count: added }),
    updated > 0 && t("imports.updated", { count: updated }),
    newGroups > 0 && t("imports.newGroups", { count: newGroups }),
  );
}
