import { setImmediate as nextTurn } from "node:timers/promises";
import type { AuditFilters } from "@rollbook/core/audit/topics";
import type { Organization } from "@rollbook/core/organizations/organization";
import { type EntityName, fieldsOf } from "@rollbook/core/records/entities";
import { readEntries } from "../audit/entries";
import type { Connection } from "../database/database";
import { decodeRows, keyColumns } from "../database/rows";
import type { Query } from "../database/sql-rows";
import { inKeyOrder, ROWS_PER_PAGE } from "./pages";

/** Rows that are read only as fast as they are downloaded. No transaction stays open meanwhile. */
export interface PagedTable {
  columns: string[];
  pages(): AsyncIterable<object[]>;
}

export function rowsOf(connection: Connection, orgId: string, table: EntityName | "photos"): Query {
  return (connection.sql.selectFrom(table) as unknown as Query).selectAll().where("orgId", "=", orgId);
}

export function entityTable(connection: Connection, orgId: string, entity: EntityName): PagedTable {
  return {
    columns: ["id", ...Object.keys(fieldsOf(entity))],
    async *pages() {
      for await (const page of inKeyOrder(rowsOf(connection, orgId, entity), keyColumns(entity)))
        yield decodeRows(entity, page);
    },
  };
}

export function auditTable(connection: Connection, organization: Organization, filters: AuditFilters): PagedTable {
  return {
    columns: [
      "id",
      "at",
      "madeAt",
      "userId",
      "author",
      "approver",
      "entity",
      "entityId",
      "recordId",
      "action",
      "changes",
    ],
    async *pages() {
      let cursor: string | null = null;
      do {
        const { items, next } = await readEntries(connection, organization, { ...filters, cursor }, ROWS_PER_PAGE);
        if (items.length > 0) yield items;
        await nextTurn();
        cursor = next;
      } while (cursor);
    },
  };
}
