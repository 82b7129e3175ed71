import { uniq } from "es-toolkit/array";
import type { CommandName } from "../commands/registry";
import type { RowSource } from "../commands/tables";
import { all, is, isIn, not } from "../records/filter";

const UUIDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
/** Deleting a duplicate must not delete the person whom it has become. */
const AIMED_AT_THE_RECORD: CommandName[] = ["beneficiaries.delete", "beneficiaries.restore"];

/** A queued write's input, with each person who was merged since replaced by the one whom they became. */
export async function followMerges(source: RowSource, name: CommandName, input: unknown): Promise<unknown> {
  if (AIMED_AT_THE_RECORD.includes(name) || input === undefined) return input;
  const text = JSON.stringify(input);
  const pointers = await source.find(
    "beneficiaries",
    all(isIn("id", uniq(text.match(UUIDS) ?? [])), not(is("mergedInto", null))),
  );
  if (pointers.length === 0) return input;
  const successors = new Map(pointers.map(({ id, mergedInto }) => [id, mergedInto]));
  return JSON.parse(text.replace(UUIDS, (id) => successors.get(id) ?? id));
}
