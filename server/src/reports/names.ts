import type { EntityName, Visible } from "@rollbook/core/records/entities";
import { all, EVERYTHING, isIn, type Where } from "@rollbook/core/records/filter";
import type { SessionList } from "@rollbook/core/reports/lists";
import { type DimensionName, NO_GROUP } from "@rollbook/core/reports/participants";
import { chunk, compact, uniq, without } from "es-toolkit";
import type { ScopedReader } from "../access/scoped-reader";

/** Taking in more rows than this at once would hold up other requests. */
export const ROWS_PER_READ = 2000;
const RECORDS: Partial<Record<DimensionName, "projects" | "centers" | "groups">> = {
  project: "projects",
  center: "centers",
  group: "groups",
};

type Named = NonNullable<SessionList["person"]>;
export type Names = Map<string, Named>;

export interface NamedKey {
  key: string;
  name: string | null;
  detail: string | null;
}

/** Keeps only what `keep` takes from each masked row. */
export async function lookUp<E extends EntityName, Kept>(
  reader: ScopedReader,
  entity: E,
  ids: (string | null)[],
  keep: (row: Visible<E>) => Kept,
): Promise<Map<string, Kept>> {
  const found = new Map<string, Kept>();
  for (const some of chunk(uniq(compact(ids)), ROWS_PER_READ)) {
    for (const row of await reader.find(entity, isIn("id", some))) found.set(row.id, keep(row));
  }
  return found;
}

export function lookUpNames(
  reader: ScopedReader,
  entity: "projects" | "centers" | "groups" | "activities",
  ids: (string | null)[],
): Promise<Map<string, string>> {
  return lookUp(reader, entity, ids, ({ name }) => name);
}

export function naming(row: Visible<"beneficiaries">): Named {
  return { beneficiaryId: row.id, code: row.code, firstName: row.firstName, lastName: row.lastName };
}

/** Reads only what every mask shows. */
export async function lookUpPeople(
  reader: ScopedReader,
  ids: string[],
  filter: Where<"beneficiaries"> = EVERYTHING,
): Promise<Names> {
  const found: Names = new Map();
  for (const some of chunk(ids, ROWS_PER_READ)) {
    const people = reader.from("beneficiaries", all(isIn("id", some), filter));
    const rows = await people
      .select(["id as beneficiaryId", "code", "firstName", "lastName"])
      .$castTo<Named>()
      .execute();
    for (const row of rows) found.set(row.beneficiaryId, row);
  }
  return found;
}

/** Puts records in the order of their names. The keys of a fixed choice are left for the app to word. */
export async function nameKeys(reader: ScopedReader, dimension: DimensionName, keys: string[]): Promise<NamedKey[]> {
  const entity = RECORDS[dimension];
  if (!entity) return [...keys].sort().map((key) => ({ key, name: null, detail: null }));
  const records = await lookUp(reader, entity, without(keys, NO_GROUP), (row) => ({
    name: row.name,
    centerId: "centerId" in row ? String(row.centerId) : null,
  }));
  const centerIds = [...records.values()].map(({ centerId }) => centerId);
  const centers = await lookUpNames(reader, "centers", centerIds);
  const { compare } = new Intl.Collator("en", { numeric: true });
  return keys
    .map((key) => {
      const record = records.get(key);
      return { key, name: record?.name ?? null, detail: centers.get(record?.centerId ?? "") ?? null };
    })
    .sort((a, b) => compare(a.name ?? a.key, b.name ?? b.key) || compare(a.detail ?? a.key, b.detail ?? b.key));
}
