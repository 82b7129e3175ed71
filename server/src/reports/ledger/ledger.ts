import type { Day } from "@rollbook/core/calendar/days";
import { all, atLeast, atMost, EVERYTHING, type Filter, isIn } from "@rollbook/core/records/filter";
import { uniq } from "es-toolkit";
import type { Database } from "../../database/database";
import { SqlRows } from "../../database/sql-rows";
import { amend, nextChanges } from "./changes";
import { cutTo, type Page } from "./page";
import { loadPages, storePages } from "./stored-pages";

/*
 * The ledger is a packed copy of the marks of held sessions, from which a million are read in milliseconds.
 * Its stored pages are true of one version of the organization, and a reader amends them with whatever came later.
 * So a save does not pay for it, and a report is right however far it lags.
 */

/** The pages of one reader's scope in one snapshot. Without `from`, since the first session. */
export type Ledger = (place: Filter, range: { from?: Day; to: Day }) => Promise<Page[]>;

function versionsOf({ connection, orgId }: SqlRows): Promise<{ latest: number; packed: number | null } | undefined> {
  return connection.sql
    .selectFrom("organizations")
    .leftJoin("ledgers", "ledgers.orgId", "organizations.id")
    .select(["organizations.version as latest", "ledgers.version as packed"])
    .where("organizations.id", "=", orgId)
    .executeTakeFirst();
}

/** `scope` is a member's scope of sessions. That of anyone who may see reports names only projects and centers. */
export function openLedger(snapshot: SqlRows, scope: Filter, onFarBehind: () => void): Ledger {
  return async (place, { from = "", to }) => {
    const within = all(scope, place);
    const { latest = 0, packed } = (await versionsOf(snapshot)) ?? {};
    const pages = await loadPages(snapshot, all(within, atLeast("endDate", from), atMost("startDate", to)));
    for (let version = packed ?? -1; version < latest; ) {
      const changes = await nextChanges(snapshot, within, version, latest);
      amend(pages, changes);
      version = changes.until;
      if (version < latest) onFarBehind();
    }
    return pages.map((page) => cutTo(page, { from, to }));
  };
}

/** Stores the next few changes. Resolves to whether more are waiting. */
export function packSome({ sql, engine }: Database, orgId: string): Promise<boolean> {
  return sql.transaction().execute(async (transaction) => {
    const rows = new SqlRows({ engine, sql: transaction }, orgId);
    if (!(await versionsOf(rows))) return false;
    // Locks the row, so that server processes take turns.
    await transaction
      .insertInto("ledgers")
      .values({ orgId, version: -1 })
      .onConflict((conflict) => conflict.column("orgId").doUpdateSet({ orgId }))
      .execute();
    const { latest = 0, packed } = (await versionsOf(rows)) ?? {};
    const changes = await nextChanges(rows, EVERYTHING, Number(packed), latest);
    const activityIds = uniq(changes.outdated.map(({ activityId }) => activityId));
    await storePages(rows, amend(await loadPages(rows, isIn("activityId", activityIds)), changes));
    await transaction.updateTable("ledgers").set({ version: changes.until }).where("orgId", "=", orgId).execute();
    return changes.until < latest;
  });
}
