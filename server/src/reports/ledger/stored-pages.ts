import { all, type Filter, isIn } from "@rollbook/core/records/filter";
import { sortBy, uniq } from "es-toolkit";
import { LRUCache } from "lru-cache";
import { v7 as orderedId } from "uuid";
import { insertRows } from "../../database/rows";
import type { SqlRows } from "../../database/sql-rows";
import { dateOf, ORIGIN, type Origin, type Page } from "./page";

type Key = Pick<Page, "activityId" | "id">;
type StoredPage = Origin & Record<"id" | "people" | "sheets", string>;

/** A million marks take about 4 million. */
const KEPT_CHARACTERS = 16_000_000;

/** A page gets a new id each time that it is stored, so one that is kept here is never out of date. */
const kept = new LRUCache<string, Page>({ maxSize: KEPT_CHARACTERS });

function byKeys(keys: Key[]): Filter {
  return all(...(["activityId", "id"] as const).map((column) => isIn(column, uniq(keys.map((key) => key[column])))));
}

/** Each page is the caller's own, but its two lists are shared: replace them, and never change them. */
export async function loadPages(rows: SqlRows, filter: Filter): Promise<Page[]> {
  const matching = (wanted: Filter) =>
    rows.connection.sql.selectFrom("ledgerPages").where(rows.condition("ledgerPages", wanted, "probe"));
  const keys = await matching(filter).select(["activityId", "id"]).$castTo<Key>().execute();
  const pages = keys.flatMap(({ id }) => kept.get(id) ?? []);
  const missing = keys.filter(({ id }) => !kept.has(id));
  const stored = await matching(byKeys(missing))
    .select(["id", ...ORIGIN, "people", "sheets"])
    .$castTo<StoredPage>()
    .execute();
  for (const { people, sheets, ...rest } of stored) {
    const page = { ...rest, people: JSON.parse(people), sheets: sheets.split("\n") };
    kept.set(page.id, page, { size: people.length + sheets.length });
    pages.push(page);
  }
  return pages.map((page) => ({ ...page }));
}

export async function storePages(rows: SqlRows, pages: Page[]): Promise<void> {
  const replaced = rows.condition("ledgerPages", byKeys(pages), "probe");
  await rows.connection.sql.deleteFrom("ledgerPages").where(replaced).execute();
  const values = sortBy(pages, ["id"])
    .filter(({ sheets }) => sheets.length > 0)
    .map(({ people, sheets, ...page }) => {
      const period = [sheets[0], sheets.at(-1)].map((sheet) => dateOf(String(sheet)));
      return [
        rows.orgId,
        orderedId(),
        ...ORIGIN.map((key) => page[key]),
        ...period,
        JSON.stringify(people),
        sheets.join("\n"),
      ];
    });
  const columns = ["orgId", "id", ...ORIGIN, "startDate", "endDate", "people", "sheets"];
  await insertRows(rows.connection, "ledgerPages", columns, values);
}
