import { EVERYTHING, type Filter, type Scalar } from "@rollbook/core/records/filter";
import { type RawBuilder, type SqlBool, sql } from "kysely";
import type { Engine } from "./database";

export interface FilterTarget {
  engine: Engine;
  orgId: string;
  /** The table or alias whose columns the filter names. */
  table: string;
  /**
   * How to follow a relation: `probe` looks it up once per row, which suits a few rows;
   * `collect` gathers all matching ids first, which suits a whole table;
   * `sieve` gathers them too, but only to test the rows that another term finds, which suits a repeated subquery.
   */
  relations: "probe" | "collect" | "sieve";
}

/** SQLite cannot bind a boolean, and PostgreSQL reads 0 and 1 as one. */
export function toParameter<Value>(value: Value): Value | number {
  return typeof value === "boolean" ? Number(value) : value;
}

/** A list is bound as one parameter, so its length meets no limit and the statement can be reused. */
function among(engine: Engine, column: RawBuilder<unknown>, scalars: readonly Scalar[]): RawBuilder<SqlBool> {
  const values = scalars.map(toParameter);
  if (values.length === 1) return sql`${column} = ${values[0]}`;
  if (engine === "postgres") return sql`${column} = any(${values})`;
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

function compile(filter: Filter, target: FilterTarget): RawBuilder<SqlBool> {
  const column = (field: string): RawBuilder<unknown> => sql.id(target.table, field);
  switch (filter.op) {
    case "in":
      return among(target.engine, column(filter.field), filter.values);
    case "null":
      return sql`${column(filter.field)} is null`;
    case ">=":
    case "<=":
      return sql`${column(filter.field)} ${sql.raw(filter.op)} ${filter.value}`;
    case "all":
    case "any": {
      if (filter.filters.length === 0) return filter.op === "all" ? sql`true` : sql`false`;
      const parts = filter.filters.map((part) => compile(part, target));
      return sql`(${sql.join(parts, filter.op === "all" ? sql` and ` : sql` or `)})`;
    }
    case "not":
      return sql`(${compile(filter.filter, target)}) is not true`;
    case "related": {
      const table = `${target.table}_${filter.theirField}`;
      const theirs = sql.id(table, filter.theirField);
      const source = sql`${sql.table(filter.entity)} as ${sql.id(table)}`;
      const inner: FilterTarget = { ...target, table, relations: target.relations === "probe" ? "probe" : "collect" };
      const rows = sql`${source} where ${compileFilter(filter.filter, inner)}`;
      const collected = sql<SqlBool>`${column(filter.field)} in (select ${theirs} from ${rows})`;
      if (target.relations === "collect") return collected;
      // No planner makes a join of a condition that is wrapped like this.
      if (target.relations === "sieve") return sql`case when ${collected} then true else false end`;
      const joined = sql`${theirs} = ${column(filter.field)}`;
      if (filter.theirField !== "id") return sql`(select true from ${rows} and ${joined} limit 1) is true`;
      // With the filter out of the condition, no planner can prefer one of its indexes to the primary key.
      return sql`(select ${compile(filter.filter, inner)} from ${source} where ${compileFilter(EVERYTHING, inner)} and ${joined}) is true`;
    }
  }
}

/** A filter as an SQL condition, always confined to one organization. */
export function compileFilter(filter: Filter, target: FilterTarget): RawBuilder<SqlBool> {
  return sql`${sql.id(target.table, "orgId")} = ${target.orgId} and ${compile(filter, target)}`;
}
