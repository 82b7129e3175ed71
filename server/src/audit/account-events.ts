import type { AccountAudit } from "@rollbook/core/audit/topics";
import { membershipsOf } from "../accounts/memberships";
import { SqlTables } from "../commands/sql-tables";
import type { Services } from "../services";

/** Tells each of the account's organizations. Devices sync none of this, so it takes no lock and no version. */
export async function auditAccount(
  { database, now }: Pick<Services, "database" | "now">,
  userId: string,
  changes: AccountAudit,
): Promise<void> {
  const at = new Date(now()).toISOString();
  for (const { orgId, id } of await membershipsOf(database.sql, userId)) {
    const tables = new SqlTables(database, { orgId, userId, at, version: 0 });
    await tables.audit([{ entity: "signIns", entityId: id, action: "create", changes }]);
  }
}
