import type { Row } from "@rollbook/core/records/entities";
import type { Where } from "@rollbook/core/records/filter";
import { mapValues, memoize, pick, union } from "es-toolkit";
import { sql } from "kysely";
import type { ScopedReader } from "../../access/scoped-reader";
import { ROWS_PER_READ } from "../names";

type Dated = "sessions" | "staffAttendance";
type Position = { date: string; id: string };

/** Applies no mask, which suits these two entities: whoever sees one of their rows sees all of it. */
export async function readByDate<E extends Dated, Field extends keyof Row<E> & string>(
  reader: ScopedReader,
  entity: E,
  filter: Where<E>,
  fields: Field[],
): Promise<Pick<Row<E>, Field>[]> {
  const rows: Pick<Row<E>, Field>[] = [];
  // Tens of thousands of rows repeat a few hundred ids, dates and times.
  const shared = memoize((value: unknown) => value);
  const query = reader.from(entity, filter, "collect").select(union(["date", "id"], fields));
  let last: Position | undefined;
  do {
    const rest = last ? query.where(sql<boolean>`(date, id) > (${last.date}, ${last.id})`) : query;
    const page = await rest.orderBy("date").orderBy("id").limit(ROWS_PER_READ).$castTo<Row<E> & Position>().execute();
    for (const row of page) rows.push(mapValues(pick(row, fields), shared) as Pick<Row<E>, Field>);
    last = page[ROWS_PER_READ - 1];
  } while (last);
  return rows;
}
