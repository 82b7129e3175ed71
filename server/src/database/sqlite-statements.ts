import type Sqlite from "better-sqlite3";
import type { SqliteDatabase, SqliteStatement } from "kysely";
import { LRUCache } from "lru-cache";
import type { StoredRow } from "./database";

/** Rows come out of the driver as arrays, because it builds objects several times more slowly than this. */
function columnNamer(names: string[]): (values: unknown[]) => StoredRow {
  // Copies of one blank row share its layout.
  const blank: StoredRow = Object.fromEntries(names.map((name) => [name, null]));
  return (values) => {
    const row = { ...blank };
    names.forEach((name, index) => {
      row[name] = values[index];
    });
    return row;
  };
}

function prepare(file: Sqlite.Database, text: string): SqliteStatement {
  const statement = file.prepare<unknown[], unknown[]>(text);
  if (!statement.reader) return statement;
  let width = 0;
  let nameColumns = columnNamer([]);
  return {
    reader: true,
    all(parameters) {
      const rows = statement.raw(true).all(parameters);
      // A migration may have changed what `*` stands for.
      if (rows[0] && rows[0].length !== width) {
        width = rows[0].length;
        nameColumns = columnNamer(statement.columns().map(({ name }) => name));
      }
      return rows.map(nameColumns);
    },
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
  };
}

/** Preparing a statement costs more than running most of them. */
export function withStatementCache(file: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({ max: 300, memoMethod: (text) => prepare(file, text) });
  return {
    prepare: (text) => statements.memo(text),
    close: () => file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
  };
}
