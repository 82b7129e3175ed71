import "./arktype-config";
import { type ArkError, type ArkErrors, type Type, type } from "arktype";
import { FieldErrors } from "../problems/problem";

export { type };

/** A validator that turns whatever was sent into a `Value`. */
export interface Schema<Value> {
  (input: unknown): Value | ArkErrors;
  in: Pick<Type, "toJsonSchema">;
}

export function addSchemaError(errors: FieldErrors, field: string, error: ArkError): void {
  if (error.code === "required") errors.add(field, "required");
  else if (error.code === "undeclared") errors.add(field, "unknown-field");
  else if (error.code === "maxLength" && "rule" in error) {
    errors.add(field, typeof error.data === "string" ? "too-long" : "too-many", { max: Number(error.rule) });
  } else errors.add(field, "not-valid", { reason: `must be ${error.expected}` });
}

/** For nested input, such as a sheet. Errors name their place, as in `records.3.status`. */
export function parse<Value>(schema: Schema<Value>, input: unknown): Value {
  const result = schema(input);
  if (!(result instanceof type.errors)) return result;
  const errors = new FieldErrors();
  for (const error of result) addSchemaError(errors, error.path.join(".") || "body", error);
  errors.throwIfAny();
  throw result;
}
