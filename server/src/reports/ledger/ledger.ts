import type { Day } from "@rollbook/core/calendar/days";
import { all, atLeast, atMost, EVERYTHING, type Filter, isIn } from "@rollbook/core/records/filter";
import { uniq } from "es-toolkit";
import type { Database } from "../../database/database";
import { insertRows } from "../../database/rows";
import { SqlRows } from "../../database/sql-rows";
import { amend, nextChanges } from "./changes";
import { cutTo, dateOf, ORIGIN, type Origin, type Page } from "./page";

/*
 * The ledger is a packed copy of the marks of held sessions, from which a million are read in milliseconds.
 * Its stored pages are true of one version of the organization, and a reader amends them with whatever came later.
 * So a save does not pay for it, and a report is right however far it lags.
 */

type StoredPage = Origin & Record<"id" | "people" | "sheets", string>;

/** The pages of one reader's scope in one snapshot. Without `from`, since the first session. */
export type Ledger = (place: Filter, range: { from?: Day; to: Day }) => Promise<Page[]>;

async function loadPages(rows: SqlRows, filter: Filter): Promise<Page[]> {
  const stored = await rows.connection.sql
    .selectFrom("ledgerPages")
    .select(["id", ...ORIGIN, "people", "sheets"])
    .where(rows.condition("ledgerPages", filter, "probe"))
    .$castTo<StoredPage>()
    .execute();
  return stored.map((page) => ({ ...page, people: JSON.parse(page.people), sheets: page.sheets.split("\n") }));
}

async function storePages(rows: SqlRows, pages: Page[]): Promise<void> {
  const keys = (["activityId", "id"] as const).map((key) => isIn(key, uniq(pages.map((page) => page[key]))));
  const replaced = rows.condition("ledgerPages", all(...keys), "probe");
  await rows.connection.sql.deleteFrom("ledgerPages").where(replaced).execute();
  const values = pages
    .filter(({ sheets }) => sheets.length > 0)
    .map(({ people, sheets, ...page }) => {
      const period = [sheets[0], sheets.at(-1)].map((sheet) => dateOf(String(sheet)));
      return [
        rows.orgId,
        page.id,
        ...ORIGIN.map((key) => page[key]),
        ...period,
        JSON.stringify(people),
        sheets.join("\n"),
      ];
    });
  const columns = ["orgId", "id", ...ORIGIN, "startDate", "endDate", "people", "sheets"];
  await insertRows(rows.connection, "ledgerPages", columns, values);
}

function versionsOf({ connection, orgId }: SqlRows): Promise<{ latest: number; packed: number | null } | undefined> {
  return connection.sql
    .selectFrom("organizations")
    .leftJoin("ledgers", "ledgers.orgId", "organizations.id")
    .select(["organizations.version as latest", "ledgers.version as packed"])
    .where("organizations.id", "=", orgId)
    .executeTakeFirst();
}

/** `scope` is a member's scope of sessions. That of anyone who may see reports names only projects and centers. */
export function openLedger(snapshot: SqlRows, scope: Filter): Ledger {
  return async (place, { from = "", to }) => {
    const within = all(scope, place);
    const { latest = 0, packed } = (await versionsOf(snapshot)) ?? {};
    const pages = await loadPages(snapshot, all(within, atLeast("endDate", from), atMost("startDate", to)));
    for (let version = packed ?? -1; version < latest; ) {
      const changes = await nextChanges(snapshot, within, version, latest);
      amend(pages, changes);
      version = changes.until;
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
