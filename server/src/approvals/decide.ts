import type { Actor } from "@rollbook/core/access/actor";
import { resolveActor } from "@rollbook/core/access/actor";
import { requirePermission } from "@rollbook/core/access/permissions";
import type { Decisions } from "@rollbook/core/approvals/api";
import { isProblem, Problem } from "@rollbook/core/problems/problem";
import { is } from "@rollbook/core/records/filter";
import type { Verdict } from "@rollbook/core/sync/protocol";
import { isSheet, mentionsAny, savedAsNew } from "@rollbook/core/sync/targets";
import type { Caller } from "../access/caller";
import { actorIn } from "../access/caller";
import type { LockedOrganization } from "../commands/write";
import { runCommand, withOrganizationLocked } from "../commands/write";
import type { HeldRow } from "../database/database";
import type { Services } from "../services";
import { appliedVerdict, storeReceipt } from "../sync/receipts";

/** A sheet needs the Admin's reach and right to edit late. Anything else gets no more than its author had. */
async function actorFor({ tables }: LockedOrganization, admin: Actor, held: HeldRow): Promise<Actor> {
  const [author] = isSheet(held.name) ? [admin.member] : await tables.find("members", is("id", held.memberId));
  if (!author) throw new Problem("not-found");
  return resolveActor(
    { organization: admin.organization, member: { ...author, userId: held.userId } },
    tables,
    admin.now,
  );
}

/** A sheet that went first would leave out the person whom an earlier write registers, and its author may be gone. */
async function requireItsTurn({ sql }: LockedOrganization, { orgId, id, memberId, input }: HeldRow): Promise<void> {
  const earlier = await sql
    .selectFrom("heldWrites")
    .select(["name", "input"])
    .where("orgId", "=", orgId)
    .where("memberId", "=", memberId)
    .where("id", "<", id)
    .where("name", "!=", "attendance.save")
    .execute();
  const created = earlier.flatMap((write) => savedAsNew({ name: write.name, input: JSON.parse(write.input) }));
  if (mentionsAny(input, created)) throw new Problem("earlier-first");
}

async function approve(locked: LockedOrganization, admin: Actor, held: HeldRow): Promise<Verdict> {
  const { name, envelopeId } = held;
  const occasion = { commandId: envelopeId, madeAt: Date.parse(held.madeAt), origin: "approval" } as const;
  await requireItsTurn(locked, held);
  const actor = await actorFor(locked, admin, held);
  const notice = await runCommand(
    locked.tables,
    actor,
    { name, input: JSON.parse(held.input) },
    occasion,
    admin.member.userId,
  );
  return appliedVerdict(envelopeId, locked.organization.version, occasion.madeAt, notice);
}

async function decline(
  { tables }: LockedOrganization,
  _: Actor,
  { id, memberId, name, envelopeId, attempt }: HeldRow,
): Promise<Verdict> {
  await tables.audit([
    { entity: "members", entityId: memberId, action: "update", changes: { declinedWrite: [id, name] } },
  ]);
  return { id: envelopeId, status: "refused", attempt, problem: new Problem("declined").toJSON() };
}

export const DECISIONS = { approve, decline };

/** Each write has a transaction of its own, so one that no longer fits stays waiting and holds up no other. */
export async function decideOne(
  services: Services,
  caller: Caller,
  decision: keyof typeof DECISIONS,
  id: string,
): Promise<Decisions["items"][number]> {
  try {
    return await withOrganizationLocked(services, caller, async (locked) => {
      const { sql, tables, organization, now } = locked;
      const admin = await actorIn(tables, organization, caller.userId, now);
      requirePermission(admin.member, "approvals.browse");
      const held = await sql
        .deleteFrom("heldWrites")
        .where("orgId", "=", caller.orgId)
        .where("id", "=", id)
        .returningAll()
        .executeTakeFirst();
      if (!held) throw new Problem("not-found");
      const verdict = await storeReceipt(sql, held, await DECISIONS[decision](locked, admin, held));
      return { id, ...("notice" in verdict && { notice: verdict.notice }) };
    });
  } catch (error) {
    if (!isProblem(error)) throw error;
    return { id, problem: error.toJSON() };
  }
}
