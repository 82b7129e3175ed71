export type Cell = string | number | Date | null | undefined;

export interface Column<Name = string> {
  name: Name;
  /** In characters, for the workbook. */
  width: number;
  kind?: "date" | "rate" | "number" | "text";
}

/** One CSV file, or one sheet of the workbook. A long one makes its rows as they are read, once. */
export interface Table<Name = string, ColumnName = string> {
  name: Name;
  columns: Column<ColumnName>[];
  rowCount: number;
  rows: Iterable<Cell[]>;
}

/** Small enough to be made in a few milliseconds. */
const ROWS_PER_PART = 200;

/** Takes up to `count` rows, and leaves the rest for the next reader. */
export function* inParts(rows: Iterator<Cell[]>, count: number): Generator<Cell[][]> {
  for (let taken = 0; taken < count; taken += ROWS_PER_PART) {
    yield Array.from({ length: Math.min(ROWS_PER_PART, count - taken) }, () => rows.next().value);
  }
}
