import { type Collection, linkKinds, linksFrom, linksOf } from "@rollbook/core/records/collections";
import { type AnyRow, fieldsOf } from "@rollbook/core/records/entities";
import { type Filter, is } from "@rollbook/core/records/filter";
import { groupBy, mapValues } from "es-toolkit";
import type { ScopedReader } from "../access/scoped-reader";
import type { Query } from "../database/sql-rows";
import { kindSchema, objectOf, TEXT } from "../http/openapi";

/** Records as the REST routes give them: with their organization, and the links that the reader may see. */
export async function readRecords(
  reader: ScopedReader,
  collection: Collection,
  filter: Filter,
  refine?: (query: Query) => Query,
): Promise<AnyRow[]> {
  const rows = (await reader.find(collection, filter as never, { refine })) as AnyRow[];
  const records = rows.map((row): AnyRow => ({ ...row, orgId: reader.actor.organization.id }));
  const ids = records.map(({ id }) => id);
  for (const [name, link] of Object.entries(linksOf(collection))) {
    const { through, ownField, otherField } = link;
    const links = (await reader.find(through, linksFrom(link, ids, reader.actor.today) as never)) as AnyRow[];
    const byOwner = groupBy(links, (row) => String(row[ownField]));
    for (const record of records) record[name] = [...new Set(byOwner[record.id]?.map((row) => row[otherField]))].sort();
  }
  return records;
}

export async function readRecord(
  reader: ScopedReader,
  collection: Collection,
  id: string,
): Promise<AnyRow | undefined> {
  return (await readRecords(reader, collection, is("id", id)))[0];
}

/** Only the ids are required, because a role's mask may withhold fields. */
export function recordSchema(collection: Collection): object {
  const fields = mapValues({ ...fieldsOf(collection), ...linkKinds(collection) }, kindSchema);
  return objectOf({ id: TEXT, orgId: TEXT, version: { type: "integer" }, ...fields }, ["id"]);
}
