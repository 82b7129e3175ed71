import type { Readable } from "node:stream";
import { sumBy } from "es-toolkit";
import type { Caller } from "../../access/caller";
import type { Cell, Table } from "../../exports/files/table";

/** How far this process has got with each export that it is sending. */
export class ExportProgress {
  private readonly underWay = new Map<string, { done: number; total: number }>();

  /** Counts the rows of `tables` as the file that `write` makes of them takes them, until that file closes. */
  async follow(
    caller: Caller,
    ticket: string | null,
    tables: Table[],
    write: (tables: Table[]) => Promise<Readable>,
  ): Promise<Readable> {
    if (!ticket) return write(tables);
    const rowsRead = { done: 0, total: sumBy(tables, ({ rowCount }) => rowCount) };
    function* counted(rows: Iterable<Cell[]>): Generator<Cell[]> {
      for (const row of rows) {
        rowsRead.done++;
        yield row;
      }
    }
    const file = await write(tables.map((table) => ({ ...table, rows: counted(table.rows) })));
    const key = keyOf(caller, ticket);
    this.underWay.set(key, rowsRead);
    return file.once("close", () => this.underWay.delete(key));
  }

  shareOf(caller: Caller, ticket: string): number | null {
    const rowsRead = this.underWay.get(keyOf(caller, ticket));
    return rowsRead ? rowsRead.done / rowsRead.total : null;
  }
}

function keyOf({ orgId, userId }: Caller, ticket: string): string {
  return `${orgId}/${userId}/${ticket}`;
}
