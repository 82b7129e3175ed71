import type { Sql } from "../database/database";

type MemberKey = { orgId: string; id: string };

export function membershipsOf(sql: Sql, userId: string): Promise<MemberKey[]> {
  const own = sql.selectFrom("members").where("userId", "=", userId).where("status", "=", "active");
  return own.select(["orgId", "id"]).$castTo<MemberKey>().execute();
}

/** An Admin's code must open nothing but that Admin's own organization. */
export async function belongsOnlyTo(sql: Sql, userId: string, orgId: string): Promise<boolean> {
  const memberships = await membershipsOf(sql, userId);
  return memberships.length === 1 && memberships[0]?.orgId === orgId;
}
