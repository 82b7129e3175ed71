import { randomUUID } from "node:crypto";
import type { Connection, Sql } from "../database/database";
import { type DatabaseLocation, migrate } from "../database/open";
import { insertRows } from "../database/rows";
import type { CheckedBackup } from "./check";
import { readLines } from "./file";
import { rebuildPostgres } from "./rebuild-postgres";
import { rebuildSqlite } from "./rebuild-sqlite";
import type { Counter, Rebuild } from "./target";

/** As many people as the largest import holds. */
const CODES_ALWAYS_SKIPPED = 100_000;

export interface RestoreOptions {
  replace?: boolean | undefined;
  /** How many beneficiary codes may have been given out after the backup. */
  skipCodes?: number | undefined;
}

export interface Restored {
  /** Where the replaced SQLite file now is. */
  setAside: string | undefined;
  mostCodesSkipped: number;
}

async function loadRows(connection: Connection, backup: CheckedBackup): Promise<void> {
  const toBytes = (base64: unknown): unknown => {
    const bytes = Buffer.from(String(base64), "base64");
    return connection.engine === "postgres" ? `\\x${bytes.toString("hex")}` : bytes;
  };
  for await (const line of readLines(backup)) {
    const table = "rows" in line && backup.tables.get(line.table);
    if (!table) continue;
    for (const index of table.binary.map((column) => table.columns.indexOf(column)))
      for (const row of line.rows) if (row[index] !== null) row[index] = toBytes(row[index]);
    await insertRows(connection, table.name, table.columns, line.rows);
  }
}

/** One more for each minute, so that restoring the same file again later does not lead to the same codes. */
function codesToSkip({ madeAt }: CheckedBackup): number {
  return CODES_ALWAYS_SKIPPED + Math.max(0, Math.floor((Date.now() - Date.parse(madeAt)) / 60_000));
}

/** Has devices resend and download afresh, and moves past the codes that may be on people's cards. */
async function startNewEpochs(sql: Sql, replaced: Counter[], skipCodes: number): Promise<number> {
  let mostSkipped = 0;
  for (const { id, epoch, lastBeneficiaryNumber: last } of await sql
    .selectFrom("organizations")
    .selectAll()
    .execute()) {
    const successor = replaced.find((counter) => counter.id === id);
    // The database that the backup was made of knows exactly how far its codes went.
    const margin = successor?.epoch === epoch ? 0 : skipCodes;
    const lastBeneficiaryNumber = Math.max(last + margin, successor?.lastBeneficiaryNumber ?? 0);
    await sql
      .updateTable("organizations")
      .set({ epoch: randomUUID(), lastBeneficiaryNumber })
      .where("id", "=", id)
      .execute();
    mostSkipped = Math.max(mostSkipped, lastBeneficiaryNumber - last);
  }
  return mostSkipped;
}

/** All or nothing. A backup of an older version is loaded into that version's schema, and then migrated. */
export async function restore(
  location: DatabaseLocation,
  backup: CheckedBackup,
  { replace = false, skipCodes = codesToSkip(backup) }: RestoreOptions = {},
): Promise<Restored> {
  let mostCodesSkipped = 0;
  const rebuild: Rebuild = {
    replace,
    createSchema: (connection) => migrate(connection, backup.migration),
    loadRows: (connection) => loadRows(connection, backup),
    async finish(connection, replaced) {
      await migrate(connection);
      mostCodesSkipped = await startNewEpochs(connection.sql, replaced, skipCodes);
    },
  };
  const setAside = await ("url" in location ? rebuildPostgres(location, rebuild) : rebuildSqlite(location, rebuild));
  return { setAside, mostCodesSkipped };
}
