import { EVERYTHING, type Filter, type Scalar } from "@rollbook/core/records/filter";
import { marksByPerson } from "./attendees";
import type { Engine } from "./database";
import type { Bind } from "./statement";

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
function among(engine: Engine, column: string, scalars: readonly Scalar[], bind: Bind): string {
  const values = scalars.map(toParameter);
  if (values.length === 1) return `${column} = ${bind(values[0])}`;
  if (engine === "postgres") return `${column} = any(${bind(values)})`;
  return `${column} in (select value from json_each(${bind(JSON.stringify(values))}))`;
}

function follow(relation: Extract<Filter, { op: "related" }>, target: FilterTarget, bind: Bind): string {
  const table = `${target.table}_${relation.theirField}`;
  const [ours, theirs] = [`"${target.table}"."${relation.field}"`, `"${table}"."${relation.theirField}"`];
  const inner: FilterTarget = { ...target, table, relations: target.relations === "probe" ? "probe" : "collect" };
  const from = (filter: Filter): string =>
    `from "${relation.entity}" as "${table}" where ${compileFilter(filter, inner, bind)}`;
  if (target.relations !== "probe") {
    const collected = `${ours} in (select ${theirs} ${from(relation.filter)})`;
    // No planner makes a join of a condition that is wrapped like this.
    return target.relations === "sieve" ? `case when ${collected} then true else false end` : collected;
  }
  if (relation.entity === "attendance" && relation.theirField === "beneficiaryId") {
    const person = `"${table}_t"."orgId" = ${bind(target.orgId)} and "${table}_t"."beneficiaryId" = ${ours}`;
    return `(select true from ${marksByPerson(table)} and ${person} and ${compile(relation.filter, inner, bind)} limit 1) is true`;
  }
  if (relation.theirField !== "id")
    return `(select true ${from(relation.filter)} and ${theirs} = ${ours} limit 1) is true`;
  // With the filter out of the condition, no planner can prefer one of its indexes to the primary key.
  return `(select ${compile(relation.filter, inner, bind)} ${from(EVERYTHING)} and ${theirs} = ${ours}) is true`;
}

function compile(filter: Filter, target: FilterTarget, bind: Bind): string {
  switch (filter.op) {
    case "in":
      if (target.table === "attendance" && filter.field === "beneficiaryId") {
        const keys = `select m."sessionId", m."beneficiaryId" from ${marksByPerson("m")}`;
        const people = compileFilter(filter, { ...target, table: "m_t" }, bind);
        return `(attendance."sessionId", attendance."beneficiaryId") in (${keys} and ${people})`;
      }
      return among(target.engine, `"${target.table}"."${filter.field}"`, filter.values, bind);
    case "null":
      return `"${target.table}"."${filter.field}" is null`;
    case ">=":
    case "<=":
      return `"${target.table}"."${filter.field}" ${filter.op} ${bind(filter.value)}`;
    case "all":
      return `(${filter.filters.map((part) => compile(part, target, bind)).join(" and ") || "true"})`;
    case "any":
      return `(${filter.filters.map((part) => compile(part, target, bind)).join(" or ") || "false"})`;
    case "not":
      return `(${compile(filter.filter, target, bind)}) is not true`;
    case "related":
      return follow(filter, target, bind);
  }
}

/** A filter as an SQL condition, always confined to one organization. Its field names come from code, never from input. */
export function compileFilter(filter: Filter, target: FilterTarget, bind: Bind): string {
  return `"${target.table}"."orgId" = ${bind(target.orgId)} and ${compile(filter, target, bind)}`;
}
