import { setImmediate } from "node:timers/promises";
import type { Query } from "../database/sql-rows";

/** Lets other requests in, between parts of a long piece of work. */
export const breathe = (): Promise<void> => setImmediate();

export const ROWS_PER_PAGE = 500;

/** Reads rows in the order of their ids, a few at a time. `read` passes its query through `toPage`. */
export async function* inPages<Row extends { id: string }>(
  read: (toPage: (query: Query) => Query) => Promise<Row[]>,
  after?: string,
): AsyncGenerator<Row[]> {
  let last = after;
  do {
    const rows = await read((query) =>
      (last ? query.where("id", ">", last) : query).orderBy("id").limit(ROWS_PER_PAGE),
    );
    last = rows[ROWS_PER_PAGE - 1]?.id;
    yield rows;
    await breathe();
  } while (last);
}

/** Some columns of all rows of a query. */
export async function readColumns<Row extends { id: string }>(
  query: Query,
  columns: (keyof Row & string)[],
): Promise<Row[]> {
  const rows: Row[] = [];
  for await (const page of inPages(
    (toPage) => toPage(query).select(columns).$castTo<Row>().execute() as Promise<Row[]>,
  ))
    rows.push(...page);
  return rows;
}
