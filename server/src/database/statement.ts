import { CompiledQuery, type RawBuilder, type SqlBool, sql as template } from "kysely";
import type { Connection, StoredRow } from "./database";

/** Takes a parameter's value, and gives the text that stands for it. Call it in the order of the text. */
export type Bind = (value: unknown) => string;
/** SQL as text, for what every request runs: the query builder takes longer over it than the database does. */
export type Statement = (bind: Bind) => string;

export async function runStatement({ engine, sql }: Connection, statement: Statement): Promise<StoredRow[]> {
  const values: unknown[] = [];
  const text = statement((value) => {
    values.push(value);
    return engine === "postgres" ? `$${values.length}` : "?";
  });
  return (await sql.executeQuery<StoredRow>(CompiledQuery.raw(text, values))).rows;
}

/** For use within the query builder. */
export function asCondition(statement: Statement): RawBuilder<SqlBool> {
  const values: unknown[] = [];
  const fragments = statement((value) => {
    values.push(value);
    return "?";
  }).split("?");
  return template(Object.assign(fragments, { raw: fragments }), ...values);
}
