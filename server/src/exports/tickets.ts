import { Problem } from "@rollbook/core/problems/problem";
import type { Caller } from "../access/caller";
import { hashCode, newCode } from "../accounts/codes";
import type { Sql } from "../database/database";

const VALID_MS = 60_000;
/** 138 bits. */
const BLOCKS = 7;

/** Stands in for the caller's token in one download. By the time that a proxy logs it, it is spent. */
export async function issueTicket(sql: Sql, { orgId, userId }: Caller, request: object, now: number): Promise<string> {
  const ticket = newCode(BLOCKS);
  const expiresAt = new Date(now + VALID_MS).toISOString();
  await sql
    .deleteFrom("downloads")
    .where("orgId", "=", orgId)
    .where("expiresAt", "<=", new Date(now).toISOString())
    .execute();
  await sql
    .insertInto("downloads")
    .values({ orgId, userId, ticketHash: hashCode(ticket), request: JSON.stringify(request), expiresAt })
    .execute();
  return ticket;
}

export async function spendTicket<Request>(
  sql: Sql,
  ticket: string,
  now: number,
): Promise<Caller & { request: Request }> {
  const spent = await sql
    .deleteFrom("downloads")
    .where("ticketHash", "=", hashCode(ticket))
    .where("expiresAt", ">", new Date(now).toISOString())
    .returning(["orgId", "userId", "request"])
    .executeTakeFirst();
  if (!spent) throw new Problem("download-expired");
  return { ...spent, request: JSON.parse(spent.request) };
}
