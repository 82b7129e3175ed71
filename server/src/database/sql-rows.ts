import type { RowSource } from "@rollbook/core/commands/tables";
import type { EntityName, Row } from "@rollbook/core/records/entities";
import { type Filter, isNothing, narrowestTerm, type Where } from "@rollbook/core/records/filter";
import type { RawBuilder, SelectQueryBuilder, SqlBool } from "kysely";
import { compileFilter, type FilterTarget } from "./compile-filter";
import type { Connection, StoredRow } from "./database";
import { decodeRows } from "./rows";
import { asCondition, runStatement, type Statement } from "./statement";

export type Query<Output = object> = SelectQueryBuilder<Record<string, StoredRow>, string, Output>;
export type Relations = FilterTarget["relations"];

export function relationsFor(filter: Filter): Relations {
  return narrowestTerm(filter) ? "probe" : "collect";
}

/** One organization's rows with no scope applied: for commands, and underneath `ScopedReader`. */
export class SqlRows implements RowSource {
  constructor(
    readonly connection: Connection,
    readonly orgId: string,
  ) {}

  condition(table: string, filter: Filter, relations: Relations): RawBuilder<SqlBool> {
    return asCondition(this.where(table, filter, relations));
  }

  from(table: EntityName | "tombstones", filter: Filter, relations = relationsFor(filter)): Query {
    return this.connection.sql.selectFrom(table).where(this.condition(table, filter, relations)) as unknown as Query;
  }

  async find<E extends EntityName>(entity: E, filter: Where<E>, limit?: number): Promise<Row<E>[]> {
    if (isNothing(filter)) return [];
    const where = this.where(entity, filter, relationsFor(filter));
    const select: Statement = (bind) =>
      `select * from "${entity}" where ${where(bind)}${limit ? ` limit ${limit}` : ""}`;
    return decodeRows(entity, await runStatement(this.connection, select)) as Row<E>[];
  }

  protected where(table: string, filter: Filter, relations: Relations): Statement {
    return (bind) =>
      compileFilter(filter, { engine: this.connection.engine, orgId: this.orgId, table, relations }, bind);
  }
}
