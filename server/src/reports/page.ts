import type { EntityName, FieldName, Visible } from "@rollbook/core/records/entities";
import type { Where } from "@rollbook/core/records/filter";
import { PAGE_SIZE } from "@rollbook/core/reports/lists";
import { sql } from "kysely";
import type { ScopedReader } from "../access/scoped-reader";
import type { Query } from "../database/sql-rows";

/** One page of rows, from the highest values of `order` down, and the number of rows on all pages. */
export async function readPage<E extends EntityName>(
  reader: ScopedReader,
  entity: E,
  filter: Where<E>,
  order: FieldName<E>[],
  page: number,
): Promise<{ total: number; rows: Visible<E>[] }> {
  const counting = reader.from(entity, filter, "collect").select(sql<number>`count(*)`.as("total"));
  const { total } = await counting.executeTakeFirstOrThrow();
  const refine = (query: Query): Query =>
    [...order, "id"]
      .reduce((ordered, field) => ordered.orderBy(field, "desc"), query)
      .limit(PAGE_SIZE)
      .offset((page - 1) * PAGE_SIZE);
  return { total, rows: await reader.find(entity, filter, { relations: "collect", refine }) };
}
