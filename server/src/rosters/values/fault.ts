import type { FieldErrorCode } from "@rollbook/core/problems/catalogue";
import { FieldErrors, type MessageParams } from "@rollbook/core/problems/problem";
import type { Kind } from "@rollbook/core/records/field";
import { parseGiven } from "@rollbook/core/records/parse-fields";
import { type Message, type RowErrorCode, rowErrorMessage } from "@rollbook/core/rosters/messages";

/** What is wrong with one cell. */
export class Fault {
  readonly reason: Message<RowErrorCode>;

  constructor(code: RowErrorCode, params?: MessageParams) {
    this.reason = rowErrorMessage(code, params);
  }
}

/** Keeps the error to be read. Throwing it would take most of the time in a file of bad rows. */
class CaughtError extends FieldErrors {
  fault: Fault | undefined;

  override add(_: string, code: FieldErrorCode, params?: MessageParams): void {
    this.fault = new Fault(code, params);
  }
}

/** Holds a value to the same rule as the forms and the API do. */
export function validate<Value>(kind: Kind<Value>, value: unknown): Value | Fault {
  const errors = new CaughtError();
  const parsed = parseGiven({ value: kind }, { value }, errors);
  return errors.fault ?? (parsed.value as Value);
}
