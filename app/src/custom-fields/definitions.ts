import { isDay } from "@rollbook/core/calendar/days";
import type { RecordInput } from "@rollbook/core/records/collections";
import type { Visible } from "@rollbook/core/records/entities";
import type { DataStore } from "@rollbook/core/store/data-store";
import { sortBy } from "es-toolkit/array";
import { formatDay } from "../messages/format";
import { t } from "../messages/i18n";

export type FieldDefinition = Visible<"customFields">;

/** In the order in which they were added. */
export function customFieldsIn(store: DataStore): FieldDefinition[] {
  return sortBy(store.list("customFields"), ["createdAt", "label"]);
}

export function describeCustomValue(definition: FieldDefinition | undefined, value: unknown): string | undefined {
  if (value == null) return undefined;
  if (typeof value === "boolean") return t(value ? "common.yes" : "common.no");
  return definition?.type === "date" && isDay(String(value)) ? formatDay(String(value)) : String(value);
}

export function customFacts(store: DataStore, values: Record<string, unknown>): [label: string, value: string][] {
  return customFieldsIn(store).flatMap((definition) => {
    const text = describeCustomValue(definition, values[definition.id]);
    return text === undefined ? [] : [[definition.label, text] as [string, string]];
  });
}

/**
 * What donors most often ask to have figures broken down by. The start of its id tells one in any language.
 * The rest is random, so that an Admin who adds it offline cannot overwrite the one that a colleague has added.
 */
export function readyMadeFields(): { idStart: string; values: RecordInput<"customFields"> }[] {
  const choices = t("customFields.displacementChoices").split("\n");
  return [
    {
      idStart: "5a7d0c0c",
      values: { label: t("customFields.disability"), type: "yesNo", isPrivate: true },
    },
    {
      idStart: "5a5e6c5d",
      values: { label: t("customFields.displacement"), type: "choice", isPrivate: true, choices },
    },
  ];
}
