import type { Transaction } from "../commands/transaction";
import type { FieldErrors } from "../problems/problem";
import type { Collection, LinkValues } from "./collections";
import type { Row } from "./entities";

export interface Edit<C extends Collection> {
  transaction: Transaction;
  id: string;
  before: Row<C> | undefined;
  /** The record as it would be saved, less its invalid fields. Rules add what they derive. */
  draft: Partial<Row<C>>;
  /** The lists of linked ids that the caller sent. */
  links: Partial<LinkValues<C>>;
  errors: FieldErrors;
}

/** What is particular to one collection. `saveRecord` and `deleteRecord` do all the rest. */
export interface RecordRules<C extends Collection> {
  collection: C;
  /** Fills in fields that the caller may omit because they follow from others. */
  suggest?(edit: Edit<C>): Promise<void>;
  check?(edit: Edit<C>): Promise<void>;
  /** Brings the rows that depend on this record into line with it. */
  afterSave?(transaction: Transaction, after: Row<C>, edit: Edit<C>): Promise<void>;
  beforeDelete?(transaction: Transaction, row: Row<C>): Promise<void>;
}

/** Those of `fields` that the edit gives a new, valid value in an existing record. */
export function changedFields<C extends Collection, Field extends keyof Row<C>>(
  { before, draft }: Edit<C>,
  ...fields: Field[]
): Field[] {
  return before ? fields.filter((field) => field in draft && draft[field] !== before[field]) : [];
}

export function checkPeriod(period: { startDate?: string; endDate?: string | null }, errors: FieldErrors): void {
  const { startDate, endDate } = period;
  if (startDate && endDate && endDate < startDate) errors.add("endDate", "ends-before-start");
}
