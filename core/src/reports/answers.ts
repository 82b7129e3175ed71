import { sortBy } from "es-toolkit/array";
import { shownFields } from "../access/mask";
import { peopleMaskOf } from "../access/scope";
import { holderOf } from "../custom-fields/values";
import type { Member, Visible } from "../records/entities";

/** The rows of a breakdown by a custom field, besides one for each choice. */
export const FIXED_ANSWERS = ["yes", "no", "unanswered", "withheld"] as const;

const CHOICE = "choice:";

export function answerKey(value: unknown): string {
  if (typeof value === "boolean") return value ? "yes" : "no";
  return value == null ? "unanswered" : `${CHOICE}${value}`;
}

export function choiceIn(key: string): string | null {
  return key.startsWith(CHOICE) ? key.slice(CHOICE.length) : null;
}

/** The fields that sort people into a few rows, and whose values this member may see. */
export function breakdownFields(member: Member, fields: Visible<"customFields">[]): Visible<"customFields">[] {
  const shown = shownFields("beneficiaries", peopleMaskOf(member));
  return sortBy(fields, ["createdAt", "label"]).filter(
    (field) => (field.type === "choice" || field.type === "yesNo") && shown.includes(holderOf(field)),
  );
}
