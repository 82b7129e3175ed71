import { OperatorError } from "../cli/operator-error";
import type { Connection, OrganizationRow } from "../database/database";
import { hasUsers, lastMigration } from "../database/open";

export type Counter = Pick<OrganizationRow, "id" | "epoch" | "lastBeneficiaryNumber">;

/** The steps of a restore, which each engine runs so that either all or none of them take effect. */
export interface Rebuild {
  replace: boolean;
  createSchema(connection: Connection): Promise<void>;
  /** References are checked only afterwards, all at once. */
  loadRows(connection: Connection): Promise<void>;
  finish(connection: Connection, replaced: Counter[]): Promise<void>;
}

/** Undefined for an empty database, which one that a server has only started on still is. */
export async function findExisting({ sql }: Connection): Promise<Counter[] | undefined> {
  const isUsed = (await lastMigration({ sql })) && (await hasUsers(sql));
  return isUsed
    ? sql.selectFrom("organizations").select(["id", "epoch", "lastBeneficiaryNumber"]).execute()
    : undefined;
}

export function holdsData(where: string): OperatorError {
  return new OperatorError(`${where} already holds data. Restore into an empty one, or add --replace.`);
}

export function inUse(where: string): OperatorError {
  return new OperatorError(`${where} is in use. Stop every Rollbook server on it first.`);
}
