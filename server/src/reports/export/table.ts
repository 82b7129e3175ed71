export type Cell = string | number | null | undefined;

export interface Column {
  name: string;
  /** In characters, for the workbook. */
  width: number;
  kind?: "date" | "rate" | "number";
}

/** One CSV file, or one sheet of the workbook. A long one makes its rows as they are read, once. */
export interface Table {
  name: string;
  columns: Column[];
  rowCount: number;
  rows: Iterable<Cell[]>;
}

export interface ArchivedFile {
  name: string;
  parts: Iterable<string>;
}

const NAME_COLUMNS = ["firstName", "lastName", "fullName"];
const LONG_TEXTS = ["item", "name", "project", "center", "group", "activity", ...NAME_COLUMNS];
const KINDS: Record<string, Column["kind"]> = { date: "date", from: "date", to: "date", rate: "rate" };

export function columnsNamed(names: readonly string[]): Column[] {
  return names.map((name) => {
    const width = name === "value" || name.endsWith("Id") ? 38 : LONG_TEXTS.includes(name) ? 26 : name.length + 6;
    return { name, width: Math.max(width, 12), kind: KINDS[name] };
  });
}

export function tableOf<Item>(name: string, fields: readonly (keyof Item & string)[], items: Item[]): Table {
  const rows = items.map((item) => fields.map((field) => item[field] as Cell));
  return { name, columns: columnsNamed(fields), rowCount: rows.length, rows };
}

export function withoutNameColumns(table: Table): Table {
  const isKept = table.columns.map(({ name }) => !NAME_COLUMNS.includes(name));
  const kept = <Item>(items: Item[]): Item[] => items.filter((_, index) => isKept[index]);
  function* rows(): Generator<Cell[]> {
    for (const row of table.rows) yield kept(row);
  }
  return { ...table, columns: kept(table.columns), rows: rows() };
}

/** Small enough to be made in a few milliseconds. */
const ROWS_PER_PART = 200;

/** Takes up to `count` rows, and leaves the rest for the next reader. */
export function* inParts(rows: Iterator<Cell[]>, count: number): Generator<Cell[][]> {
  for (let taken = 0; taken < count; taken += ROWS_PER_PART) {
    yield Array.from({ length: Math.min(ROWS_PER_PART, count - taken) }, () => rows.next().value);
  }
}
