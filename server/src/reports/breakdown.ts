import { holderOf } from "@rollbook/core/custom-fields/values";
import { invalid } from "@rollbook/core/problems/problem";
import type { Visible } from "@rollbook/core/records/entities";
import { all, EVERYTHING, type Where } from "@rollbook/core/records/filter";
import { answerKey, breakdownFields, choiceIn, FIXED_ANSWERS } from "@rollbook/core/reports/answers";
import { DIMENSIONS, type Dimension, isDimension, type Participant } from "@rollbook/core/reports/participants";
import { sortBy } from "es-toolkit";
import { sql } from "kysely";
import type { ScopedReader } from "../access/scoped-reader";
import { amongPeople } from "./census";
import { type NamedKey, nameKeys } from "./names";

export interface Breakdown extends Dimension {
  /** A custom field's. The app words the other dimensions itself. */
  label: string | null;
  /** Puts the keys in order too. */
  name(keys: string[]): Promise<NamedKey[]>;
}

export async function findBreakdownFields(reader: ScopedReader): Promise<Visible<"customFields">[]> {
  return breakdownFields(reader.actor.member, await reader.find("customFields", EVERYTHING));
}

/** Sorts people by what a custom field says of them. Where the reader may no longer see that, no total tells it either. */
export async function byField(reader: ScopedReader, people: Participant[], fieldId: string): Promise<Breakdown> {
  const field = (await findBreakdownFields(reader)).find(({ id }) => id === fieldId);
  if (!field) throw invalid("by", "unknown-reference");
  const ids = people.map(({ id }) => id);
  const shown = all(amongPeople(reader, ids), reader.actor.scope.beneficiaries.masked) as Where<"beneficiaries">;
  const alike = await reader
    .from("beneficiaries", shown)
    .select([`${holderOf(field)} as values`, sql<string>`string_agg(cast(id as text), ' ')`.as("ids")])
    .groupBy(holderOf(field))
    .execute();
  const keysById = new Map<string, string[]>();
  for (const row of alike) {
    const keys = [answerKey(JSON.parse(String(row.values))[fieldId])];
    for (const id of row.ids.split(" ")) keysById.set(id, keys);
  }
  const order = [...field.choices.map(answerKey), ...FIXED_ANSWERS];
  return {
    label: field.label,
    keysOf: ({ id }) => keysById.get(id) ?? ["withheld"],
    name: async (keys) =>
      sortBy(
        keys.map((key) => ({ key, name: choiceIn(key), detail: null })),
        [({ key }) => order.indexOf(key), "key"],
      ),
  };
}

/** `by` is a dimension's name or a custom field's id. */
export async function breakdownBy(by: string, reader: ScopedReader, people: Participant[]): Promise<Breakdown> {
  if (!isDimension(by)) return byField(reader, people, by);
  return { ...DIMENSIONS[by], label: null, name: (keys) => nameKeys(reader, by, keys) };
}
