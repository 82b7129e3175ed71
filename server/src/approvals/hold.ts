import { can } from "@rollbook/core/access/permissions";
import type { HoldReason } from "@rollbook/core/approvals/api";
import type { SheetInput } from "@rollbook/core/attendance/commands";
import { COMMANDS, isQueueable } from "@rollbook/core/commands/registry";
import { describedBy, withoutErased } from "@rollbook/core/erasure/writes";
import type { Problem } from "@rollbook/core/problems/problem";
import { isProblem } from "@rollbook/core/problems/problem";
import type { Role } from "@rollbook/core/records/choices";
import { is } from "@rollbook/core/records/filter";
import { type } from "@rollbook/core/records/schema";
import type { StaffSheetInput } from "@rollbook/core/staff/attendance";
import type { Envelope } from "@rollbook/core/sync/protocol";
import { isSheet } from "@rollbook/core/sync/targets";
import { v7 as orderedId } from "uuid";
import type { Caller } from "../access/caller";
import type { LockedOrganization } from "../commands/write";
import type { Sql } from "../database/database";
import { erasedAmong } from "../erasure/erased-among";

/** Far above a month's work, and a bound on what a former member can put before the Admins. */
const MAX_HELD_PER_AUTHOR = 5000;

export interface Dated {
  madeAt: number;
  /** The author's role at the last sync before the write, if a stamp proves it. */
  role: Role | undefined;
}

export async function countHeld(sql: Sql, { orgId }: Caller, memberId?: string): Promise<number> {
  const held = sql
    .selectFrom("heldWrites")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("orgId", "=", orgId);
  return (await (memberId ? held.where("memberId", "=", memberId) : held).executeTakeFirstOrThrow()).count;
}

async function reasonToHold(
  { tables }: LockedOrganization,
  { name, input }: Envelope,
  problem: Problem,
): Promise<HoldReason | undefined> {
  if (problem.code === "not-a-member") return "revoked";
  if (!isSheet(name)) return undefined;
  if (problem.code === "edit-window-closed") return "late";
  if (!isProblem(problem, "not-found", "forbidden")) return undefined;
  const { sessionId, centerId } = input as Partial<SheetInput & StaffSheetInput>;
  const stillThere = await (sessionId
    ? tables.find("sessions", is("id", sessionId))
    : tables.find("centers", is("id", String(centerId))));
  return stillThere.length > 0 ? "lost-access" : undefined;
}

/** Keeps a refused write for an Admin if only time, or its author's loss of access, stands against it. */
export async function holdIfDue(
  locked: LockedOrganization,
  caller: Caller,
  envelope: Envelope,
  { madeAt, role }: Dated,
  problem: Problem,
): Promise<boolean> {
  const { id: envelopeId, name, attempt = 0 } = envelope;
  if (!role || !isQueueable(name) || !can({ role }, COMMANDS[name].permission)) return false;
  const input = COMMANDS[name].input(envelope.input);
  if (input instanceof type.errors) return false;
  const reason = await reasonToHold(locked, { ...envelope, input }, problem);
  if (!reason) return false;

  const { sql, tables, now } = locked;
  // By address, because inviting a revoked member again takes their user off the row.
  const { email } = await sql
    .selectFrom("users")
    .select("email")
    .where("id", "=", caller.userId)
    .executeTakeFirstOrThrow();
  const [member] = await tables.find("members", is("email", email));
  if (!member || (await countHeld(sql, caller, member.id)) >= MAX_HELD_PER_AUTHOR) return false;
  const allowed = withoutErased({ name, input }, await erasedAmong(tables, describedBy({ name, input })));
  if (!allowed) return false;
  const times = { madeAt: new Date(madeAt).toISOString(), arrivedAt: new Date(now).toISOString() };
  const write = { envelopeId, attempt, name, input: JSON.stringify(allowed), reason };
  await sql
    .insertInto("heldWrites")
    .values({ ...caller, id: orderedId(), memberId: member.id, ...write, ...times })
    .execute();
  return true;
}
