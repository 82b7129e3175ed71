import { setImmediate as nextTurn } from "node:timers/promises";
import { sql } from "kysely";
import type { StoredRow } from "../database/database";
import type { Query } from "../database/sql-rows";

export const ROWS_PER_PAGE = 500;

/** Reads a query a page at a time, and gives other requests their turn in between. `after` holds the values of a key. */
export async function* inKeyOrder<Row = StoredRow>(
  query: Query,
  key: string[],
  { size = ROWS_PER_PAGE, after }: { size?: number; after?: unknown[] } = {},
): AsyncGenerator<Row[]> {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  let start = after;
  do {
    const rest = start ? query.where(sql<boolean>`(${columns}) > (${sql.join(start)})`) : query;
    const page = (await rest.orderBy(columns).limit(size).execute()) as StoredRow[];
    const last = page[size - 1];
    start = last && key.map((column) => last[column]);
    if (page.length > 0) yield page as Row[];
    await nextTurn();
  } while (start);
}

/** Some columns of all rows of a query. */
export async function readColumns<Row extends { id: string }>(
  query: Query,
  columns: (keyof Row & string)[],
): Promise<Row[]> {
  const rows: Row[] = [];
  for await (const page of inKeyOrder<Row>(query.select(columns), ["id"])) rows.push(...page);
  return rows;
}
