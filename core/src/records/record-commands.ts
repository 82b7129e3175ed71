import type { Permission } from "../access/permissions";
import { type Command, defineCommand } from "../commands/command";
import type { Collection } from "./collections";
import { deleteRecord } from "./delete-record";
import { idSchema } from "./field";
import type { RecordRules } from "./rules";
import { type SaveInput, saveRecord } from "./save-record";
import { type } from "./schema";

export const byId = type({ id: idSchema });

/** The input of a command that is aimed at one record and has a form of its own. */
export interface FormInput {
  id: string;
  values: object;
}

export const formInput = type({ id: idSchema, values: "object" });

// `values` is parsed field by field in the effect, so that one reply names every mistake.
export const saveInput = type({
  id: idSchema,
  values: "object",
  "updateOnly?": "boolean",
  "seen?": { "[string]": "string[] <= 2000" },
});

export function saveCommand<C extends Collection>(
  rules: RecordRules<C>,
  permission: Permission = `${rules.collection as Collection}.update`,
): Command<SaveInput> {
  return defineCommand<SaveInput>({
    input: saveInput,
    permission,
    effect: (transaction, input) => saveRecord(transaction, rules, input),
  });
}

export function deleteCommand<C extends Collection>(rules: RecordRules<C>): Command<{ id: string }> {
  return defineCommand<{ id: string }>({
    input: byId,
    permission: `${rules.collection as Collection}.delete`,
    effect: (transaction, { id }) => deleteRecord(transaction, rules, id),
  });
}
