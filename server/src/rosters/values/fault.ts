import { isProblem, type MessageParams } from "@rollbook/core/problems/problem";
import type { Kind } from "@rollbook/core/records/field";
import { parseChanges } from "@rollbook/core/records/parse-fields";
import { type Message, type RowErrorCode, rowErrorMessage } from "@rollbook/core/rosters/messages";

/** What is wrong with one cell. */
export class Fault {
  readonly reason: Message<RowErrorCode>;

  constructor(code: RowErrorCode, params?: MessageParams) {
    this.reason = rowErrorMessage(code, params);
  }
}

/** Holds a value to the same rule as the forms and the API do. */
export function validate<Value>(kind: Kind<Value>, value: unknown): Value | Fault {
  try {
    return parseChanges({ value: kind }, { value }).value as Value;
  } catch (error) {
    const [first] = isProblem(error) ? error.errors : [];
    if (!first) throw error;
    return new Fault(first.code, first.params);
  }
}
