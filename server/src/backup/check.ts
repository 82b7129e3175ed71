import { isEqual } from "es-toolkit";
import { OperatorError } from "../cli/operator-error";
import { MIGRATIONS } from "../database/open";
import { type BackupFile, damaged, FORMAT, type Header, readLines } from "./file";
import { type TableShape, tablesAsOf } from "./schema";

export interface CheckedBackup extends BackupFile, Pick<Header, "madeAt" | "migration"> {
  tables: Map<string, TableShape & { rowCount: number }>;
}

async function describe(file: BackupFile, { format, madeAt, migration, tables }: Header): Promise<CheckedBackup> {
  if (!String(format).startsWith("rollbook-backup")) throw damaged(file);
  const shapes = format === FORMAT && MIGRATIONS.has(migration) ? await tablesAsOf(migration) : [];
  if (!isEqual(tables, Object.fromEntries(shapes.map(({ name, columns }) => [name, columns]))))
    throw new OperatorError(`${file.path} needs a newer version of Rollbook, or is damaged. Nothing was changed.`);
  return {
    ...file,
    madeAt,
    migration,
    tables: new Map(shapes.map((shape) => [shape.name, { ...shape, rowCount: 0 }])),
  };
}

/** Reads a backup to its end, and refuses it unless all of it is there and this version can load it. */
export async function checkBackup(file: BackupFile): Promise<CheckedBackup> {
  let backup: CheckedBackup | undefined;
  let rowsRead = 0;
  let rowsDeclared: number | undefined;
  for await (const line of readLines(file)) {
    if ("format" in line && !backup) backup = await describe(file, line);
    else if ("totalRows" in line) rowsDeclared = line.totalRows;
    else {
      const table = "rows" in line && backup?.tables.get(line.table);
      if (!table || !Array.isArray(line.rows)) throw damaged(file);
      table.rowCount += line.rows.length;
      rowsRead += line.rows.length;
    }
  }
  if (!backup || rowsRead !== rowsDeclared) throw damaged(file);
  return backup;
}
