import type { Row } from "@rollbook/core/records/entities";
import type { Where } from "@rollbook/core/records/filter";
import { mapValues, memoize, pick, union } from "es-toolkit";
import type { ScopedReader } from "../../access/scoped-reader";
import { inKeyOrder } from "../../exports/pages";
import { ROWS_PER_READ } from "../names";

type Dated = "sessions" | "staffAttendance";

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
  for await (const page of inKeyOrder<Row<E>>(query, ["date", "id"], { size: ROWS_PER_READ }))
    for (const row of page) rows.push(mapValues(pick(row, fields), shared) as Pick<Row<E>, Field>);
  return rows;
}
