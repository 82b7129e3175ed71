import type { Organization } from "@rollbook/core/organizations/organization";
import { ENTITY_NAMES } from "@rollbook/core/records/entities";
import type { Connection } from "../database/database";
import type { ArchiveEntry } from "./files/archive";
import { asCsv, asJsonLines } from "./formats";
import { inKeyOrder } from "./pages";
import { auditTable, entityTable, type PagedTable, rowsOf } from "./tables";

const PHOTOS_PER_PAGE = 20;

const README = `All that Rollbook holds for one organization. It includes personal data and is not encrypted.

organization.json  The settings.
csv/               One table for each kind of record, for spreadsheets. Text that could run as a formula starts with '.
json/              The same tables with their exact values, as JSON Lines.
photos/            JPEG files, named by the beneficiary's id.

A column such as groupId holds the id of a row in that table. Custom values are keyed by the ids in customFields.
Dates and times of day are the organization's own; timestamps are in UTC.
`;

function inBothFormats(name: string, table: PagedTable): ArchiveEntry[] {
  return [
    { name: `csv/${name}.csv`, content: asCsv(table) },
    { name: `json/${name}.jsonl`, content: asJsonLines(table) },
  ];
}

export async function* everythingOf(connection: Connection, organization: Organization): AsyncGenerator<ArchiveEntry> {
  yield { name: "README.txt", content: README };
  yield { name: "organization.json", content: JSON.stringify(organization, null, 2) };
  // Children go before their parents, so that a row which is added meanwhile never names one that is missing.
  for await (const photos of inKeyOrder(rowsOf(connection, organization.id, "photos"), ["beneficiaryId"], {
    size: PHOTOS_PER_PAGE,
  }))
    yield* photos.map(({ beneficiaryId, jpeg }) => ({ name: `photos/${beneficiaryId}.jpg`, content: jpeg as Buffer }));
  for (const entity of ENTITY_NAMES.toReversed())
    yield* inBothFormats(entity, entityTable(connection, organization.id, entity));
  yield* inBothFormats("audit", auditTable(connection, organization, {}));
}
