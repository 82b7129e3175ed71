import { type AuditFilters, TOPIC_OF } from "@rollbook/core/audit/topics";
import { addDays, type Day, parseDay } from "@rollbook/core/calendar/days";
import type { HistoryPage } from "@rollbook/core/history/api";
import type { Organization } from "@rollbook/core/organizations/organization";
import { invalid } from "@rollbook/core/problems/problem";
import { isIn } from "@rollbook/core/records/filter";
import { compact, keyBy, pick, pickBy, uniq } from "es-toolkit";
import type { Connection, Sql } from "../database/database";
import { firstIdAt } from "../database/ordered-ids";
import { SqlRows } from "../database/sql-rows";

export type AuditQuery = AuditFilters & { recordId?: string; cursor?: string | null };

export function requireOrderedDays({ from, to }: AuditFilters): void {
  if (from && to && to < from) throw invalid("to", "ends-before-start");
}

/** Ids begin with their time, so a range of days is a range of ids and needs no index of its own. */
function firstIdOn(day: Day, timeZone: string): string {
  return firstIdAt(parseDay(day).setZone(timeZone, { keepLocalTime: true }).toMillis());
}

/** Reads one short run of an index for each entity, and merges them. No filter ever walks the log. */
async function findIds(sql: Sql, { id, timeZone }: Organization, query: AuditQuery, limit: number): Promise<string[]> {
  const { topic, userId, recordId, from, to, cursor } = query;
  let newest = sql.selectFrom("audit").select("id").where("orgId", "=", id).orderBy("id", "desc").limit(limit);
  if (recordId) newest = newest.where("recordId", "=", recordId);
  if (userId) newest = newest.where("userId", "=", userId);
  if (from) newest = newest.where("id", ">=", firstIdOn(from, timeZone));
  const [below] = compact([cursor, to && firstIdOn(addDays(to, 1), timeZone)]).sort();
  if (below) newest = newest.where("id", "<", below);
  const entities = Object.keys(pickBy(TOPIC_OF, (its) => !topic || its === topic)) as (keyof typeof TOPIC_OF)[];
  const runs = topic || userId ? entities.map((entity) => newest.where("entity", "=", entity)) : [newest];
  const ids: string[] = [];
  for (const run of runs) ids.push(...(await run.execute()).map((row) => row.id));
  return ids.sort().slice(-limit);
}

/** Names by user. Someone whose membership was started afresh goes by their account's name. */
async function namesOf(rows: SqlRows, userIds: string[]): Promise<Map<string, string>> {
  if (userIds.length === 0) return new Map();
  const users = await rows.connection.sql
    .selectFrom("users")
    .select(["id", "name", "email"])
    .where("id", "in", userIds)
    .execute();
  const members = keyBy(await rows.find("members", isIn("userId", userIds)), ({ userId }) => String(userId));
  return new Map(users.map(({ id, name, email }) => [id, members[id]?.displayName || name || email]));
}

/** A page of the log, newest first. It applies no scope, so it is for Admins alone. */
export async function readEntries(
  connection: Connection,
  organization: Organization,
  query: AuditQuery,
  size: number,
): Promise<HistoryPage> {
  const rows = new SqlRows(connection, organization.id);
  const ids = await findIds(connection.sql, organization, query, size + 1);
  const ofPage = rows.condition("audit", isIn("id", ids.slice(-size)), "probe");
  const entries = await connection.sql.selectFrom("audit").selectAll().where(ofPage).orderBy("id", "desc").execute();
  const names = await namesOf(rows, uniq(compact(entries.flatMap((entry) => [entry.userId, entry.approvedBy]))));
  const items = entries.map((entry) => ({
    ...pick(entry, ["id", "entity", "entityId", "recordId", "action", "madeAt", "at", "userId"]),
    author: names.get(entry.userId) ?? "",
    approver: names.get(entry.approvedBy ?? "") ?? null,
    changes: JSON.parse(entry.changes),
  }));
  return { items, next: ids.length > size ? String(items.at(-1)?.id) : null };
}
