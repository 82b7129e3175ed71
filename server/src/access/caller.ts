import { type Actor, resolveActor } from "@rollbook/core/access/actor";
import type { Membership, Organization } from "@rollbook/core/organizations/organization";
import { Problem } from "@rollbook/core/problems/problem";
import { all, is } from "@rollbook/core/records/filter";
import { pick } from "es-toolkit";
import { hasTwoStep } from "../accounts/second-step";
import type { OrganizationRow } from "../database/database";
import { SqlRows } from "../database/sql-rows";
import type { Services } from "../services";
import { ScopedReader } from "./scoped-reader";

/** A signed-in user, asking about an organization of which they may or may not be a member. */
export interface Caller {
  userId: string;
  orgId: string;
}

export function publicOrganization(row: OrganizationRow): Organization {
  return {
    ...pick(row, ["id", "name", "country", "timeZone", "ageBands", "createdAt"]),
    requiresTwoStep: Boolean(row.requiresTwoStep),
  };
}

export async function membershipIn(rows: SqlRows, row: OrganizationRow, userId: string): Promise<Membership> {
  const [member] = await rows.find("members", all(is("userId", userId), is("status", "active")));
  if (!member) throw new Problem("not-a-member");
  const isShut = row.requiresTwoStep && member.role === "admin" && !(await hasTwoStep(rows.connection.sql, userId));
  return { organization: publicOrganization(row), member, needsTwoStep: Boolean(isShut) };
}

/** The Member row decides on every request, so a revocation or a change of scope acts at once. */
export async function actorIn(
  rows: SqlRows,
  organization: OrganizationRow,
  userId: string,
  now: number,
): Promise<Actor> {
  const membership = await membershipIn(rows, organization, userId);
  if (membership.needsTwoStep) throw new Problem("two-step-required");
  return resolveActor(membership, rows, now);
}

export async function readAs(
  { database, now }: Services,
  { userId, orgId }: Caller,
): Promise<{ reader: ScopedReader; organization: OrganizationRow }> {
  const organization = await database.sql
    .selectFrom("organizations")
    .selectAll()
    .where("id", "=", orgId)
    .executeTakeFirst();
  if (!organization) throw new Problem("not-a-member");
  const rows = new SqlRows(database, orgId);
  return { reader: new ScopedReader(rows, await actorIn(rows, organization, userId, now())), organization };
}
