import type { HistoryPage } from "@rollbook/core/history/api";
import { historyFrame } from "@rollbook/core/history/api";
import { id as idKind, optional } from "@rollbook/core/records/field";
import { isIn } from "@rollbook/core/records/filter";
import { parseFields } from "@rollbook/core/records/parse-fields";
import { compact, keyBy, pick, uniq } from "es-toolkit";
import type { FastifyInstance } from "fastify";
import type { ScopedReader } from "../access/scoped-reader";
import { documented, formSchema, jsonSchema } from "../http/openapi";
import { queryOf, readPermitted, recordId } from "../http/route";
import type { Services } from "../services";

const PAGE_SIZE = 100;
const PAGE_QUERY = { cursor: optional(idKind) };

/** Names by user. Someone whose membership was started afresh goes by their account's name. */
async function namesOf({ database }: Services, reader: ScopedReader, userIds: string[]): Promise<Map<string, string>> {
  if (userIds.length === 0) return new Map();
  const users = await database.sql
    .selectFrom("users")
    .select(["id", "name", "email"])
    .where("id", "in", userIds)
    .execute();
  const members = keyBy(await reader.find("members", isIn("userId", userIds)), ({ userId }) => String(userId));
  return new Map(users.map(({ id, name, email }) => [id, members[id]?.displayName || name || email]));
}

export function historyRoutes(app: FastifyInstance, services: Services): void {
  const reading = documented(() => ({
    summary: "Who changed what in a record or a sheet, with old and new values",
    query: formSchema(PAGE_QUERY),
    reply: jsonSchema(historyFrame),
  }));
  app.get("/orgs/:org/history/:id", reading, async (request): Promise<HistoryPage> => {
    const { caller, reader } = await readPermitted(services, request, "history.browse");
    const { cursor } = parseFields(PAGE_QUERY, queryOf(request));
    const ofRecord = services.database.sql
      .selectFrom("audit")
      .selectAll()
      .where("orgId", "=", caller.orgId)
      .where("recordId", "=", recordId(request));
    const found = await (cursor ? ofRecord.where("id", "<", cursor) : ofRecord)
      .orderBy("id", "desc")
      .limit(PAGE_SIZE + 1)
      .execute();
    const rows = found.slice(0, PAGE_SIZE);
    const names = await namesOf(services, reader, uniq(compact(rows.flatMap((row) => [row.userId, row.approvedBy]))));
    const items = rows.map((row) => ({
      ...pick(row, ["id", "entity", "entityId", "action", "madeAt", "at"]),
      author: names.get(row.userId) ?? "",
      approver: names.get(row.approvedBy ?? "") ?? null,
      changes: JSON.parse(row.changes),
    }));
    return { items, next: found.length > PAGE_SIZE ? String(rows.at(-1)?.id) : null };
  });
}
