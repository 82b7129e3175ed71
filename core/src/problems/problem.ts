import { FIELD_ERRORS, type FieldErrorCode, PROBLEMS, type ProblemCode } from "./catalogue";

export type MessageParams = Record<string, string | number>;

export interface FieldError {
  field: string;
  message: string;
  /** With `params`, lets the app show the message in the user's language. */
  code: FieldErrorCode;
  params?: MessageParams;
}

/** An RFC 9457 problem document. */
export interface ProblemDocument {
  title: string;
  status: number;
  code: ProblemCode;
  errors?: FieldError[];
}

/** A refusal that the user is meant to see. Anything else that is thrown is a fault. */
export class Problem extends Error {
  readonly status: number;

  constructor(
    readonly code: ProblemCode,
    readonly errors: FieldError[] = [],
  ) {
    super(PROBLEMS[code].message);
    this.status = PROBLEMS[code].status;
  }

  toJSON(): ProblemDocument {
    const { message: title, status, code, errors } = this;
    return { title, status, code, ...(errors.length > 0 && { errors }) };
  }
}

export function isProblem(error: unknown, ...codes: ProblemCode[]): error is Problem {
  return error instanceof Problem && (codes.length === 0 || codes.includes(error.code));
}

export function fillIn(template: string, params: MessageParams | undefined): string {
  return template.replace(/{{(\w+)}}/g, (_, name: string) => String(params?.[name]));
}

export function fieldError(field: string, code: FieldErrorCode, params?: MessageParams): FieldError {
  const message = fillIn(FIELD_ERRORS[code], params);
  return { field, message, code, ...(params && { params }) };
}

export function invalid(field: string, code: FieldErrorCode, params?: MessageParams): Problem {
  return new Problem("invalid", [fieldError(field, code, params)]);
}

/** Gathers the first error of each field, so that a form can show all of its mistakes at once. */
export class FieldErrors {
  constructor(
    private readonly prefix = "",
    private readonly byField = new Map<string, FieldError>(),
  ) {}

  /** The same errors, as seen from one row of a list. */
  within(path: string): FieldErrors {
    return new FieldErrors(`${this.prefix}${path}.`, this.byField);
  }

  add(field: string, code: FieldErrorCode, params?: MessageParams): void {
    if (!this.has(field)) this.byField.set(this.prefix + field, fieldError(this.prefix + field, code, params));
  }

  has(field: string): boolean {
    return this.byField.has(this.prefix + field);
  }

  throwIfAny(): void {
    if (this.byField.size > 0) throw new Problem("invalid", [...this.byField.values()]);
  }
}
