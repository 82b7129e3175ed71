import { randomUUID } from "node:crypto";
import type { Actor } from "@rollbook/core/access/actor";
import type { CommandInput, CommandName } from "@rollbook/core/commands/registry";
import { COMMANDS } from "@rollbook/core/commands/registry";
import type { AuditEntry } from "@rollbook/core/commands/tables";
import { type Occasion, Transaction } from "@rollbook/core/commands/transaction";
import { followMerges } from "@rollbook/core/duplicates/follow-merges";
import type { Problem } from "@rollbook/core/problems/problem";
import type { EntityName } from "@rollbook/core/records/entities";
import { actorIn, type Caller } from "../access/caller";
import { ScopedReader } from "../access/scoped-reader";
import type { OrganizationRow, Sql } from "../database/database";
import type { Services } from "../services";
import { SqlTables } from "./sql-tables";

export interface LockedOrganization {
  sql: Sql;
  tables: SqlTables;
  /** Its `version` is that of this write. */
  organization: OrganizationRow;
  now: number;
}

/** One SQL transaction that holds the organization's version counter from its first statement on. */
export async function withOrganizationLocked<Result>(
  { database, writeQueue, changeFeed, now: clock }: Services,
  { orgId, userId }: Caller,
  work: (locked: LockedOrganization) => Promise<Result>,
  sheetId?: string,
): Promise<Result> {
  const changed = new Set<EntityName>();
  const write = async (sql: Sql, organization: OrganizationRow): Promise<Result> => {
    const now = clock();
    const stamp = { orgId, version: organization.version, userId, at: new Date(now).toISOString(), changed };
    return work({ sql, tables: new SqlTables({ engine: database.engine, sql }, stamp), organization, now });
  };
  const result = await writeQueue.add(orgId, write, sheetId);
  // A newcomer on a sheet concerns more devices than hold its session.
  changeFeed.announce(orgId, changed.has("beneficiaries") ? undefined : sheetId);
  return result;
}

/** Resolves to the command's notice, if it left one. */
export async function runCommand(
  tables: SqlTables,
  actor: Actor,
  { name, input }: { name: CommandName; input: unknown },
  occasion: Occasion,
  approvedBy: string | null = null,
): Promise<Problem | undefined> {
  const authorship = {
    userId: String(actor.member.userId),
    madeAt: new Date(occasion.madeAt).toISOString(),
    approvedBy,
  };
  const transaction = new Transaction(tables.as(authorship), actor, occasion);
  await COMMANDS[name].run(transaction, occasion.origin === "direct" ? input : await followMerges(tables, name, input));
  return transaction.notice;
}

export interface Writer extends Omit<LockedOrganization, "tables"> {
  reader: ScopedReader;
  /** For a change to something that is no entity. Commands audit themselves. */
  audit(entry: AuditEntry): Promise<void>;
  /** Resolves to the command's notice, if it left one. */
  run<Name extends CommandName>(
    name: Name,
    input: CommandInput<Name>,
    occasion?: Occasion,
  ): Promise<Problem | undefined>;
}

/** The one way in which a member changes anything. Their role and scope are read under the lock. */
export function writeAs<Result>(
  services: Services,
  caller: Caller,
  work: (writer: Writer) => Promise<Result>,
  sheetId?: string,
): Promise<Result> {
  const asMember = async ({ tables, ...locked }: LockedOrganization): Promise<Result> => {
    const actor = await actorIn(tables, locked.organization, caller.userId, locked.now);
    return work({
      ...locked,
      reader: new ScopedReader(tables, actor),
      audit: (entry) => tables.audit([entry]),
      run: (name, input, occasion = { commandId: randomUUID(), madeAt: locked.now, origin: "direct" }) =>
        runCommand(tables, actor, { name, input }, occasion),
    });
  };
  return withOrganizationLocked(services, caller, asMember, sheetId);
}
